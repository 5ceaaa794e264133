import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DoughCheck } from '@/domain/doughCheck/doughCheck';

import { bakes } from './bakes';

export const doughChecks = sqliteTable(
  'dough_checks',
  {
    id: text('id').primaryKey(),
    bakeId: text('bake_id')
      .notNull()
      .references(() => bakes.id, { onDelete: 'cascade' }),
    photoFileName: text('photo_file_name').notNull(),
    createdAt: integer('created_at').notNull(),
    fields: text('fields', { mode: 'json' }).$type<DoughCheck['fields']>().notNull(),
    result: text('result', { mode: 'json' }).$type<DoughCheck['result']>(),
  },
  (table) => [index('dough_checks_bake_id').on(table.bakeId)],
);
