import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { roundTo, type NumberRange } from '../math';
import type { Feeding } from './feeding';
import { calculateFeedingHydrationPct } from './feedingRules';
import { IDEAL_HOURS_TO_PEAK } from './healthScore';

export const CHART_DAY_COUNTS = { standard: 30, extended: 90 } as const;

/** The margin inside each panel, so that a point on the edge of a scale is not clipped. */
export const CHART_INSET = 8;

const MAX_TICK_INTERVAL_COUNT = 3;

// An axis covers at least `range`, and its ticks are multiples of `step` from the lowest tick.
const AXES = {
  rise: { range: { min: 1, max: 2 }, step: 0.5 },
  hoursToPeak: { range: IDEAL_HOURS_TO_PEAK, step: 2 },
  hydration: { range: { min: 50, max: 100 }, step: 25 },
};

export interface ChartOptions {
  now: number;
  dayCount: number;
  /** The size of one panel. All coordinates are relative to a panel's top left corner. */
  width: number;
  height: number;
}

interface ChartPoint {
  feeding: Feeding;
  x: number;
  y: number;
}

export interface ChartSeries {
  /** Oldest first. */
  points: ChartPoint[];
  ticks: { value: number; y: number }[];
  /** SVG path data. Both are empty with fewer than two points. */
  linePath: string;
  areaPath: string;
}

export interface ActivityChart {
  rise: ChartSeries;
  hoursToPeak: ChartSeries;
  hydration: ChartSeries;
  /** The times to peak that earn all timing points, on the `hoursToPeak` panel. */
  idealBand: { y: number; height: number };
  /** The first, middle and last day, for labels at the left, centre and right. */
  dateTicks: [number, number, number];
  /** The feedings in range that have a rise or a time to peak, oldest first. */
  measurements: Omit<ChartPoint, 'y'>[];
}

type Scale = (value: number) => number;

function createScale({ min, max }: NumberRange, start: number, end: number): Scale {
  return (value) => roundTo(start + ((value - min) / (max - min)) * (end - start), 2);
}

/** Local midnight on the first of the `dayCount` days that end with the day of `now`. */
export function getChartStartAt(now: number, dayCount: number): number {
  return addDays(startOfDay(now), 1 - dayCount).getTime();
}

function calculateTickValues(values: number[], axis: keyof typeof AXES): number[] {
  const { range, step: baseStep } = AXES[axis];
  const min = Math.floor(Math.min(range.min, ...values) / baseStep) * baseStep;
  const span = Math.max(range.max, ...values) - min;
  const step = baseStep * Math.ceil(span / baseStep / MAX_TICK_INTERVAL_COUNT);
  return Array.from({ length: Math.ceil(span / step) + 1 }, (_, index) => min + index * step);
}

function buildPaths(
  points: ChartPoint[],
  baselineY: number,
): Pick<ChartSeries, 'linePath' | 'areaPath'> {
  const [firstPoint, secondPoint] = points;
  if (!firstPoint || !secondPoint) return { linePath: '', areaPath: '' };
  const linePath = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
  return { linePath, areaPath: `${linePath}V${baselineY}H${firstPoint.x}Z` };
}

/** Lays out `feedings`, in any order, for the screen and the PDF. Those out of range are ignored. */
export function buildActivityChart(
  feedings: readonly Feeding[],
  { now, dayCount, width, height }: ChartOptions,
): ActivityChart {
  const today = startOfDay(now);
  const timeRange = { min: getChartStartAt(now, dayCount), max: addDays(today, 1).getTime() };
  const scaleX = createScale(timeRange, CHART_INSET, width - CHART_INSET);
  const baselineY = height - CHART_INSET;
  const columns = feedings
    .filter(({ fedAt }) => fedAt >= timeRange.min && fedAt < timeRange.max)
    .sort((first, second) => first.fedAt - second.fedAt)
    .map((feeding) => ({ feeding, x: scaleX(feeding.fedAt) }));

  function buildSeries(
    axis: keyof typeof AXES,
    getValue: (feeding: Feeding) => number | null,
  ): { series: ChartSeries; scaleY: Scale } {
    const samples = columns.flatMap((column) => {
      const value = getValue(column.feeding);
      return value === null ? [] : [{ column, value }];
    });
    const values = samples.map(({ value }) => value);
    const tickValues = calculateTickValues(values, axis);
    const valueRange = { min: Math.min(...tickValues), max: Math.max(...tickValues) };
    const scaleY = createScale(valueRange, baselineY, CHART_INSET);
    const points = samples.map(({ column, value }) => ({ ...column, y: scaleY(value) }));
    const ticks = tickValues.map((value) => ({ value, y: scaleY(value) }));
    return { series: { points, ticks, ...buildPaths(points, baselineY) }, scaleY };
  }

  const peakPanel = buildSeries('hoursToPeak', ({ hoursToPeak }) => hoursToPeak);
  const bandY = peakPanel.scaleY(IDEAL_HOURS_TO_PEAK.max);
  return {
    rise: buildSeries('rise', ({ riseRatio }) => riseRatio).series,
    hoursToPeak: peakPanel.series,
    hydration: buildSeries('hydration', calculateFeedingHydrationPct).series,
    idealBand: { y: bandY, height: peakPanel.scaleY(IDEAL_HOURS_TO_PEAK.min) - bandY },
    dateTicks: [timeRange.min, getChartStartAt(now, dayCount / 2), today.getTime()],
    measurements: columns.filter(
      ({ feeding }) => feeding.riseRatio !== null || feeding.hoursToPeak !== null,
    ),
  };
}

/** The measured feeding whose x is closest to `x`. */
export function findNearestFeeding({ measurements }: ActivityChart, x: number): Feeding | null {
  const [nearest] = [...measurements].sort(
    (first, second) => Math.abs(first.x - x) - Math.abs(second.x - x),
  );
  return nearest?.feeding ?? null;
}
