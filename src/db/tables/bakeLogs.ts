import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BakeLog } from '@/domain/journal/bakeLog';

import { bakes } from './bakes';

export const bakeLogs = sqliteTable(
  'bake_logs',
  {
    id: text('id').primaryKey(),
    bakeId: text('bake_id').references(() => bakes.id, { onDelete: 'set null' }),
    title: text('title').notNull(),
    appearance: text('appearance', { mode: 'json' }).$type<BakeLog['appearance']>().notNull(),
    bakedAt: integer('baked_at').notNull(),
    hydrationPct: real('hydration_pct'),
    roomTempC: real('room_temp_c'),
    bulkMinutes: integer('bulk_minutes'),
    photos: text('photos', { mode: 'json' }).$type<BakeLog['photos']>().notNull(),
    crumbRating: integer('crumb_rating'),
    crustRating: integer('crust_rating'),
    notes: text('notes').notNull(),
  },
  (table) => [
    index('bake_logs_baked_at').on(table.bakedAt),
    index('bake_logs_bake_id').on(table.bakeId),
  ],
);
