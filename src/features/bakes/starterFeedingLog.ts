import { deleteFeeding, listRecentFeedings, saveFeeding } from '@/db/feedingRepository';
import type { Bake } from '@/domain/bakes/bake';
import { getFeedingEventId } from '@/domain/bakes/bakeEvents';
import { clamp } from '@/domain/math';
import { FEEDING_RANGES } from '@/domain/starters/feeding';
import { createNextFeeding } from '@/domain/starters/feedingRules';
import { HOUR_MS } from '@/domain/time';
import { listStarterEntries } from '@/features/starters/starterAccess';
import type { Database } from '@/services/database';

/** A feeding that was logged this long before the planned one, or later, is the same feeding. */
const SAME_FEEDING_TOLERANCE_MS = HOUR_MS;

/**
 * Logs a feeding of the bake's starter when `starterFeeding` becomes done, and deletes that feeding
 * when it is undone. A starter that is deleted, archived, read-only or already fed gets none.
 */
export function syncFeedingLog(database: Database, before: Bake, after: Bake, now: number): void {
  const feeding = after.starterFeeding;
  if (!feeding || feeding.isDone === before.starterFeeding?.isDone) return;
  const id = getFeedingEventId(after.id);
  if (!feeding.isDone) {
    deleteFeeding(database, id);
    return;
  }
  const entry = listStarterEntries(database).find(({ starter }) => starter.id === after.starterId);
  if (entry?.access !== 'writable') return;

  const dueAt = Math.min(feeding.feedAt, now);
  const [lastFeeding] = listRecentFeedings(database, entry.starter.id, 1);
  if (lastFeeding && lastFeeding.fedAt >= dueAt - SAME_FEEDING_TOLERANCE_MS) return;
  // Once the bake has started, a confirmation is late and the feeding counts as on time.
  const fedAt = now < after.startAt ? now : dueAt;
  saveFeeding(database, {
    ...createNextFeeding(entry.starter, null, { id, fedAt }),
    seedG: clamp(feeding.seedG, FEEDING_RANGES.weightG),
    flourG: clamp(feeding.flourG, FEEDING_RANGES.weightG),
    waterG: clamp(feeding.waterG, FEEDING_RANGES.weightG),
    tempC: after.roomTempC,
  });
}
