import { desc, eq } from 'drizzle-orm';

import { doughCheckSchema, type DoughCheck } from '@/domain/doughCheck/doughCheck';
import type { Database } from '@/services/database';

import { deleteRow, upsertRow } from './rows';
import { doughChecks } from './tables/doughChecks';

export function findDoughCheck(database: Database, doughCheckId: string): DoughCheck | null {
  const [row] = database.orm
    .select()
    .from(doughChecks)
    .where(eq(doughChecks.id, doughCheckId))
    .all();
  return row ? doughCheckSchema.parse(row) : null;
}

/** Newest first. */
export function listDoughChecksOfBake(database: Database, bakeId: string): DoughCheck[] {
  return database.orm
    .select()
    .from(doughChecks)
    .where(eq(doughChecks.bakeId, bakeId))
    .orderBy(desc(doughChecks.createdAt))
    .all()
    .map((row) => doughCheckSchema.parse(row));
}

/** The file name of every check's photo. */
export function listDoughCheckPhotos(database: Database): string[] {
  const rows = database.orm.select({ fileName: doughChecks.photoFileName }).from(doughChecks).all();
  return rows.map(({ fileName }) => fileName);
}

/** Inserts the dough check, or replaces the one with its id. */
export function saveDoughCheck(database: Database, doughCheck: DoughCheck): void {
  upsertRow(database, doughChecks, doughCheckSchema.parse(doughCheck));
}

export function deleteDoughCheck(database: Database, doughCheckId: string): void {
  deleteRow(database, doughChecks, doughCheckId);
}
