import { count, eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/services/database';

export type RecordTable = SQLiteTable & { id: SQLiteColumn };

/** Inserts `row`, or replaces the one with its id. */
export function upsertRow<Table extends RecordTable>(
  database: Database,
  table: Table,
  row: Table['$inferInsert'],
): void {
  database.write([table], () =>
    database.orm
      .insert<RecordTable>(table)
      .values(row)
      .onConflictDoUpdate({ target: table.id, set: row })
      .run(),
  );
}

export function deleteRow(database: Database, table: RecordTable, id: string): void {
  database.write([table], () => database.orm.delete(table).where(eq(table.id, id)).run());
}

export function countRows(database: Database, table: RecordTable): number {
  const [row] = database.orm.select({ rowCount: count() }).from(table).all();
  return row?.rowCount ?? 0;
}
