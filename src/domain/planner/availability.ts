import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { UnavailableInterval } from '../settings';

/** Includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

/** One occurrence of an `UnavailableInterval`. */
export interface UnavailablePeriod extends TimeRange {
  kind: UnavailableInterval['kind'];
}

export function areRangesOverlapping(left: TimeRange, right: TimeRange): boolean {
  return left.startAt < right.endAt && right.startAt < left.endAt;
}

export function isEndOnNextDay({ startMinute, endMinute }: UnavailableInterval): boolean {
  return endMinute <= startMinute;
}

/** Uses the local wall clock, so 07:00 stays 07:00 on the day of a clock change. */
export function setMinuteOfDay(day: Date, minuteOfDay: number): number {
  return new Date(day).setHours(0, minuteOfDay, 0, 0);
}

/** The occurrences of `intervals` that overlap `range`, ordered by `startAt`. They may overlap. */
export function listUnavailablePeriods(
  intervals: readonly UnavailableInterval[],
  range: TimeRange,
): UnavailablePeriod[] {
  const periods: UnavailablePeriod[] = [];
  // An interval that starts on the previous day can extend into the range.
  const firstDay = addDays(startOfDay(range.startAt), -1);
  for (let day = firstDay; day.getTime() < range.endAt; day = startOfDay(addDays(day, 1))) {
    for (const interval of intervals) {
      if (!interval.weekdays.includes(day.getDay())) continue;
      const endDay = isEndOnNextDay(interval) ? addDays(day, 1) : day;
      periods.push({
        kind: interval.kind,
        startAt: setMinuteOfDay(day, interval.startMinute),
        endAt: setMinuteOfDay(endDay, interval.endMinute),
      });
    }
  }
  return periods
    .filter((period) => areRangesOverlapping(period, range))
    .sort((left, right) => left.startAt - right.startAt);
}
