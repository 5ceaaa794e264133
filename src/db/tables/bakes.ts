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
    bulkCalibrationFactor: real('bulk_calibration_factor').notNull(),
    predictedBulkMin: integer('predicted_bulk_min').notNull(),
    startAt: integer('start_at').notNull(),
    targetFinishAt: integer('target_finish_at').notNull(),
    starterFeeding: text('starter_feeding', { mode: 'json' }).$type<Bake['starterFeeding']>(),
    status: text('status').$type<Bake['status']>().notNull(),
    steps: text('steps', { mode: 'json' }).$type<Bake['steps']>().notNull(),
  },
  (table) => [index('bakes_status').on(table.status), index('bakes_start_at').on(table.startAt)],
);
