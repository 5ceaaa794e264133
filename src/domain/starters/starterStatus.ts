import type { Strength } from '../bakes/bake';
import { roundTo } from '../math';
import { HOUR_MS } from '../time';
import { FEEDING_INTERVAL_MS, selectRecentFeedings, type Feeding } from './feeding';
import { calculateHealthScore, getStrengthForScore, type HealthScore } from './healthScore';

export const DEFAULT_HOURS_TO_PEAK = 6;
const PEAK_TOLERANCE_MS = HOUR_MS;
const LOW_SCORE_THRESHOLD = 40;
const LOW_RISE_RATIO_THRESHOLD = 1.3;

export type StarterPhase = 'rising' | 'atPeak' | 'pastPeak' | 'feedingOverdue' | 'refrigerated';

export type StarterWarning = 'feedingOverdue' | 'lowRise' | 'lowScore';

interface PhaseTimes {
  /** The last feeding's time plus `hoursToPeak`. It has no meaning for fridge storage. */
  peakAt: number;
  /** The first and last instants of the `atPeak` phase. */
  readyFrom: number;
  readyUntil: number;
  /** The last instant at which the next feeding is on time. */
  feedingDueAt: number;
}

export interface StarterStatus extends PhaseTimes {
  lastFeeding: Feeding;
  health: HealthScore;
  phase: StarterPhase;
  /** Null when the phase holds until the next feeding. */
  nextPhaseAt: number | null;
  isReady: boolean;
  /** Most urgent first. */
  warnings: StarterWarning[];
  /** Null without a rise ratio: such a score is at most 45, so it does not measure strength. */
  strength: Strength | null;
  /** `strength`, or the value to preselect when `strength` is null. */
  suggestedStrength: Strength;
  /** The recent average, or 6 when `isPeakEstimate` is true. */
  hoursToPeak: number;
  isPeakEstimate: boolean;
}

function calculatePhaseTimes({ fedAt, storage }: Feeding, hoursToPeak: number): PhaseTimes {
  const peakAt = fedAt + Math.round(hoursToPeak * HOUR_MS);
  return {
    peakAt,
    readyFrom: peakAt - PEAK_TOLERANCE_MS,
    readyUntil: peakAt + PEAK_TOLERANCE_MS,
    feedingDueAt: fedAt + FEEDING_INTERVAL_MS[storage],
  };
}

function getPhase({ storage }: Feeding, times: PhaseTimes, now: number): StarterPhase {
  if (storage === 'room' && now >= times.readyFrom && now <= times.readyUntil) return 'atPeak';
  if (now > times.feedingDueAt) return 'feedingOverdue';
  if (storage === 'fridge') return 'refrigerated';
  return now < times.readyFrom ? 'rising' : 'pastPeak';
}

function findNextPhaseAt(lastFeeding: Feeding, times: PhaseTimes, now: number): number | null {
  const phase = getPhase(lastFeeding, times, now);
  const changeTimes = [times.readyFrom, times.readyUntil + 1, times.feedingDueAt + 1].filter(
    (instant) => instant > now && getPhase(lastFeeding, times, instant) !== phase,
  );
  return changeTimes.length === 0 ? null : Math.min(...changeTimes);
}

/** The phase follows the average time to peak, so it can disagree with the peak just logged. */
export function isNearLoggedPeak({ fedAt, hoursToPeak }: Feeding, now: number): boolean {
  return hoursToPeak !== null && Math.abs(fedAt + hoursToPeak * HOUR_MS - now) <= PEAK_TOLERANCE_MS;
}

function listWarnings(health: HealthScore, isOverdue: boolean): StarterWarning[] {
  const { averageRiseRatio, score } = health;
  const warnings: StarterWarning[] = [];
  if (isOverdue) warnings.push('feedingOverdue');
  if (averageRiseRatio !== null && roundTo(averageRiseRatio, 6) < LOW_RISE_RATIO_THRESHOLD) {
    warnings.push('lowRise');
  }
  if (score < LOW_SCORE_THRESHOLD) warnings.push('lowScore');
  return warnings;
}

/** Takes one starter's feedings in any order; the latest five suffice. Null when there are none. */
export function getStarterStatus(feedings: readonly Feeding[], now: number): StarterStatus | null {
  const [lastFeeding] = selectRecentFeedings(feedings);
  const health = calculateHealthScore(feedings, now);
  if (!lastFeeding || !health) return null;

  const hoursToPeak = health.averageHoursToPeak ?? DEFAULT_HOURS_TO_PEAK;
  const times = calculatePhaseTimes(lastFeeding, hoursToPeak);
  const phase = getPhase(lastFeeding, times, now);
  const isOverdue = now > times.feedingDueAt;
  const strength = health.averageRiseRatio === null ? null : getStrengthForScore(health.score);
  return {
    ...times,
    lastFeeding,
    health,
    phase,
    nextPhaseAt: findNextPhaseAt(lastFeeding, times, now),
    isReady: phase === 'atPeak',
    warnings: listWarnings(health, isOverdue),
    strength,
    suggestedStrength: strength ?? (isOverdue ? 'weak' : 'normal'),
    hoursToPeak,
    isPeakEstimate: health.averageHoursToPeak === null,
  };
}
