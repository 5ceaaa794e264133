import { calculateSchedule } from '../schedule/schedule';
import { HOUR_MS, MINUTE_MS } from '../time';
import { listUnavailablePeriods, type TimeRange } from './availability';
import { listTasks, type Task } from './conflicts';
import {
  calculatePlanRange,
  getEarliestStartAt,
  type PlanRequest,
  type ScheduleAnchor,
} from './planRequest';
import { PROPOSED_PROOF_MINUTES } from './proofProposal';

export interface Alternative extends TimeRange {
  /** `startAt` or `endAt`, whichever the request is anchored to. */
  anchorAt: number;
  starterPct: number;
  retardHours: number;
  proofMinutes: number;
}

/** Each list is ordered by distance from the baker's own value. */
interface Grid {
  starterPcts: number[];
  retardHours: number[];
  /** Offsets from `anchorAt`. */
  anchorOffsetsMs: number[];
  /** Under the finish anchor, the start moves even at an offset of 0. */
  isStartFixed: boolean;
}

/** Longer than any plan: 14 h of bulk, 48 h of retard and 12 h of other steps. */
const MAX_PLAN_MS = 74 * HOUR_MS;
const MAX_START_OFFSET_MS = 12 * HOUR_MS;
const MAX_FALLBACK_OFFSET_MS = 36 * HOUR_MS;

/** The tasks whose distance from the anchor depends on neither the starter nor the retard. */
const ANCHORED_TASK_KINDS: Record<ScheduleAnchor, Task['kind'][]> = {
  start: ['mix', 'bulk'],
  finish: ['preheat', 'bake', 'finish'],
};

function listSequence(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

/** `ownValue` and `values` without duplicates, nearest to `ownValue` first. */
function sortByDistance(values: number[], ownValue: number): number[] {
  return [...new Set([ownValue, ...values])].sort(
    (left, right) => Math.abs(left - ownValue) - Math.abs(right - ownValue),
  );
}

function listOffsets(maxOffsetMs: number): number[] {
  return sortByDistance(listSequence(-maxOffsetMs, maxOffsetMs, 30 * MINUTE_MS), 0);
}

function createGrid({ input, scheduleAnchor }: PlanRequest): Grid {
  return {
    starterPcts: sortByDistance(listSequence(5, 30, 5), input.starterPct),
    retardHours:
      input.retardHours === 0 ? [0] : sortByDistance(listSequence(8, 36, 0.5), input.retardHours),
    anchorOffsetsMs: scheduleAnchor === 'start' ? listOffsets(MAX_START_OFFSET_MS) : [0],
    isStartFixed: false,
  };
}

/**
 * `tasks` are relative to a start at 0, and `periods` are ordered by `startAt`. A task that has
 * ended by `now` is not a conflict.
 */
function hasConflict(
  tasks: TimeRange[],
  startAt: number,
  periods: TimeRange[],
  now: number,
): boolean {
  for (const task of tasks) {
    if (startAt + task.endAt <= now) continue;
    for (const period of periods) {
      if (period.startAt >= startAt + task.endAt) break;
      if (period.endAt > startAt + task.startAt) return true;
    }
  }
  return false;
}

/** The periods that any plan on `grid` can overlap. */
function listGridPeriods(request: PlanRequest, grid: Grid): TimeRange[] {
  const { scheduleAnchor, anchorAt, unavailableIntervals } = request;
  const marginMs = Math.max(...grid.anchorOffsetsMs) + MINUTE_MS;
  return listUnavailablePeriods(unavailableIntervals, {
    startAt: anchorAt - marginMs - (scheduleAnchor === 'finish' ? MAX_PLAN_MS : 0),
    endAt: anchorAt + marginMs + (scheduleAnchor === 'start' ? MAX_PLAN_MS : 0),
  });
}

/** Drops the offsets at which an anchored task has a conflict: no plan can use them. */
function listUsableOffsets(request: PlanRequest, grid: Grid, periods: TimeRange[]): number[] {
  const { startAt } = calculatePlanRange(request);
  const anchoredTasks = listTasks(calculateSchedule(request.input, 0)).filter(({ kind }) =>
    ANCHORED_TASK_KINDS[request.scheduleAnchor].includes(kind),
  );
  return grid.anchorOffsetsMs.filter(
    (offsetMs) => !hasConflict(anchoredTasks, startAt + offsetMs, periods, request.now),
  );
}

/**
 * True when a plan with `starterPct` and `tasks` can keep the baker's own start although that has
 * passed. The starter is fixed once bulk has started, and the preheat must still lie ahead.
 */
function canKeepPastStart(request: PlanRequest, starterPct: number, tasks: Task[]): boolean {
  const { input, scheduleAnchor, anchorAt, now } = request;
  const hasStarted = (kind: Task['kind']): boolean =>
    tasks.some((task) => task.kind === kind && anchorAt + task.startAt < now);
  if (scheduleAnchor === 'finish' || hasStarted('preheat')) return false;
  return starterPct === input.starterPct || !hasStarted('bulk');
}

/**
 * The conflict-free plan on `grid` with the smallest change in starter, then in the anchor time,
 * then in start time, then in retard.
 */
function findBestPlan(request: PlanRequest, grid: Grid): Alternative | null {
  const { input: ownInput, scheduleAnchor, anchorAt } = request;
  const ownStartAt = calculatePlanRange(request).startAt;
  const earliestStartAt = getEarliestStartAt(request.now);
  const periods = listGridPeriods(request, grid);
  const offsetsMs = listUsableOffsets(request, grid, periods);
  if (offsetsMs.length === 0) return null;

  const getStarterChange = (pct: number): number => Math.abs(pct - ownInput.starterPct);
  // Excludes the part that follows from moving the anchor.
  const getStartChange = (plan: Alternative): number =>
    Math.abs(plan.startAt - ownStartAt - (plan.anchorAt - anchorAt));
  const comparePlans = (left: Alternative, right: Alternative): number =>
    getStarterChange(left.starterPct) - getStarterChange(right.starterPct) ||
    Math.abs(left.anchorAt - anchorAt) - Math.abs(right.anchorAt - anchorAt) ||
    getStartChange(left) - getStartChange(right) ||
    Math.abs(left.retardHours - ownInput.retardHours) -
      Math.abs(right.retardHours - ownInput.retardHours);

  let bestPlan: Alternative | null = null;
  for (const starterPct of grid.starterPcts) {
    if (bestPlan && getStarterChange(starterPct) > getStarterChange(bestPlan.starterPct)) break;
    for (const retardHours of grid.retardHours) {
      const input = { ...ownInput, starterPct, retardHours };
      const range = calculatePlanRange({ input, scheduleAnchor, anchorAt });
      if (grid.isStartFixed && range.startAt !== ownStartAt) continue;
      const tasks = listTasks(calculateSchedule(input, 0));
      for (const offsetMs of offsetsMs) {
        if (bestPlan && Math.abs(offsetMs) > Math.abs(bestPlan.anchorAt - anchorAt)) break;
        const startAt = range.startAt + offsetMs;
        const isStartPossible =
          startAt >= earliestStartAt ||
          (offsetMs === 0 && canKeepPastStart(request, starterPct, tasks));
        if (!isStartPossible || hasConflict(tasks, startAt, periods, request.now)) continue;
        const times = { startAt, endAt: range.endAt + offsetMs, anchorAt: anchorAt + offsetMs };
        const plan = { ...times, starterPct, retardHours, proofMinutes: input.proofMinutes };
        if (!bestPlan || comparePlans(plan, bestPlan) < 0) bestPlan = plan;
      }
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
 * Up to three distinct conflict-free plans: the best overall, the best that keeps the start time and
 * the best that keeps the retard. No plan moves the start into the past.
 */
export function searchAlternatives(request: PlanRequest): Alternative[] {
  const grid = createGrid(request);
  const bestOverall = findBestPlan(request, grid);
  if (!bestOverall) return [];
  const plans = [
    bestOverall,
    findBestPlan(request, { ...grid, anchorOffsetsMs: [0], isStartFixed: true }),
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

/** The best conflict-free plan when the start or the finish may move by up to 36 h. */
export function findNearestPlan(request: PlanRequest): Alternative | null {
  const anchorOffsetsMs = listOffsets(MAX_FALLBACK_OFFSET_MS);
  return findBestPlan(request, { ...createGrid(request), anchorOffsetsMs });
}
