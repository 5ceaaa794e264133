import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Bake } from '@/domain/bakes/bake';

// `recipeId` and `starterId` are not foreign keys: a bake outlives both, and curated recipes have
// no row.
export const bakes = sqliteTable(
  'bakes',
  {
    id: text('id').primaryKey(),
    recipeId: text('recipe_id'),
    starterId: text('starter_id'),
    recipe: text('recipe', { mode: 'json' }).$type<Bake['recipe']>().notNull(),
    roomTempC: real('room_temp_c').notNull(),
    strength: text('strength').$type<Bake['strength']>().notNull(),
    startAt: integer('start_at').notNull(),
    status: text('status').$type<Bake['status']>().notNull(),
    steps: text('steps', { mode: 'json' }).$type<Bake['steps']>().notNull(),
  },
  (table) => [index('bakes_status').on(table.status), index('bakes_start_at').on(table.startAt)],
);
