import { asc, eq } from 'drizzle-orm';

import { starterSchema, type Starter } from '@/domain/starters/starter';
import { assertCanCreate } from '@/domain/tier';
import type { Database } from '@/services/database';

import { deleteRow, upsertRow } from './rows';
import { feedings } from './tables/feedings';
import { starters } from './tables/starters';

export function findStarter(database: Database, starterId: string): Starter | null {
  const [row] = database.orm.select().from(starters).where(eq(starters.id, starterId)).all();
  return row ? starterSchema.parse(row) : null;
}

/** Every starter, archived or not, oldest first. */
export function listStarters(database: Database): Starter[] {
  const rows = database.orm.select().from(starters).orderBy(asc(starters.createdAt)).all();
  return rows.map((row) => starterSchema.parse(row));
}

/** The starters that are not archived, oldest first. */
export function listActiveStarters(database: Database): Starter[] {
  return listStarters(database).filter((starter) => !starter.archived);
}

/** Inserts the starter, or replaces the one with its id. */
export function saveStarter(database: Database, starter: Starter): void {
  upsertRow(database, starters, starterSchema.parse(starter));
}

/** Saves a new or restored starter as unarchived. Throws `FreeLimitError` at the free limit. */
export function activateStarter(database: Database, starter: Starter, isPro: boolean): void {
  const otherStarters = listActiveStarters(database).filter(({ id }) => id !== starter.id);
  assertCanCreate('starters', otherStarters.length, isPro);
  saveStarter(database, { ...starter, archived: false });
}

/** Deletes the starter and, by cascade, its feedings. */
export function deleteStarter(database: Database, starterId: string): void {
  database.write([starters, feedings], () => deleteRow(database, starters, starterId));
}
