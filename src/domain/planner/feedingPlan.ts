import type { StarterFeeding } from '../bakes/bake';
import { clamp } from '../math';
import type { UnavailableInterval } from '../settings';
import { DAY_MS, MINUTE_MS } from '../time';
import { listUnavailablePeriods } from './availability';
import { getEarliestStartAt, LATE_TOLERANCE_MS } from './planRequest';

/** The starter that remains in the jar after the dough has taken its share. */
export const RESERVED_STARTER_G = 20;

/** Grams of flour per gram of seed: 5 in a 1:5:5 feeding. */
const FLOUR_RATIO_RANGE = { min: 0.5, max: 20 };

interface StarterProfile {
  hydrationPct: number;
  hoursToPeak: number;
  /** The grams of flour per gram of seed at which the starter takes `hoursToPeak`. */
  flourRatio: number;
}

export interface FeedingRequest {
  starter: StarterProfile;
  /** The weight that the dough needs. */
  starterG: number;
  bulkStartAt: number;
  unavailableIntervals: readonly UnavailableInterval[];
  now: number;
}

export type FeedingPlan =
  | {
      status: 'planned';
      feeding: StarterFeeding;
      /** The kind of interval that moved the feeding to an earlier time. */
      movedBefore: UnavailableInterval['kind'] | null;
    }
  | {
      status: 'tooLate';
      /** The delay of the bake that a feeding at `now` requires. */
      requiredDelayMs: number;
    };

/** Time to peak relative to 1:1:1. It grows with the logarithm of the ratio and is 2 at 1:5:5. */
function calculatePeakFactor(flourRatio: number): number {
  return 1 + Math.log(flourRatio) / Math.log(5);
}

/** The whole ratio that takes about `durationFactor` times as long as `usualRatio`. */
function calculateSlowerRatio(usualRatio: number, durationFactor: number): number {
  const flourRatio = 5 ** (calculatePeakFactor(usualRatio) * durationFactor - 1);
  return clamp(Math.round(flourRatio), { min: usualRatio, max: FLOUR_RATIO_RANGE.max });
}

/** Whole grams that sum to at least `totalG`. */
function calculateWeights(
  totalG: number,
  flourRatio: number,
  hydrationPct: number,
): Pick<StarterFeeding, 'seedG' | 'flourG' | 'waterG'> {
  const seedG = Math.ceil(totalG / (1 + flourRatio * (1 + hydrationPct / 100)));
  const flourG = Math.ceil(seedG * flourRatio);
  return { seedG, flourG, waterG: Math.ceil((flourG * hydrationPct) / 100) };
}

/**
 * Times a feeding so that the starter peaks at `bulkStartAt`. A feeding that falls in sleep or away
 * hours moves to their start, with a larger ratio that delays the peak accordingly.
 */
export function planFeeding(request: FeedingRequest): FeedingPlan {
  const { starter, starterG, bulkStartAt, unavailableIntervals } = request;
  const earliestAt = getEarliestStartAt(request.now);
  const peakMs = Math.round(starter.hoursToPeak * 60) * MINUTE_MS;
  const idealFeedAt = bulkStartAt - peakMs;
  if (idealFeedAt < earliestAt - LATE_TOLERANCE_MS) {
    return { status: 'tooLate', requiredDelayMs: earliestAt - idealFeedAt };
  }

  const periods = listUnavailablePeriods(unavailableIntervals, {
    startAt: idealFeedAt - DAY_MS,
    endAt: idealFeedAt,
  });
  let availableAt = idealFeedAt;
  let movedBefore: UnavailableInterval['kind'] | null = null;
  // Latest first, so that the feeding moves through a chain of overlapping periods.
  for (const { kind, startAt, endAt } of periods.reverse()) {
    if (startAt < availableAt && availableAt < endAt) {
      availableAt = startAt;
      movedBefore = kind;
    }
  }

  const feedAt = Math.max(availableAt, earliestAt);
  const usualRatio = clamp(starter.flourRatio, FLOUR_RATIO_RANGE);
  const isMoved = feedAt < idealFeedAt;
  const flourRatio = isMoved
    ? calculateSlowerRatio(usualRatio, (bulkStartAt - feedAt) / peakMs)
    : usualRatio;
  const weights = calculateWeights(starterG + RESERVED_STARTER_G, flourRatio, starter.hydrationPct);
  return {
    status: 'planned',
    feeding: { feedAt, ...weights, isDone: false },
    movedBefore: isMoved ? movedBefore : null,
  };
}
