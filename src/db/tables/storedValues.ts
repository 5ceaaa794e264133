import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single JSON values by key: the settings, the entitlement cache, drafts. */
export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
