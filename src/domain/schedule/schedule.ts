import type { Step, StepKind } from '../bakes/bake';
import { calculateSum } from '../math';
import type { RecipeContent } from '../recipes/recipe';
import { MINUTE_MS } from '../time';
import { calculateBulkMinutes, type BulkConditions } from './bulkDuration';

const MIX_MINUTES = 15;
const SHAPE_MINUTES = 20;
export const PREHEAT_MINUTES = 45;
export const FOLD_INTERVAL_MINUTES = 30;

export type ScheduleInput = BulkConditions &
  Pick<
    RecipeContent,
    'autolyseMinutes' | 'foldSets' | 'proofMinutes' | 'retardHours' | 'bakeMinutes'
  >;

export type ScheduledStep = Pick<Step, 'kind' | 'startAt' | 'durationMin'>;

function listStepDurations(input: ScheduleInput): { kind: StepKind; durationMin: number }[] {
  return [
    { kind: 'mix', durationMin: MIX_MINUTES },
    { kind: 'autolyse', durationMin: input.autolyseMinutes },
    { kind: 'bulk', durationMin: calculateBulkMinutes(input) },
    { kind: 'shape', durationMin: SHAPE_MINUTES },
    { kind: 'proof', durationMin: input.proofMinutes },
    { kind: 'retard', durationMin: Math.round(input.retardHours * 60) },
    { kind: 'preheat', durationMin: PREHEAT_MINUTES },
    { kind: 'bake', durationMin: input.bakeMinutes },
  ];
}

/** Folds are instants inside bulk. One at or after the end of bulk is dropped. */
function scheduleFolds(bulk: ScheduledStep, foldSets: number): ScheduledStep[] {
  const folds: ScheduledStep[] = [];
  for (let foldNumber = 1; foldNumber <= foldSets; foldNumber += 1) {
    const offsetMin = foldNumber * FOLD_INTERVAL_MINUTES;
    if (offsetMin < bulk.durationMin) {
      folds.push({ kind: 'fold', startAt: bulk.startAt + offsetMin * MINUTE_MS, durationMin: 0 });
    }
  }
  return folds;
}

export function getStepEndAt(step: ScheduledStep): number {
  return step.startAt + step.durationMin * MINUTE_MS;
}

/** Returns the steps ordered by `startAt`, without steps of zero length other than folds. */
export function calculateSchedule(input: ScheduleInput, startAt: number): ScheduledStep[] {
  const steps: ScheduledStep[] = [];
  let nextStartAt = startAt;
  for (const { kind, durationMin } of listStepDurations(input)) {
    if (durationMin === 0) continue;
    const step = { kind, startAt: nextStartAt, durationMin };
    steps.push(step);
    if (kind === 'bulk') steps.push(...scheduleFolds(step, input.foldSets));
    nextStartAt = getStepEndAt(step);
  }
  return steps;
}

/** Minutes from the start of the mix until the bread leaves the oven. */
export function calculateTotalMinutes(input: ScheduleInput): number {
  return calculateSum(listStepDurations(input).map(({ durationMin }) => durationMin));
}
