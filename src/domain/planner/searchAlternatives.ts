import { calculateSchedule, calculateTotalMinutes } from '../schedule/schedule';
import { HOUR_MS, MINUTE_MS } from '../time';
import { listUnavailablePeriods, type TimeRange } from './availability';
import { listTasks } from './conflicts';
import { calculatePlanRange, getEarliestStartAt, type PlanRequest } from './planRequest';
import { PROPOSED_PROOF_MINUTES } from './proofProposal';

export interface Alternative extends TimeRange {
  starterPct: number;
  retardHours: number;
  proofMinutes: number;
}

interface Grid {
  starterPcts: number[];
  retardHours: number[];
  /** Offsets from `anchorAt`. */
  anchorOffsetsMs: number[];
  /** Under the finish anchor the start follows the other values, and this limits it. */
  maxStartChangeMs: number;
}

/** Longer than any plan: 14 h of bulk, 48 h of retard and 12 h of other steps. */
const MAX_PLAN_MS = 74 * HOUR_MS;
const MAX_START_OFFSET_MS = 12 * HOUR_MS;

function listSequence(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

/** `ownValue` and `values` without duplicates, nearest to `ownValue` first. */
function sortByDistance(values: number[], ownValue: number): number[] {
  return [...new Set([ownValue, ...values])].sort(
    (left, right) => Math.abs(left - ownValue) - Math.abs(right - ownValue),
  );
}

function createGrid({ input, scheduleAnchor }: PlanRequest): Grid {
  const startOffsetsMs = listSequence(-MAX_START_OFFSET_MS, MAX_START_OFFSET_MS, 30 * MINUTE_MS);
  return {
    starterPcts: sortByDistance(listSequence(5, 30, 5), input.starterPct),
    retardHours:
      input.retardHours === 0 ? [0] : sortByDistance(listSequence(8, 36, 0.5), input.retardHours),
    anchorOffsetsMs: scheduleAnchor === 'start' ? sortByDistance(startOffsetsMs, 0) : [0],
    maxStartChangeMs: Infinity,
  };
}

/** `tasks` are relative to a start at 0, and `periods` are ordered by `startAt`. */
function hasConflict(tasks: TimeRange[], startAt: number, periods: TimeRange[]): boolean {
  for (const task of tasks) {
    for (const period of periods) {
      if (period.startAt >= startAt + task.endAt) break;
      if (period.endAt > startAt + task.startAt) return true;
    }
  }
  return false;
}

/**
 * The conflict-free plan on `grid` with the smallest change in starter, then in start time, then in
 * retard.
 */
function findBestPlan(request: PlanRequest, grid: Grid): Alternative | null {
  const { input: ownInput, scheduleAnchor, anchorAt } = request;
  const ownStartAt = calculatePlanRange(request).startAt;
  const earliestStartAt = getEarliestStartAt(request.now);
  const periods = listUnavailablePeriods(request.unavailableIntervals, {
    startAt: anchorAt - (scheduleAnchor === 'start' ? MAX_START_OFFSET_MS : MAX_PLAN_MS),
    endAt: anchorAt + (scheduleAnchor === 'start' ? MAX_START_OFFSET_MS + MAX_PLAN_MS : MINUTE_MS),
  });
  const getStarterChange = (pct: number): number => Math.abs(pct - ownInput.starterPct);
  const getStartChange = (startAt: number): number => Math.abs(startAt - ownStartAt);
  const getRetardChange = (hours: number): number => Math.abs(hours - ownInput.retardHours);
  const comparePlans = (left: Alternative, right: Alternative): number =>
    getStarterChange(left.starterPct) - getStarterChange(right.starterPct) ||
    getStartChange(left.startAt) - getStartChange(right.startAt) ||
    getRetardChange(left.retardHours) - getRetardChange(right.retardHours);

  let bestPlan: Alternative | null = null;
  for (const starterPct of grid.starterPcts) {
    // The starter ranks first and is sorted by distance, so no later value can win.
    if (bestPlan && getStarterChange(starterPct) > getStarterChange(bestPlan.starterPct)) break;
    for (const retardHours of grid.retardHours) {
      const input = { ...ownInput, starterPct, retardHours };
      const tasks = listTasks(calculateSchedule(input, 0));
      const baseStartAt = calculatePlanRange({ input, scheduleAnchor, anchorAt }).startAt;
      const maxStartChangeMs = bestPlan ? getStartChange(bestPlan.startAt) : grid.maxStartChangeMs;
      // The offsets are sorted by distance, so the first one that fits is the best.
      const offsetMs = grid.anchorOffsetsMs.find((candidateMs) => {
        const startAt = baseStartAt + candidateMs;
        const isAllowed = startAt >= earliestStartAt && getStartChange(startAt) <= maxStartChangeMs;
        return isAllowed && !hasConflict(tasks, startAt, periods);
      });
      if (offsetMs === undefined) continue;
      const startAt = baseStartAt + offsetMs;
      const endAt = startAt + calculateTotalMinutes(input) * MINUTE_MS;
      const plan = { startAt, endAt, starterPct, retardHours, proofMinutes: input.proofMinutes };
      if (!bestPlan || comparePlans(plan, bestPlan) < 0) bestPlan = plan;
    }
  }
  return bestPlan;
}

function isSamePlan(left: Alternative, right: Alternative): boolean {
  return (
    left.startAt === right.startAt &&
    left.starterPct === right.starterPct &&
    left.retardHours === right.retardHours
  );
}

/**
 * Up to three distinct conflict-free plans that do not start in the past: the best overall, the best
 * that keeps the start time and the best that keeps the retard.
 */
export function searchAlternatives(request: PlanRequest): Alternative[] {
  const grid = createGrid(request);
  const bestOverall = findBestPlan(request, grid);
  if (!bestOverall) return [];
  const plans = [
    bestOverall,
    findBestPlan(request, { ...grid, anchorOffsetsMs: [0], maxStartChangeMs: 0 }),
    findBestPlan(request, { ...grid, retardHours: [request.input.retardHours] }),
  ].filter((plan) => plan !== null);
  return plans.filter(
    (plan, index) => plans.findIndex((other) => isSamePlan(plan, other)) === index,
  );
}

/**
 * The best conflict-free plan for a finish time that the baker's own values cannot reach. When the
 * grid has none, a room proof replaces the retard.
 */
export function findFasterPlan(request: PlanRequest): Alternative | null {
  const proofMinutes = Math.max(request.input.proofMinutes, PROPOSED_PROOF_MINUTES);
  const sameDayRequest = { ...request, input: { ...request.input, retardHours: 0, proofMinutes } };
  return (
    findBestPlan(request, createGrid(request)) ??
    findBestPlan(sameDayRequest, createGrid(sameDayRequest))
  );
}
