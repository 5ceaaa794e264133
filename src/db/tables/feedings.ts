import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Feeding } from '@/domain/starters/feeding';

import { starters } from './starters';

export const feedings = sqliteTable(
  'feedings',
  {
    id: text('id').primaryKey(),
    starterId: text('starter_id')
      .notNull()
      .references(() => starters.id, { onDelete: 'cascade' }),
    fedAt: integer('fed_at').notNull(),
    seedG: real('seed_g').notNull(),
    flourG: real('flour_g').notNull(),
    waterG: real('water_g').notNull(),
    flourType: text('flour_type').$type<Feeding['flourType']>().notNull(),
    tempC: real('temp_c').notNull(),
    storage: text('storage').$type<Feeding['storage']>().notNull(),
    riseRatio: real('rise_ratio'),
    hoursToPeak: real('hours_to_peak'),
    note: text('note').notNull(),
  },
  (table) => [index('feedings_starter_id_fed_at').on(table.starterId, table.fedAt)],
);
