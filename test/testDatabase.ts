import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { applyMigrations } from '@/db/migrate';
import { createDatabase } from '@/services/database';

let sqlJs;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

/** Real SQLite in memory, empty or opened from the bytes of a database file. */
export function openTestConnection(fileBytes?: Uint8Array) {
  const client = new sqlJs.Database(fileBytes);
  client.run('PRAGMA foreign_keys = ON');
  return drizzle(client);
}

export function createTestDatabase(fileBytes?: Uint8Array) {
  const connection = openTestConnection(fileBytes);
  applyMigrations(connection);
  return createDatabase(() => connection);
}
