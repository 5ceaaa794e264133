import { asc, desc, eq, inArray, sql } from 'drizzle-orm';

import { bakeSchema, type Bake } from '@/domain/bakes/bake';
import type { Database } from '@/services/database';

import { upsertRow } from './rows';
import { bakes } from './tables/bakes';

// Rows hold the states as of the last action. Pass a bake through `advanceBake` before showing it.

export function findBake(database: Database, bakeId: string): Bake | null {
  const [row] = database.orm.select().from(bakes).where(eq(bakes.id, bakeId)).all();
  return row ? bakeSchema.parse(row) : null;
}

/** The last result of `listRunningBakes`. The key is the row's whole content, so no entry goes stale. */
let runningBakesByRowJson = new Map<string, Bake>();

/**
 * Planned and active bakes, earliest start first. A bake whose row has not changed is the same object
 * as in the previous result, so it is neither parsed nor rendered again.
 */
export function listRunningBakes(database: Database): Bake[] {
  const rows = database.orm
    .select()
    .from(bakes)
    .where(inArray(bakes.status, ['planned', 'active']))
    .orderBy(asc(bakes.startAt))
    .all();
  runningBakesByRowJson = new Map(
    rows.map((row) => {
      const rowJson = JSON.stringify(row);
      return [rowJson, runningBakesByRowJson.get(rowJson) ?? bakeSchema.parse(row)];
    }),
  );
  return [...runningBakesByRowJson.values()];
}

/** The bake that was added last, whatever its start time and status. */
export function findLastAddedBake(database: Database): Bake | null {
  const [row] = database.orm
    .select()
    .from(bakes)
    .orderBy(desc(sql`rowid`))
    .limit(1)
    .all();
  return row ? bakeSchema.parse(row) : null;
}

/** Inserts the bake, or replaces the one with its id. */
export function saveBake(database: Database, bake: Bake): void {
  upsertRow(database, bakes, bakeSchema.parse(bake));
}
