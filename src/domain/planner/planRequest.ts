import { startOfMinute } from 'date-fns/startOfMinute';

import { calculateTotalMinutes, type ScheduleInput } from '../schedule/schedule';
import type { UnavailableInterval } from '../settings';
import { MINUTE_MS } from '../time';
import type { TimeRange } from './availability';

export type ScheduleAnchor = 'start' | 'finish';

/** A start or a feeding that is late by at most this much still counts as on time. */
export const LATE_TOLERANCE_MS = 10 * MINUTE_MS;

export interface PlanRequest {
  input: ScheduleInput;
  scheduleAnchor: ScheduleAnchor;
  /** The start of the mix, or the instant at which the bread leaves the oven. */
  anchorAt: number;
  unavailableIntervals: readonly UnavailableInterval[];
  now: number;
}

/** Plans have a resolution of one minute, so the current minute is not in the past. */
export function getEarliestStartAt(now: number): number {
  return startOfMinute(now).getTime();
}

/** From the start of the mix until the bread leaves the oven. */
export function calculatePlanRange({
  input,
  scheduleAnchor,
  anchorAt,
}: Pick<PlanRequest, 'input' | 'scheduleAnchor' | 'anchorAt'>): TimeRange {
  const totalMs = calculateTotalMinutes(input) * MINUTE_MS;
  const startAt = scheduleAnchor === 'start' ? anchorAt : anchorAt - totalMs;
  return { startAt, endAt: startAt + totalMs };
}

export function calculateEarliestFinishAt({ input, now }: PlanRequest): number {
  const anchorAt = getEarliestStartAt(now);
  return calculatePlanRange({ input, scheduleAnchor: 'start', anchorAt }).endAt;
}

/** True when the finish time needs a start that has passed. */
export function isFinishUnreachable(request: PlanRequest): boolean {
  return (
    request.scheduleAnchor === 'finish' &&
    calculateEarliestFinishAt(request) - request.anchorAt > LATE_TOLERANCE_MS
  );
}
