import { calculateBulkMinutes } from '../schedule/bulkDuration';
import { FOLD_INTERVAL_MINUTES, getStepEndAt } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { advanceBake } from './advanceBake';
import { isBakeRunning, type Bake, type Step } from './bake';
import { getBulkConditions, getFinishAt } from './bakeTimes';
import { isTaskStep } from './stepKinds';
import {
  completeStep,
  getEffectiveStartAt,
  isPhase,
  isStepOpen,
  reopenStep,
  rescheduleSteps,
  updateStep,
} from './steps';

/** A fold can start only while bulk is under way. `bake` must be advanced. */
export function canStartStepNow(bake: Bake, step: Step): boolean {
  if (!isBakeRunning(bake)) return false;
  return (
    isPhase(step) ||
    bake.steps.some(
      ({ kind, state, actualStartAt }) =>
        kind === 'bulk' && state === 'current' && actualStartAt !== null,
    )
  );
}

/** A step that the baker has passed is done if its time had come, and skipped otherwise. */
function closeStep(step: Step, now: number): Step {
  if (!isStepOpen(step)) return step;
  if (getEffectiveStartAt(step) > now) return { ...step, state: 'skipped' };
  return completeStep(step, Math.min(getStepEndAt(step), now));
}

/** When the last completed phase is a wait, sets its `actualEndAt` to `now`. */
function extendLastWait(earlierSteps: Step[], now: number): Step[] {
  const lastPhase = earlierSteps.filter((step) => isPhase(step) && step.state === 'done').at(-1);
  if (!lastPhase || isTaskStep(lastPhase.kind)) return earlierSteps;
  return updateStep(earlierSteps, lastPhase.id, { actualEndAt: now });
}

// Folds do not change how fast the dough ferments, so the end of bulk stays.
function startFoldNow({ steps }: Bake, foldIndex: number, now: number): Step[] {
  return steps.map((step, index) => {
    if (isPhase(step)) return step;
    if (index < foldIndex) return closeStep(step, now);
    const startAt = now + (index - foldIndex) * FOLD_INTERVAL_MINUTES * MINUTE_MS;
    return { ...reopenStep(step), startAt };
  });
}

function startPhaseNow(bake: Bake, phase: Step, now: number): Step[] {
  const phaseIndex = bake.steps.indexOf(phase);
  const earlierSteps = bake.steps.slice(0, phaseIndex).map((step) => closeStep(step, now));
  const laterSteps = bake.steps.slice(phaseIndex).map((step) => {
    if (step !== phase && step.state === 'skipped' && (isPhase(step) || phase.kind !== 'bulk')) {
      return step;
    }
    // A temperature change may have left bulk with a duration that spans two temperatures.
    const durationMin =
      step.kind === 'bulk' ? calculateBulkMinutes(getBulkConditions(bake)) : step.durationMin;
    return { ...reopenStep(step), durationMin, actualStartAt: step === phase ? now : null };
  });
  return rescheduleSteps([...extendLastWait(earlierSteps, now), ...laterSteps], phaseIndex, now);
}

/** Starts the step now, reopening it if necessary. Later steps follow. */
export function startStepNow(storedBake: Bake, stepId: string, now: number): Bake {
  const bake = advanceBake(storedBake, now);
  const step = bake.steps.find(({ id }) => id === stepId);
  if (!step || !canStartStepNow(bake, step)) return storedBake;
  const steps = isPhase(step)
    ? startPhaseNow(bake, step, now)
    : startFoldNow(bake, bake.steps.indexOf(step), now);
  if (bake.status === 'active') return advanceBake({ ...bake, steps }, now);
  const targetFinishAt = getFinishAt({ ...bake, steps });
  // A feeding that has yet to come can no longer peak in time for this dough.
  const { starterFeeding: feeding } = bake;
  const starterFeeding = feeding && (feeding.isDone || feeding.feedAt <= now) ? feeding : null;
  return advanceBake({ ...bake, status: 'active', steps, targetFinishAt, starterFeeding }, now);
}
