import { deleteFeeding, saveFeeding } from '@/db/feedingRepository';
import type { Bake } from '@/domain/bakes/bake';
import { getFeedingEventId } from '@/domain/bakes/bakeEvents';
import { clamp } from '@/domain/math';
import { FEEDING_RANGES } from '@/domain/starters/feeding';
import { createNextFeeding } from '@/domain/starters/feedingRules';
import { listStarterEntries } from '@/features/starters/starterAccess';
import type { Database } from '@/services/database';

/**
 * Logs a feeding of the bake's starter when `starterFeeding` becomes done, and deletes that feeding
 * when it is undone. A starter that is deleted, archived or read-only gets none.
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
  saveFeeding(database, {
    ...createNextFeeding(entry.starter, null, { id, fedAt: now }),
    seedG: clamp(feeding.seedG, FEEDING_RANGES.weightG),
    flourG: clamp(feeding.flourG, FEEDING_RANGES.weightG),
    waterG: clamp(feeding.waterG, FEEDING_RANGES.weightG),
    tempC: after.roomTempC,
  });
}
