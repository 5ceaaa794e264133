import { isInRange, roundTo } from '../math';
import type { Units } from '../settings';
import { HOUR_MS, MINUTE_MS } from '../time';
import { convertToGrams } from '../units';
import { FEEDING_INTERVAL_MS, FEEDING_RANGES, type Feeding } from './feeding';
import type { Starter } from './starter';

const FIRST_SEED_G: Record<Units, number> = { metric: 25, imperial: convertToGrams(1, 'imperial') };
const FIRST_TEMP_C = 24;

/** The flour and water of the presets 1:1:1, 1:2:2 and 1:5:5, as multiples of `seedG`. */
export const PRESET_MULTIPLIERS = [1, 2, 5] as const;

export type FeedingWeights = Pick<Feeding, 'seedG' | 'flourG' | 'waterG'>;

/**
 * Repeats `lastFeeding` without its peak and note. A first feeding follows the starter's profile,
 * with weights that are round numbers in `units`.
 */
export function createNextFeeding(
  starter: Starter,
  lastFeeding: Feeding | null,
  { id, fedAt }: Pick<Feeding, 'id' | 'fedAt'>,
  units: Units = 'metric',
): Feeding {
  const seedG = FIRST_SEED_G[units];
  const flourG = 2 * seedG;
  const template = lastFeeding ?? {
    seedG,
    flourG,
    waterG: roundTo((flourG * starter.hydrationPct) / 100, 1),
    tempC: FIRST_TEMP_C,
    flourType: starter.flourType,
    storage: 'room' as const,
  };
  return {
    ...template,
    id,
    starterId: starter.id,
    fedAt,
    riseRatio: null,
    hoursToPeak: null,
    note: '',
  };
}

/** The preset that the weights match to within 2%, which absorbs rounding in ounces. */
export function findPresetMultiplier({ seedG, flourG, waterG }: FeedingWeights): number | null {
  const preset = PRESET_MULTIPLIERS.find((multiplier) =>
    [flourG, waterG].every((grams) => Math.abs(grams / (seedG * multiplier) - 1) <= 0.02),
  );
  return preset ?? null;
}

export function calculateFeedingHydrationPct({ flourG, waterG }: FeedingWeights): number {
  return (100 * waterG) / flourG;
}

/** The time since `feeding` in hours, to the nearest minute. */
export function calculateElapsedHours({ fedAt }: Feeding, now: number): number {
  return (Math.round((now - fedAt) / MINUTE_MS) * MINUTE_MS) / HOUR_MS;
}

/** True when `now` is a plausible peak of `feeding` and no peak time is recorded yet. */
export function canRecordPeak(feeding: Feeding, now: number): boolean {
  const plausibleHours = {
    min: FEEDING_RANGES.hoursToPeak.min,
    max: FEEDING_INTERVAL_MS.room / HOUR_MS,
  };
  return (
    feeding.storage === 'room' &&
    feeding.hoursToPeak === null &&
    isInRange(calculateElapsedHours(feeding, now), plausibleHours)
  );
}
