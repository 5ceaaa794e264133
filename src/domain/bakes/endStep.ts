import { getStepEndAt } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { advanceBake } from './advanceBake';
import { isBakeRunning, type Bake, type Step } from './bake';
import { confirmEvent } from './bakeEvents';
import { getBakeFocus } from './bakeFocus';
import { getFinishAt } from './bakeTimes';
import { startStepNow } from './startStepNow';
import { isTaskStep, requiresUserAction } from './stepKinds';
import {
  completeStep,
  findFirstOpenPhase,
  isPhase,
  isStepOpen,
  replacePhase,
  updateStep,
} from './steps';

const EARLY_END_TOLERANCE_MS = 30 * MINUTE_MS;

export type CompletionTiming = 'onTime' | 'justNow';

/** What to ask the baker before `markStepDone`. */
export type CompletionQuestion =
  { type: 'timing' } | { type: 'endEarly'; remainingMs: number; finishAt: number };

/** True when Mark done confirms the task that opens `phase` and leaves the wait running. */
export function hasOpeningTask(phase: Step): boolean {
  return (
    isPhase(phase) &&
    phase.actualStartAt === null &&
    requiresUserAction(phase.kind) &&
    !isTaskStep(phase.kind)
  );
}

/** Closes the current phase and starts the next one now. A next phase without a task has begun. */
function advanceToNextPhase(bake: Bake, closedPhase: Step, now: number): Bake {
  const steps = replacePhase(bake.steps, closedPhase, now);
  const nextPhase = findFirstOpenPhase(steps);
  if (!nextPhase || requiresUserAction(nextPhase.kind)) return advanceBake({ ...bake, steps }, now);
  const begunSteps = updateStep(steps, nextPhase.id, { actualStartAt: now });
  return advanceBake({ ...bake, steps: begunSteps }, now);
}

function endPhase(bake: Bake, phase: Step, now: number): Bake {
  const endAt = getStepEndAt(phase);
  if (now < endAt) return advanceToNextPhase(bake, completeStep(phase, now), now);
  // A late tap on the last step says nothing about when the bread left the oven.
  if (phase.kind === 'bake') return advanceToNextPhase(bake, completeStep(phase, endAt), now);
  const latePhase = { ...phase, startAt: now - phase.durationMin * MINUTE_MS };
  return advanceToNextPhase(bake, completeStep(latePhase, now), now);
}

/**
 * Returns `storedBake` itself unless `stepId` is the focus's `completableStep`. `timing` answers
 * the `timing` question, and applies only to a task that is past its end.
 */
export function markStepDone(
  storedBake: Bake,
  stepId: string,
  now: number,
  timing: CompletionTiming = 'justNow',
): Bake {
  const focus = getBakeFocus(storedBake, now);
  if (focus?.completableStep?.id !== stepId) return storedBake;
  const { bake, completableStep: step } = focus;
  if (!isPhase(step)) {
    const changes = { state: 'done', actualStartAt: now, actualEndAt: now } as const;
    return advanceBake({ ...bake, steps: updateStep(bake.steps, stepId, changes) }, now);
  }
  if (hasOpeningTask(step)) {
    if (step.startAt > now) return startStepNow(bake, stepId, now);
    return { ...bake, steps: updateStep(bake.steps, stepId, { actualStartAt: now }) };
  }
  if (timing === 'onTime' && isTaskStep(step.kind) && focus.status === 'overdue') {
    return confirmEvent(bake, stepId, now);
  }
  return endPhase(bake, step, now);
}

export function findCompletionQuestion(
  bake: Bake,
  stepId: string,
  now: number,
): CompletionQuestion | null {
  const focus = getBakeFocus(bake, now);
  if (focus?.completableStep?.id !== stepId) return null;
  const step = focus.completableStep;
  if (!isPhase(step) || hasOpeningTask(step)) return null;
  if (isTaskStep(step.kind)) return focus.status === 'overdue' ? { type: 'timing' } : null;
  const remainingMs = getStepEndAt(step) - now;
  if (remainingMs <= EARLY_END_TOLERANCE_MS) return null;
  return { type: 'endEarly', remainingMs, finishAt: getFinishAt(markStepDone(bake, stepId, now)) };
}

/** The bake step cannot be skipped: a bake ends with Mark done or Cancel. */
export function canSkipStep(bake: Bake, step: Step): boolean {
  return isBakeRunning(bake) && isStepOpen(step) && step.kind !== 'bake';
}

/** Takes the step's remaining time out and pulls later steps forward. */
export function skipStep(storedBake: Bake, stepId: string, now: number): Bake {
  const bake = advanceBake(storedBake, now);
  const step = bake.steps.find(({ id }) => id === stepId);
  if (!step || !canSkipStep(bake, step)) return storedBake;
  const skippedStep: Step = { ...step, state: 'skipped' };
  if (!isPhase(step)) return { ...bake, steps: updateStep(bake.steps, stepId, skippedStep) };
  const hasBegun = step.actualStartAt !== null;
  if (step.state === 'current' && (hasBegun || step.startAt <= now)) {
    return advanceToNextPhase(bake, { ...skippedStep, actualEndAt: hasBegun ? now : null }, now);
  }
  return advanceBake({ ...bake, steps: replacePhase(bake.steps, skippedStep, step.startAt) }, now);
}

export function cancelBake(storedBake: Bake, now: number): Bake {
  if (!isBakeRunning(storedBake)) return storedBake;
  return { ...advanceBake(storedBake, now), status: 'cancelled' };
}
