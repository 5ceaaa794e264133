import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { createDatabase, type Database } from '../database';

/**
 * Drizzle prepares a statement for each query and never finalises it, and expo-sqlite does not
 * finalise on garbage collection. One statement per SQL text bounds that native memory. Sharing is
 * safe because queries are synchronous, and each execution resets the statement.
 */
function cachePreparedStatements(client: SQLiteDatabase): void {
  const statements = new Map<string, SQLiteStatement>();
  const prepareStatement = client.prepareSync.bind(client);
  client.prepareSync = (source) => {
    const statement = statements.get(source) ?? prepareStatement(source);
    statements.set(source, statement);
    return statement;
  };
}

export function createDeviceDatabase(): Database {
  return createDatabase(() => {
    const client = openDatabaseSync('ovenward.db');
    // expo-sqlite enables neither by default.
    client.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    cachePreparedStatements(client);
    return drizzle(client);
  });
}
