import type { Strength } from '../bakes/bake';
import { calculateMean, clamp, roundTo } from '../math';
import { FEEDING_INTERVAL_MS, selectRecentFeedings, type Feeding } from './feeding';

export const SCORE_PARTS = ['rise', 'timing', 'regularity'] as const;

export const MAX_POINTS = { rise: 50, timing: 30, regularity: 20 } as const;

/** The average time to peak that earns all timing points. */
export const IDEAL_HOURS_TO_PEAK = { min: 4, max: 8 } as const;
const ZERO_POINT_HOURS_TO_PEAK = { min: 2, max: 12 } as const;

const ESTIMATED_RISE_POINTS = 25;
const ESTIMATED_TIMING_POINTS = 15;
const FRACTION_RANGE = { min: 0, max: 1 } as const;

export type ScoredFeeding = Pick<Feeding, 'fedAt' | 'storage'> &
  Partial<Pick<Feeding, 'riseRatio' | 'hoursToPeak'>>;

export interface HealthScore {
  /** An integer from 0 to 100. */
  score: number;
  /** True when the recent feedings have no rise ratio or no time to peak. */
  isEstimate: boolean;
  /** The unrounded parts of `score`. */
  points: Record<keyof typeof MAX_POINTS, number>;
  averageRiseRatio: number | null;
  averageHoursToPeak: number | null;
}

/** Maps `zeroAt` to 0 and `oneAt` to 1, linear between them and constant outside. */
function interpolateFraction(value: number, zeroAt: number, oneAt: number): number {
  return clamp((value - zeroAt) / (oneAt - zeroAt), FRACTION_RANGE);
}

function calculateTimingPoints(averageHours: number | null): number {
  if (averageHours === null) return ESTIMATED_TIMING_POINTS;
  const fraction = Math.min(
    interpolateFraction(averageHours, ZERO_POINT_HOURS_TO_PEAK.min, IDEAL_HOURS_TO_PEAK.min),
    interpolateFraction(averageHours, ZERO_POINT_HOURS_TO_PEAK.max, IDEAL_HOURS_TO_PEAK.max),
  );
  return MAX_POINTS.timing * fraction;
}

function calculateRegularityPoints({ fedAt, storage }: ScoredFeeding, now: number): number {
  const intervalMs = FEEDING_INTERVAL_MS[storage];
  return MAX_POINTS.regularity * interpolateFraction(now - fedAt, 2 * intervalMs, intervalMs);
}

/** Takes one starter's feedings in any order. Returns null when there are none. */
export function calculateHealthScore(
  feedings: readonly ScoredFeeding[],
  now: number,
): HealthScore | null {
  const recentFeedings = selectRecentFeedings(feedings);
  const [lastFeeding] = recentFeedings;
  if (!lastFeeding) return null;

  const averageRiseRatio = calculateMean(recentFeedings.map((item) => item.riseRatio ?? null));
  const averageHoursToPeak = calculateMean(recentFeedings.map((item) => item.hoursToPeak ?? null));
  const regularity = calculateRegularityPoints(lastFeeding, now);
  const points =
    averageRiseRatio === null
      ? { rise: ESTIMATED_RISE_POINTS, timing: 0, regularity }
      : {
          rise: MAX_POINTS.rise * interpolateFraction(averageRiseRatio, 1, 2),
          timing: calculateTimingPoints(averageHoursToPeak),
          regularity,
        };
  return {
    // The inner rounding removes floating-point error, which would round an exact .5 down.
    score: Math.round(roundTo(points.rise + points.timing + points.regularity, 6)),
    isEstimate: averageRiseRatio === null || averageHoursToPeak === null,
    points,
    averageRiseRatio,
    averageHoursToPeak,
  };
}

export function getStrengthForScore(score: number): Strength {
  if (score >= 80) return 'strong';
  return score >= 50 ? 'normal' : 'weak';
}
