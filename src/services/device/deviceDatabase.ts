import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync } from 'expo-sqlite';

import { createDatabase, type Database } from '../database';

export function createDeviceDatabase(): Database {
  return createDatabase(() => {
    const client = openDatabaseSync('ovenward.db');
    // expo-sqlite enables neither by default.
    client.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    return drizzle(client);
  });
}
