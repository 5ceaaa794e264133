import type { BaseSQLiteDatabase, SQLiteTable } from 'drizzle-orm/sqlite-core';

export type Connection = BaseSQLiteDatabase<'sync', unknown>;

export interface Database {
  /** Opens the connection on first access, and throws when it cannot. */
  readonly orm: Connection;
  /**
   * Runs `operation` in a transaction and notifies subscribers after the commit. `operation` must
   * be synchronous, or it does not roll back. A nested call joins the outer transaction.
   * `tables` lists every table that changes, including those that a delete cascades to.
   */
  write: <Result>(tables: readonly SQLiteTable[], operation: () => Result) => Result;
  /** Returns a number that increases with each committed write to one of `tables`. */
  getRevision: (tables: readonly SQLiteTable[]) => number;
  subscribe: (listener: () => void) => () => void;
}

export function createDatabase(openConnection: () => Connection): Database {
  const listeners = new Set<() => void>();
  const revisions = new Map<SQLiteTable, number>();
  let connection: Connection | null = null;
  let uncommittedTables: Set<SQLiteTable> | null = null;

  function getConnection(): Connection {
    connection ??= openConnection();
    return connection;
  }

  function write<Result>(tables: readonly SQLiteTable[], operation: () => Result): Result {
    if (uncommittedTables) {
      for (const table of tables) uncommittedTables.add(table);
      return operation();
    }
    const changedTables = new Set(tables);
    uncommittedTables = changedTables;
    let result: Result;
    try {
      result = getConnection().transaction(operation);
    } finally {
      uncommittedTables = null;
    }
    for (const table of changedTables) revisions.set(table, (revisions.get(table) ?? 0) + 1);
    for (const listener of listeners) listener();
    return result;
  }

  return {
    get orm() {
      return getConnection();
    },
    write,
    getRevision: (tables) => tables.reduce((sum, table) => sum + (revisions.get(table) ?? 0), 0),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
