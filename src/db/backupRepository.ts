import { getTableColumns, gt, sql } from 'drizzle-orm';

import { BATCH_SIZE, splitIntoBatches, type ReportProgress } from '@/domain/backup/progress';
import {
  createRecords,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
} from '@/domain/backup/records';
import type { Snapshot } from '@/domain/backup/snapshot';
import { calculateSum } from '@/domain/math';
import type { Database } from '@/services/database';

import { findEntitlement, saveEntitlement } from './entitlementRepository';
import { countRows, type RecordTable } from './rows';
import { getStoredSettings, updateSettings } from './settingsRepository';
import { bakeLogs } from './tables/bakeLogs';
import { bakes } from './tables/bakes';
import { doughChecks } from './tables/doughChecks';
import { feedings } from './tables/feedings';
import { recipes } from './tables/recipes';
import { starters } from './tables/starters';
import { storedValues } from './tables/storedValues';

const RECORD_TABLES: Record<RecordKind, RecordTable> = {
  starters,
  feedings,
  recipes,
  bakes,
  bakeLogs,
  doughChecks,
};

const ALL_TABLES = [...Object.values(RECORD_TABLES), storedValues];

export function countStoredRecords(database: Database, kind: RecordKind): number {
  return countRows(database, RECORD_TABLES[kind]);
}

function listRowsAfter(database: Database, kind: RecordKind, rowId: number): { rowId: number }[] {
  const table = RECORD_TABLES[kind];
  return database.orm
    .select({ ...getTableColumns(table), rowId: sql<number>`rowid` })
    .from(table)
    .where(gt(sql`rowid`, rowId))
    .orderBy(sql`rowid`)
    .limit(BATCH_SIZE)
    .all();
}

/** Reads the settings and the records of `kinds`, in insertion order, one batch at a time. */
export async function readSnapshot(
  database: Database,
  report: ReportProgress,
  kinds: readonly RecordKind[] = RECORD_KINDS,
): Promise<Snapshot> {
  const totalCount = calculateSum(kinds.map((kind) => countStoredRecords(database, kind)));
  const records = createRecords();
  let readCount = 0;

  async function readKind<Kind extends RecordKind>(kind: Kind): Promise<void> {
    let lastRowId: number | undefined = 0;
    while (lastRowId !== undefined) {
      const rows = listRowsAfter(database, kind, lastRowId);
      for (const row of rows) records[kind].push(RECORD_SCHEMAS[kind].parse(row));
      lastRowId = rows.at(-1)?.rowId;
      readCount += rows.length;
      await report(readCount / Math.max(totalCount, readCount, 1));
    }
  }

  for (const kind of kinds) await readKind(kind);
  return { settings: getStoredSettings(database), records };
}

// One statement per batch, because the transaction is synchronous and blocks the UI while it runs.
function upsertRecords(database: Database, kind: RecordKind, records: readonly object[]): void {
  const table = RECORD_TABLES[kind];
  const incomingValues = Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      sql`excluded.${sql.identifier(column.name)}`,
    ]),
  );
  for (const batch of splitIntoBatches(records)) {
    database.orm
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set: incomingValues })
      .run();
  }
}

/**
 * Inserts or replaces by id in one transaction, regardless of the free limits. The records must
 * have passed `RECORD_SCHEMAS`.
 */
export function mergeSnapshot(database: Database, { settings, records }: Snapshot): void {
  database.write(ALL_TABLES, () => {
    for (const kind of RECORD_KINDS) upsertRecords(database, kind, records[kind]);
    updateSettings(database, settings);
  });
}

/** Deletes every record and stored value, except the entitlement. */
export function deleteAllRows(database: Database): void {
  database.write(ALL_TABLES, () => {
    const entitlement = findEntitlement(database);
    for (const table of ALL_TABLES) database.orm.delete(table).run();
    if (entitlement) saveEntitlement(database, entitlement);
  });
}
