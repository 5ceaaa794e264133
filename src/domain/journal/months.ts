import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { roundTo } from '../math';
import type { BakeLog } from './bakeLog';

export interface MonthSummary {
  /** Local midnight on the first of the month. */
  monthStartAt: number;
  bakeCount: number;
  /** Null when no entry of the month has a crumb rating. */
  averageCrumb: number | null;
}

export interface CrumbTrend {
  monthStartAt: number;
  /** Rounded to one decimal, like `previousAverage`, so that the two compare as displayed. */
  average: number;
  previousAverage: number | null;
}

export type JournalRow =
  | { type: 'month'; key: string; monthStartAt: number }
  | { type: 'entries'; key: string; bakeLogs: BakeLog[] };

export const ENTRIES_PER_ROW = 2;

/** The starts of the `monthCount` local months that end with the month of `timestamp`. */
export function listMonthStarts(timestamp: number, monthCount: number): number[] {
  return Array.from({ length: monthCount }, (_, index) =>
    startOfMonth(addMonths(timestamp, index + 1 - monthCount)).getTime(),
  );
}

/** The last rated month against the rated month before it. `months` is oldest first. */
export function calculateCrumbTrend(months: readonly MonthSummary[]): CrumbTrend | null {
  const [latest, previous] = months
    .flatMap(({ monthStartAt, averageCrumb }) =>
      averageCrumb === null ? [] : [{ monthStartAt, average: roundTo(averageCrumb, 1) }],
    )
    .reverse();
  return latest ? { ...latest, previousAverage: previous?.average ?? null } : null;
}

/** Splits entries sorted by `bakedAt` into grid rows, with a heading row before each month. */
export function groupIntoRows(bakeLogs: readonly BakeLog[]): JournalRow[] {
  const rows: JournalRow[] = [];
  let currentMonthStartAt: number | null = null;
  for (const bakeLog of bakeLogs) {
    const monthStartAt = startOfMonth(bakeLog.bakedAt).getTime();
    if (monthStartAt !== currentMonthStartAt) {
      rows.push({ type: 'month', key: `month:${monthStartAt}`, monthStartAt });
      currentMonthStartAt = monthStartAt;
    }
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'entries' && lastRow.bakeLogs.length < ENTRIES_PER_ROW) {
      lastRow.bakeLogs.push(bakeLog);
    } else {
      rows.push({ type: 'entries', key: `entries:${bakeLog.id}`, bakeLogs: [bakeLog] });
    }
  }
  return rows;
}
