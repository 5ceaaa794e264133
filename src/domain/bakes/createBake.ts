import { calculateBulkMinutes } from '../schedule/bulkDuration';
import { calculateSchedule, getStepEndAt } from '../schedule/schedule';
import { DAY_MS } from '../time';
import { advanceBake } from './advanceBake';
import type { Bake, StarterFeeding, Step } from './bake';
import { getBulkConditions, getFinishAt } from './bakeTimes';
import { completeStep, isStepOpen, rescheduleSteps } from './steps';

export const MAX_BACKDATE_MS = DAY_MS;

export type BakePlan = Pick<
  Bake,
  'id' | 'recipeId' | 'starterId' | 'recipe' | 'roomTempC' | 'strength' | 'startAt'
> &
  Partial<Pick<Bake, 'bulkCalibrationFactor' | 'starterFeeding'>>;

export function isStartAtAllowed(startAt: number, now: number): boolean {
  return startAt >= now - MAX_BACKDATE_MS;
}

function assertStartAtAllowed(startAt: number, now: number): void {
  if (!isStartAtAllowed(startAt, now)) {
    throw new RangeError(`startAt must be at most 24 h before now (${now}), received ${startAt}`);
  }
}

/** Unlike the clock, backdating also completes the steps that wait for the baker. */
function completePastSteps(steps: readonly Step[], now: number): Step[] {
  return steps.map((step) => {
    const endAt = getStepEndAt(step);
    return isStepOpen(step) && endAt <= now ? completeStep(step, endAt) : step;
  });
}

/** Throws a RangeError unless `isStartAtAllowed(plan.startAt, now)`. */
export function createBake(plan: BakePlan, now: number): Bake {
  const { id, recipeId, starterId, recipe, roomTempC, strength, startAt } = plan;
  const { bulkCalibrationFactor = 1, starterFeeding = null } = plan;
  assertStartAtAllowed(startAt, now);
  const conditions = getBulkConditions({ recipe, roomTempC, strength, bulkCalibrationFactor });
  const steps = calculateSchedule({ ...recipe, ...conditions }, startAt).map(
    (step, index): Step => ({
      ...step,
      id: `${id}-${index}`,
      state: 'pending',
      actualStartAt: null,
      actualEndAt: null,
    }),
  );
  return advanceBake(
    {
      id,
      recipeId,
      starterId,
      recipe,
      roomTempC,
      strength,
      bulkCalibrationFactor,
      predictedBulkMin: calculateBulkMinutes({ ...conditions, bulkCalibrationFactor: 1 }),
      startAt,
      targetFinishAt: getFinishAt({ steps, startAt }),
      starterFeeding,
      status: startAt > now ? 'planned' : 'active',
      steps: completePastSteps(steps, now),
    },
    now,
  );
}

/** The plan as a bake in which no step has started, whatever its `startAt`. For a preview. */
export function previewBake(plan: BakePlan): Bake {
  return createBake(plan, plan.startAt - 1);
}

/** The feeding follows the start time while the bake is planned and the starter is not yet fed. */
export function shiftStarterFeeding(bake: Bake, offsetMs: number): StarterFeeding | null {
  const feeding = bake.starterFeeding;
  if (!feeding || feeding.isDone || bake.status !== 'planned') return feeding;
  return { ...feeding, feedAt: feeding.feedAt + offsetMs };
}

/** Moves a planned bake. Throws a RangeError unless `isStartAtAllowed(startAt, now)`. */
export function changeStartTime(storedBake: Bake, startAt: number, now: number): Bake {
  assertStartAtAllowed(startAt, now);
  const bake = advanceBake(storedBake, now);
  if (bake.status !== 'planned') return storedBake;
  const steps = rescheduleSteps(bake.steps, 0, startAt);
  return advanceBake(
    {
      ...bake,
      status: startAt > now ? 'planned' : 'active',
      steps: completePastSteps(steps, now),
      targetFinishAt: getFinishAt({ steps, startAt }),
      starterFeeding: shiftStarterFeeding(bake, startAt - bake.startAt),
    },
    now,
  );
}
