import type { Bake } from '../bakes/bake';
import { previewBake, type BakePlan } from '../bakes/createBake';
import { calculateMean } from '../math';
import { calculateIngredientWeights } from '../recipes/ingredients';
import { calculateSchedule } from '../schedule/schedule';
import type { UnavailableInterval } from '../settings';
import type { Feeding } from '../starters/feeding';
import type { Starter } from '../starters/starter';
import {
  DEFAULT_HOURS_TO_PEAK,
  getStarterStatus,
  type StarterStatus,
} from '../starters/starterStatus';
import { MINUTE_MS } from '../time';
import { listUnavailablePeriods, type TimeRange, type UnavailablePeriod } from './availability';
import { listConflicts, type Conflict } from './conflicts';
import { planFeeding, type FeedingPlan } from './feedingPlan';
import { calculatePlanRange, getEarliestStartAt, type PlanRequest } from './planRequest';
import { buildPlannedRecipe, type PlanValues } from './planValues';

export interface StarterOption {
  starter: Starter;
  recentFeedings: Feeding[];
  /** A read-only starter cannot log a feeding. */
  isWritable: boolean;
}

/** What a plan depends on besides the form. */
export interface PlanContext {
  bakeId: string;
  starterOptions: readonly StarterOption[];
  bulkCalibrationFactor: number;
  unavailableIntervals: readonly UnavailableInterval[];
  now: number;
}

export interface Plan {
  request: PlanRequest;
  range: TimeRange;
  /** Start passes this to `createBake`. */
  bakePlan: BakePlan;
  preview: Bake;
  periods: UnavailablePeriod[];
  conflicts: Conflict[];
  starterOption: StarterOption | null;
  starterStatus: StarterStatus | null;
  /** Null unless a starter is chosen and a feeding is requested. */
  feedingPlan: FeedingPlan | null;
}

/** The flour per gram of seed in the feedings that the average time to peak comes from. */
function calculateUsualFlourRatio(recentFeedings: readonly Feeding[]): number {
  const ratios = recentFeedings.map(({ hoursToPeak, flourG, seedG }) =>
    hoursToPeak === null ? null : flourG / seedG,
  );
  return calculateMean(ratios) ?? 1;
}

export function resolvePlan(values: PlanValues, context: PlanContext): Plan {
  const { bulkCalibrationFactor, unavailableIntervals, now } = context;
  const { recipeId, roomTempC, scheduleAnchor } = values;
  const option = context.starterOptions.find(({ starter }) => starter.id === values.starterId);
  const starterStatus = getStarterStatus(option?.recentFeedings ?? [], now);
  const strength = values.strengthOverride ?? starterStatus?.suggestedStrength ?? 'normal';
  const recipe = buildPlannedRecipe(values);

  const { starterPct, autolyseMinutes, foldSets, proofMinutes, retardHours, bakeMinutes } = recipe;
  const conditions = { roomTempC, strength, bulkCalibrationFactor };
  const input = {
    ...conditions,
    starterPct,
    autolyseMinutes,
    foldSets,
    proofMinutes,
    retardHours,
    bakeMinutes,
  };
  const anchorAt = values.anchorAt ?? getEarliestStartAt(now);
  const request = { input, scheduleAnchor, anchorAt, unavailableIntervals, now };
  const range = calculatePlanRange(request);
  const steps = calculateSchedule(input, range.startAt);
  // One minute more includes the task that takes the bread out.
  const periods = listUnavailablePeriods(unavailableIntervals, {
    ...range,
    endAt: range.endAt + MINUTE_MS,
  });

  const bulk = steps.find(({ kind }) => kind === 'bulk');
  const feedingPlan =
    option?.isWritable && bulk && values.isFeedingRequested
      ? planFeeding({
          starter: {
            hydrationPct: option.starter.hydrationPct,
            hoursToPeak: starterStatus?.hoursToPeak ?? DEFAULT_HOURS_TO_PEAK,
            flourRatio: calculateUsualFlourRatio(option.recentFeedings),
          },
          starterG: calculateIngredientWeights(recipe).starterG,
          bulkStartAt: bulk.startAt,
          unavailableIntervals,
          now,
        })
      : null;

  const bakePlan = {
    ...conditions,
    id: context.bakeId,
    recipeId,
    starterId: option?.starter.id ?? null,
    recipe,
    startAt: range.startAt,
    starterFeeding: feedingPlan?.status === 'planned' ? feedingPlan.feeding : null,
  };
  return {
    request,
    range,
    bakePlan,
    preview: previewBake(bakePlan),
    periods,
    // Only a backdated start has tasks that are already over.
    conflicts: listConflicts(steps, periods, scheduleAnchor === 'start' ? now : range.startAt),
    starterOption: option ?? null,
    starterStatus,
    feedingPlan,
  };
}
