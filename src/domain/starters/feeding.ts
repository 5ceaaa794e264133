import { z } from 'zod';

import { flourTypeSchema } from '../flour';
import { createRangeSchema, createTextSchema, idSchema, timestampSchema } from '../schemas';
import { DAY_MS } from '../time';

export const FEEDING_RANGES = {
  weightG: { min: 1, max: 5000 },
  tempC: { min: 0, max: 40 },
  riseRatio: { min: 1, max: 5 },
  hoursToPeak: { min: 0.5, max: 48 },
  noteLength: { min: 0, max: 500 },
} as const;

export const storageSchema = z.enum(['room', 'fridge']);

export const feedingSchema = z.object({
  id: idSchema,
  starterId: idSchema,
  fedAt: timestampSchema,
  /** The starter that was kept and fed. */
  seedG: createRangeSchema(FEEDING_RANGES.weightG),
  flourG: createRangeSchema(FEEDING_RANGES.weightG),
  waterG: createRangeSchema(FEEDING_RANGES.weightG),
  flourType: flourTypeSchema,
  tempC: createRangeSchema(FEEDING_RANGES.tempC),
  storage: storageSchema,
  /** Height at the peak divided by height at the feeding. */
  riseRatio: createRangeSchema(FEEDING_RANGES.riseRatio).nullable(),
  hoursToPeak: createRangeSchema(FEEDING_RANGES.hoursToPeak).nullable(),
  note: createTextSchema(FEEDING_RANGES.noteLength),
});

export type FeedingStorage = z.infer<typeof storageSchema>;
export type Feeding = z.infer<typeof feedingSchema>;

/** The time after a feeding at which the next one is due. */
export const FEEDING_INTERVAL_MS: Record<FeedingStorage, number> = {
  room: DAY_MS,
  fridge: 7 * DAY_MS,
};

/** The number of latest feedings that the score and the status depend on. */
export const RECENT_FEEDING_COUNT = 5;

/** The latest `RECENT_FEEDING_COUNT` feedings, newest first. */
export function selectRecentFeedings<Item extends Pick<Feeding, 'fedAt'>>(
  feedings: readonly Item[],
): Item[] {
  return [...feedings]
    .sort((first, second) => second.fedAt - first.fedAt)
    .slice(0, RECENT_FEEDING_COUNT);
}
