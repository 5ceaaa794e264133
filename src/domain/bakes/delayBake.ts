import { getStepEndAt } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { advanceBake } from './advanceBake';
import { isBakeRunning, type Bake } from './bake';
import { getFinishAt } from './bakeTimes';
import { shiftStarterFeeding } from './createBake';
import { isStepOpen, replacePhase } from './steps';

const DELAY_MINUTES = 30;

const MIN_RETARD_MINUTES = 8 * 60;
/** Below this, `findRetardShortening` returns null. */
const MIN_SHORTENING_MINUTES = 10;

/** Moves every current and pending step. A step that has begun keeps its `actualStartAt`. */
export function delayRemainingSteps(storedBake: Bake, now: number): Bake {
  if (!isBakeRunning(storedBake)) return storedBake;
  const bake = advanceBake(storedBake, now);
  const delayMs = DELAY_MINUTES * MINUTE_MS;
  const steps = bake.steps.map((step) =>
    isStepOpen(step) ? { ...step, startAt: step.startAt + delayMs } : step,
  );
  return advanceBake({ ...bake, steps, starterFeeding: shiftStarterFeeding(bake, delayMs) }, now);
}

export interface RetardShortening {
  retardMin: number;
  finishAt: number;
  /** False when the 8 h minimum recovers only part of the lost time. */
  keepsFinishTime: boolean;
}

/**
 * Returns how far a retard that has not begun can be shortened towards `targetFinishAt`, or null
 * when the bake is not late or the retard is at its minimum length. `bake` must be advanced.
 */
export function findRetardShortening(bake: Bake): RetardShortening | null {
  const retard = bake.steps.find(({ kind }) => kind === 'retard');
  if (!isBakeRunning(bake) || !retard || !isStepOpen(retard) || retard.actualStartAt !== null) {
    return null;
  }
  const finishAt = getFinishAt(bake);
  const lateMin = Math.floor((finishAt - bake.targetFinishAt) / MINUTE_MS);
  const shorteningMin = Math.min(lateMin, retard.durationMin - MIN_RETARD_MINUTES);
  if (shorteningMin < MIN_SHORTENING_MINUTES) return null;
  return {
    retardMin: retard.durationMin - shorteningMin,
    finishAt: finishAt - shorteningMin * MINUTE_MS,
    keepsFinishTime: shorteningMin === lateMin,
  };
}

/** Applies `findRetardShortening`. */
export function shortenRetard(storedBake: Bake, now: number): Bake {
  const bake = advanceBake(storedBake, now);
  const shortening = findRetardShortening(bake);
  const retard = bake.steps.find(({ kind }) => kind === 'retard');
  if (!shortening || !retard) return storedBake;
  const shortRetard = { ...retard, durationMin: shortening.retardMin };
  return { ...bake, steps: replacePhase(bake.steps, shortRetard, getStepEndAt(shortRetard)) };
}

/** Declines the offer to shorten the retard, until the finish time is delayed again. */
export function acceptFinishTime(bake: Bake): Bake {
  return { ...bake, targetFinishAt: getFinishAt(bake) };
}
