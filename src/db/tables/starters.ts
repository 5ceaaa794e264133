import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Starter } from '@/domain/starters/starter';

export const starters = sqliteTable('starters', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  flourType: text('flour_type').$type<Starter['flourType']>().notNull(),
  hydrationPct: real('hydration_pct').notNull(),
  createdAt: integer('created_at').notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  feedingReminderOn: integer('feeding_reminder_on', { mode: 'boolean' }).notNull(),
  peakReminderOn: integer('peak_reminder_on', { mode: 'boolean' }).notNull(),
});
