import { findBake, saveBake } from '@/db/bakeRepository';
import { bakes } from '@/db/tables/bakes';
import { bakeSchema, type Bake } from '@/domain/bakes/bake';
import { confirmEvent } from '@/domain/bakes/bakeEvents';
import { delayRemainingSteps } from '@/domain/bakes/delayBake';
import type { Services } from '@/services/services';

import { syncFeedingLog } from './starterFeedingLog';

// Nothing here needs React, so a background handler can call it.

export type BakeServices = Pick<Services, 'database' | 'clock'>;

export interface BakeChange {
  before: Bake;
  after: Bake;
}

function saveChange({ database, clock }: BakeServices, { before, after }: BakeChange): void {
  database.write([bakes], () => {
    saveBake(database, after);
    syncFeedingLog(database, before, after, clock.getNow());
  });
}

/**
 * Applies a domain rule to the stored bake in one transaction. Returns null when the bake does not
 * exist or the rule does not apply to it.
 */
export function changeBake(
  services: BakeServices,
  bakeId: string,
  applyRule: (bake: Bake, now: number) => Bake,
): BakeChange | null {
  const before = findBake(services.database, bakeId);
  if (!before) return null;
  const after = applyRule(before, services.clock.getNow());
  if (after === before) return null;
  saveChange(services, { before, after });
  return { before, after };
}

/** Returns false, and changes nothing, when something else has changed the bake since `change`. */
export function undoBakeChange(services: BakeServices, { before, after }: BakeChange): boolean {
  // Parsing gives both values the schema's key order.
  const expectedJson = JSON.stringify(bakeSchema.parse(after));
  if (JSON.stringify(findBake(services.database, after.id)) !== expectedJson) return false;
  saveChange(services, { before: after, after: before });
  return true;
}

export function delayBake(services: BakeServices, bakeId: string): BakeChange | null {
  return changeBake(services, bakeId, delayRemainingSteps);
}

/** Done on the reminder for the `BakeEvent` that has `eventId`. */
export function confirmBakeEvent(
  services: BakeServices,
  bakeId: string,
  eventId: string,
): BakeChange | null {
  return changeBake(services, bakeId, (bake, now) => confirmEvent(bake, eventId, now));
}
