import { areRangesOverlapping, type TimeRange } from './availability';
import type { Bake } from '../bakes/bake';
import { getFinishAt } from '../bakes/bakeTimes';
import { getEffectiveStartAt } from '../bakes/steps';
import {
  BULK_HOURS_RANGE,
  calculateUnclampedBulkHours,
  type BulkConditions,
} from '../schedule/bulkDuration';

/** Above this temperature, dough sours faster than it rises. */
export const SOURING_TEMP_C = 28;

export interface OvenClash extends TimeRange {
  bake: Bake;
}

/** From the start of the preheat until the bread leaves the oven. */
function getOvenRange(bake: Bake): TimeRange {
  const firstOvenStep = bake.steps.find(
    ({ kind, state }) => (kind === 'preheat' || kind === 'bake') && state !== 'skipped',
  );
  const endAt = getFinishAt(bake);
  return { startAt: firstOvenStep ? getEffectiveStartAt(firstOvenStep) : endAt, endAt };
}

/** The `otherBakes` that use the oven while `bake` does, each with its own oven time. */
export function listOvenClashes(bake: Bake, otherBakes: readonly Bake[]): OvenClash[] {
  const ovenRange = getOvenRange(bake);
  return otherBakes
    .filter(({ id }) => id !== bake.id)
    .map((otherBake) => ({ bake: otherBake, ...getOvenRange(otherBake) }))
    .filter((clash) => areRangesOverlapping(clash, ovenRange));
}

/** The minutes by which local clocks go forward during the range; negative when they go back. */
export function calculateClockChangeMinutes({ startAt, endAt }: TimeRange): number {
  return new Date(startAt).getTimezoneOffset() - new Date(endAt).getTimezoneOffset();
}

/** The limit of `BULK_HOURS_RANGE` that replaces the formula's result, if any. */
export function findBulkLimit(conditions: BulkConditions): 'min' | 'max' | null {
  const bulkHours = calculateUnclampedBulkHours(conditions);
  if (bulkHours < BULK_HOURS_RANGE.min) return 'min';
  return bulkHours > BULK_HOURS_RANGE.max ? 'max' : null;
}
