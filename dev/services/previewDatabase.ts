import { createDatabase, type Database } from '@/services/database';
import { drizzle } from 'drizzle-orm/sql-js';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

const STORAGE_KEY = 'database';
const SAVE_DELAY_MS = 50;

/** SQLite compiled to WebAssembly, saved to IndexedDB after each burst of writes. */
export async function createPreviewDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const client = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const enableForeignKeys = (): unknown => client.run('PRAGMA foreign_keys = ON');
  enableForeignKeys();

  function saveDatabase(): void {
    void set(STORAGE_KEY, client.export());
    // `export` reopens the connection, which resets the pragma.
    enableForeignKeys();
  }

  const database = createDatabase(() => drizzle(client));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  database.subscribe(() => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveDatabase, SAVE_DELAY_MS);
  });
  return database;
}
