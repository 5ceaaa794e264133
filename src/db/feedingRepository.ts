import { and, asc, desc, eq, gte, sql } from 'drizzle-orm';

import { feedingSchema, RECENT_FEEDING_COUNT, type Feeding } from '@/domain/starters/feeding';
import type { Database } from '@/services/database';

import { deleteRow, upsertRow } from './rows';
import { feedings } from './tables/feedings';

export function findFeeding(database: Database, feedingId: string): Feeding | null {
  const [row] = database.orm.select().from(feedings).where(eq(feedings.id, feedingId)).all();
  return row ? feedingSchema.parse(row) : null;
}

/** A starter's latest feedings, newest first. The default `limit` is what its status needs. */
export function listRecentFeedings(
  database: Database,
  starterId: string,
  limit = RECENT_FEEDING_COUNT,
): Feeding[] {
  return database.orm
    .select()
    .from(feedings)
    .where(eq(feedings.starterId, starterId))
    .orderBy(desc(feedings.fedAt), desc(sql`rowid`))
    .limit(limit)
    .all()
    .map((row) => feedingSchema.parse(row));
}

/** A starter's feedings at or after `startAt`, oldest first. */
export function listFeedingsSince(
  database: Database,
  starterId: string,
  startAt: number,
): Feeding[] {
  return database.orm
    .select()
    .from(feedings)
    .where(and(eq(feedings.starterId, starterId), gte(feedings.fedAt, startAt)))
    .orderBy(asc(feedings.fedAt))
    .all()
    .map((row) => feedingSchema.parse(row));
}

/** Inserts the feeding, or replaces the one with its id. */
export function saveFeeding(database: Database, feeding: Feeding): void {
  upsertRow(database, feedings, feedingSchema.parse(feeding));
}

export function deleteFeeding(database: Database, feedingId: string): void {
  deleteRow(database, feedings, feedingId);
}
