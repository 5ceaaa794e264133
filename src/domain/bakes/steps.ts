import { FOLD_INTERVAL_MINUTES, getStepEndAt } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import type { Bake, Step, StepKind } from './bake';

// A phase is any step other than a fold. Phases follow each other; folds are instants inside bulk.

export function isPhase(step: Step): boolean {
  return step.kind !== 'fold';
}

export function isStepOpen({ state }: Step): boolean {
  return state === 'pending' || state === 'current';
}

export function findUnskippedStep({ steps }: Bake, kind: StepKind): Step | undefined {
  return steps.find((step) => step.kind === kind && step.state !== 'skipped');
}

export function findFirstOpenPhase(steps: readonly Step[]): Step | null {
  return steps.find((step) => isPhase(step) && isStepOpen(step)) ?? null;
}

/** Differs from `startAt` when a step was delayed after it began. */
export function getEffectiveStartAt(step: Step): number {
  return step.actualStartAt ?? step.startAt;
}

export function getEffectiveEndAt(step: Step): number {
  return step.actualEndAt ?? getStepEndAt(step);
}

export function getEffectiveMinutes(step: Step): number {
  return Math.round((getEffectiveEndAt(step) - getEffectiveStartAt(step)) / MINUTE_MS);
}

export function updateStep(steps: readonly Step[], stepId: string, changes: Partial<Step>): Step[] {
  return steps.map((step) => (step.id === stepId ? { ...step, ...changes } : step));
}

/** Marks `step` done at `endAt`. A step that had not begun counts as begun on time. */
export function completeStep(step: Step, endAt: number): Step {
  const actualStartAt = Math.min(getEffectiveStartAt(step), endAt);
  return { ...step, state: 'done', actualStartAt, actualEndAt: endAt };
}

export function reopenStep(step: Step): Step {
  return { ...step, state: 'pending', actualStartAt: null, actualEndAt: null };
}

/**
 * Lays out the phases from `fromIndex` back to back, starting at `startAt`. Skipped phases take no
 * time. Folds move only when bulk does.
 */
export function rescheduleSteps(
  steps: readonly Step[],
  fromIndex: number,
  startAt: number,
): Step[] {
  let nextPhaseAt = startAt;
  let lastFoldAt: number | null = null;
  return steps.map((step, index) => {
    if (index < fromIndex) return step;
    if (step.kind === 'fold') {
      if (lastFoldAt === null) return step;
      lastFoldAt += FOLD_INTERVAL_MINUTES * MINUTE_MS;
      return { ...step, startAt: lastFoldAt };
    }
    const phase = { ...step, startAt: nextPhaseAt };
    if (phase.kind === 'bulk') lastFoldAt = phase.startAt;
    if (phase.state !== 'skipped') nextPhaseAt = getStepEndAt(phase);
    return phase;
  });
}

/** Replaces the phase that has `phase.id`, and starts the later phases at `nextStartAt`. */
export function replacePhase(steps: readonly Step[], phase: Step, nextStartAt: number): Step[] {
  const index = steps.findIndex(({ id }) => id === phase.id);
  return rescheduleSteps(updateStep(steps, phase.id, phase), index + 1, nextStartAt);
}

/** The 1-based number of the fold that has `foldId`, and the number of folds. */
export function getFoldPosition(
  steps: readonly Step[],
  foldId: string,
): { number: number; total: number } {
  const folds = steps.filter((step) => !isPhase(step));
  return { number: folds.findIndex(({ id }) => id === foldId) + 1, total: folds.length };
}
