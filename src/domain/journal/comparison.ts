import { roundTo } from '../math';
import type { BakeLog } from './bakeLog';

const CONDITION_FIELDS = ['roomTempC', 'hydrationPct', 'bulkMinutes'] as const;
export const RATING_FIELDS = ['crumbRating', 'crustRating'] as const;

export type ConditionField = (typeof CONDITION_FIELDS)[number];
export type RatingField = (typeof RATING_FIELDS)[number];

/** Smaller differences are shown, but are not named as a change. */
const MIN_NOTABLE_DIFFERENCES: Record<ConditionField, number> = {
  roomTempC: 0.5,
  hydrationPct: 1,
  bulkMinutes: 30,
};

export interface BakeLogPair {
  earlier: BakeLog;
  later: BakeLog;
}

export interface ConditionChange {
  field: ConditionField;
  direction: 'up' | 'down';
}

export interface RatingChange {
  field: RatingField;
  from: number;
  to: number;
}

export function orderByBakedAt(first: BakeLog, second: BakeLog): BakeLogPair {
  return first.bakedAt <= second.bakedAt
    ? { earlier: first, later: second }
    : { earlier: second, later: first };
}

/** The later value minus the earlier one, or null when either is missing. */
export function calculateDifference(
  { earlier, later }: BakeLogPair,
  field: ConditionField | RatingField,
): number | null {
  const [from, to] = [earlier[field], later[field]];
  return from === null || to === null ? null : roundTo(to - from, 4);
}

/** Null when the two entries have no condition in common. */
export function listConditionChanges(pair: BakeLogPair): ConditionChange[] | null {
  if (CONDITION_FIELDS.every((field) => calculateDifference(pair, field) === null)) return null;
  return CONDITION_FIELDS.flatMap((field) => {
    const difference = calculateDifference(pair, field) ?? 0;
    if (Math.abs(difference) < MIN_NOTABLE_DIFFERENCES[field]) return [];
    return [{ field, direction: difference > 0 ? 'up' : 'down' }];
  });
}

/** The first rating that changed, else the first that both entries have. Crumb precedes crust. */
export function findRatingChange({ earlier, later }: BakeLogPair): RatingChange | null {
  const sharedRatings = RATING_FIELDS.flatMap((field) => {
    const [from, to] = [earlier[field], later[field]];
    return from === null || to === null ? [] : [{ field, from, to }];
  });
  return sharedRatings.find(({ from, to }) => from !== to) ?? sharedRatings[0] ?? null;
}
