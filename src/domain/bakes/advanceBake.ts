import { getStepEndAt } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { isBakeRunning, type Bake, type Step } from './bake';
import { requiresConfirmation } from './stepKinds';
import {
  completeStep,
  findFirstOpenPhase,
  getEffectiveEndAt,
  getEffectiveStartAt,
  isPhase,
  isStepOpen,
} from './steps';

const PHASE_DUE_MINUTES = 15;
const FOLD_DUE_MINUTES = 30;

/** The instant at which an unconfirmed step counts as begun on time. */
function getImplicitStartAt(step: Step): number {
  const dueMinutes = isPhase(step)
    ? Math.min(PHASE_DUE_MINUTES, step.durationMin)
    : FOLD_DUE_MINUTES;
  return step.startAt + dueMinutes * MINUTE_MS;
}

function advancePhase(phase: Step, now: number): Step {
  const isImplicitlyBegun = !requiresConfirmation(phase.kind) && now >= getImplicitStartAt(phase);
  const actualStartAt = phase.actualStartAt ?? (isImplicitlyBegun ? phase.startAt : null);
  const endAt = getStepEndAt(phase);
  // The end of the bake step always waits for the baker.
  const hasEnded = actualStartAt !== null && phase.kind !== 'bake' && now >= endAt;
  return hasEnded ? completeStep(phase, endAt) : { ...phase, state: 'current', actualStartAt };
}

function advanceFold(fold: Step, bulk: Step, now: number): Step {
  if (bulk.state === 'skipped' || fold.startAt >= getEffectiveEndAt(bulk)) {
    return { ...fold, state: 'skipped' };
  }
  if (bulk.state === 'done' || now >= getImplicitStartAt(fold)) {
    return completeStep(fold, fold.startAt);
  }
  return { ...fold, state: now >= fold.startAt ? 'current' : 'pending' };
}

function advancePhases(steps: readonly Step[], now: number): Step[] {
  let hasCurrentPhase = false;
  return steps.map((step) => {
    if (hasCurrentPhase || !isPhase(step) || !isStepOpen(step)) return step;
    const phase = advancePhase(step, now);
    hasCurrentPhase = phase.state === 'current';
    return phase;
  });
}

function advanceFolds(steps: Step[], now: number): Step[] {
  const bulk = steps.find(({ kind }) => kind === 'bulk');
  if (!bulk) return steps;
  return steps.map((step) =>
    !isPhase(step) && isStepOpen(step) ? advanceFold(step, bulk, now) : step,
  );
}

/** Brings `status`, `startAt` and the step states up to `now`. It moves no step. */
export function advanceBake(bake: Bake, now: number): Bake {
  if (!isBakeRunning(bake)) return bake;
  const openPhase = findFirstOpenPhase(bake.steps);
  const isPlanned = bake.status === 'planned' && openPhase !== null && openPhase.startAt > now;
  const steps = advanceFolds(isPlanned ? bake.steps : advancePhases(bake.steps, now), now);
  const firstStep = steps.find((step) => step.state !== 'skipped' || step.actualStartAt !== null);
  const startAt = firstStep ? getEffectiveStartAt(firstStep) : bake.startAt;
  if (isPlanned) return { ...bake, startAt, steps };
  return { ...bake, startAt, steps, status: findFirstOpenPhase(steps) ? 'active' : 'done' };
}

/**
 * Returns the next instant at which the clock alone can change the bake's states or its focus, or
 * null when only the baker can. `bake` need not be advanced.
 */
export function findNextChangeAt(bake: Bake, now: number): number | null {
  if (!isBakeRunning(bake)) return null;
  const instants = bake.steps
    .filter(isStepOpen)
    .flatMap((step) => [step.startAt, getImplicitStartAt(step), getStepEndAt(step)]);
  if (bake.starterFeeding) instants.push(bake.starterFeeding.feedAt);
  const futureInstants = instants.filter((instant) => instant > now);
  return futureInstants.length === 0 ? null : Math.min(...futureInstants);
}
