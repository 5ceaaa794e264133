import { deleteFeeding, saveFeeding } from '@/db/feedingRepository';
import { findStarter } from '@/db/starterRepository';
import type { Bake } from '@/domain/bakes/bake';
import { getFeedingEventId } from '@/domain/bakes/bakeEvents';
import { clamp } from '@/domain/math';
import { FEEDING_RANGES } from '@/domain/starters/feeding';
import type { Database } from '@/services/database';

/**
 * Logs a feeding of the bake's starter when `starterFeeding` becomes done, and deletes that feeding
 * when it is undone. A starter that no longer exists gets none.
 */
export function syncFeedingLog(database: Database, before: Bake, after: Bake, now: number): void {
  const feeding = after.starterFeeding;
  if (!feeding || feeding.isDone === before.starterFeeding?.isDone) return;
  const id = getFeedingEventId(after.id);
  if (!feeding.isDone) {
    deleteFeeding(database, id);
    return;
  }
  const starter = after.starterId === null ? null : findStarter(database, after.starterId);
  if (!starter) return;
  saveFeeding(database, {
    id,
    starterId: starter.id,
    fedAt: now,
    seedG: clamp(feeding.seedG, FEEDING_RANGES.weightG),
    flourG: clamp(feeding.flourG, FEEDING_RANGES.weightG),
    waterG: clamp(feeding.waterG, FEEDING_RANGES.weightG),
    flourType: starter.flourType,
    tempC: after.roomTempC,
    storage: 'room',
    riseRatio: null,
    hoursToPeak: null,
    note: '',
  });
}
