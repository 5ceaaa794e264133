import { addMonths } from 'date-fns/addMonths';
import { and, asc, avg, count, desc, eq, gte, lt, notExists, sql, type SQL } from 'drizzle-orm';

import { bakeSchema, type Bake } from '@/domain/bakes/bake';
import { bakeLogSchema, listPhotoFileNames, type BakeLog } from '@/domain/journal/bakeLog';
import type { MonthSummary } from '@/domain/journal/months';
import { assertCanCreate } from '@/domain/tier';
import type { Database } from '@/services/database';

import { countRows, deleteRow, upsertRow } from './rows';
import { bakeLogs } from './tables/bakeLogs';
import { bakes } from './tables/bakes';

function findLatestWhere(database: Database, condition: SQL | undefined): BakeLog | null {
  const [row] = database.orm
    .select()
    .from(bakeLogs)
    .where(condition)
    .orderBy(desc(bakeLogs.bakedAt))
    .limit(1)
    .all();
  return row ? bakeLogSchema.parse(row) : null;
}

export function findBakeLog(database: Database, bakeLogId: string): BakeLog | null {
  return findLatestWhere(database, eq(bakeLogs.id, bakeLogId));
}

export function findBakeLogByBakeId(database: Database, bakeId: string): BakeLog | null {
  return findLatestWhere(database, eq(bakeLogs.bakeId, bakeId));
}

/** The latest entry with this title that was baked before `bakedAt`. */
export function findPreviousBakeLog(
  database: Database,
  title: string,
  bakedAt: number,
): BakeLog | null {
  return findLatestWhere(database, and(eq(bakeLogs.title, title), lt(bakeLogs.bakedAt, bakedAt)));
}

/** Newest first. */
export function listRecentBakeLogs(database: Database, limit: number): BakeLog[] {
  return database.orm
    .select()
    .from(bakeLogs)
    .orderBy(desc(bakeLogs.bakedAt))
    .limit(limit)
    .all()
    .map((row) => bakeLogSchema.parse(row));
}

export function countBakeLogs(database: Database): number {
  return countRows(database, bakeLogs);
}

export function findEarliestBakedAt(database: Database): number | null {
  const [row] = database.orm
    .select({ bakedAt: bakeLogs.bakedAt })
    .from(bakeLogs)
    .orderBy(asc(bakeLogs.bakedAt))
    .limit(1)
    .all();
  return row?.bakedAt ?? null;
}

/** `monthStartAt` is local midnight on the first of the month. */
export function getMonthSummary(database: Database, monthStartAt: number): MonthSummary {
  const nextMonthStartAt = addMonths(monthStartAt, 1).getTime();
  const [row] = database.orm
    .select({ bakeCount: count(), averageCrumb: avg(bakeLogs.crumbRating).mapWith(Number) })
    .from(bakeLogs)
    .where(and(gte(bakeLogs.bakedAt, monthStartAt), lt(bakeLogs.bakedAt, nextMonthStartAt)))
    .all();
  return { monthStartAt, bakeCount: row?.bakeCount ?? 0, averageCrumb: row?.averageCrumb ?? null };
}

/** Finished bakes that started at `minStartAt` or later and have no entry, latest start first. */
export function listUnloggedBakes(database: Database, limit: number, minStartAt = 0): Bake[] {
  // The unary plus keeps SQLite off the status index, which nearly every bake matches.
  const isDone = sql`+${bakes.status} = 'done'`;
  const entriesOfBake = database.orm
    .select({ id: bakeLogs.id })
    .from(bakeLogs)
    .where(eq(bakeLogs.bakeId, bakes.id));
  return database.orm
    .select()
    .from(bakes)
    .where(and(gte(bakes.startAt, minStartAt), isDone, notExists(entriesOfBake)))
    .orderBy(desc(bakes.startAt))
    .limit(limit)
    .all()
    .map((row) => bakeSchema.parse(row));
}

/** The file names of every entry's photos. */
export function listBakeLogPhotos(database: Database): string[] {
  const rows = database.orm.select({ photos: bakeLogs.photos }).from(bakeLogs).all();
  return rows.flatMap(listPhotoFileNames);
}

/** Inserts or replaces the entry regardless of the free limit, as Undo must. */
export function saveBakeLog(database: Database, bakeLog: BakeLog): void {
  upsertRow(database, bakeLogs, bakeLogSchema.parse(bakeLog));
}

/** Like `saveBakeLog`, but throws `FreeLimitError` for a new entry beyond the free limit. */
export function saveBakeLogWithinLimit(database: Database, bakeLog: BakeLog, isPro: boolean): void {
  if (!findBakeLog(database, bakeLog.id)) {
    assertCanCreate('bakeLogs', countBakeLogs(database), isPro);
  }
  saveBakeLog(database, bakeLog);
}

export function deleteBakeLog(database: Database, bakeLogId: string): void {
  deleteRow(database, bakeLogs, bakeLogId);
}
