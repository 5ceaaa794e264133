import { bakes } from '@/db/tables/bakes';
import { feedings } from '@/db/tables/feedings';

/** Bakes of every status, earliest start first. */
export function listBakes(database) {
  return database.orm.select().from(bakes).orderBy(bakes.startAt).all();
}

/** The feedings of every starter, oldest first. */
export function listFeedings(database) {
  return database.orm.select().from(feedings).orderBy(feedings.fedAt).all();
}
