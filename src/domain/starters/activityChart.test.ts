import { buildFeeding } from '@test/fixtures/starters';
import fc from 'fast-check';

import { buildActivityChart, findNearestFeeding } from './activityChart';

// The plot area is 300 × 100 inside an inset of 8, so one day is 10 units wide.
const OPTIONS = { now: Date.parse('2027-01-09T13:10'), dayCount: 30, width: 316, height: 116 };

function buildFeedingAt(time: string, overrides = {}) {
  return buildFeeding({ id: time, fedAt: Date.parse(time), ...overrides });
}

it('draws the rise in time order', () => {
  const feedings = [
    buildFeedingAt('2027-01-09T00:00', { riseRatio: 2 }),
    buildFeedingAt('2026-12-11T00:00', { riseRatio: 1.5 }),
  ];

  expect(buildActivityChart(feedings, OPTIONS).rise).toMatchObject({
    linePath: 'M8,58L298,8',
    areaPath: 'M8,58L298,8V108H8Z',
  });
});

it('draws a point and no line for a single measurement', () => {
  const { rise } = buildActivityChart([buildFeedingAt('2027-01-09T00:00')], OPTIONS);

  expect(rise).toMatchObject({ points: [{ x: 298, y: 8 }], linePath: '', areaPath: '' });
});

it('ignores feedings outside the range', () => {
  const feedings = [buildFeedingAt('2026-12-10T23:59'), buildFeedingAt('2027-01-10T00:00')];

  expect(buildActivityChart(feedings, OPTIONS).measurements).toEqual([]);
});

it('labels the first, middle and last day across a clock change', () => {
  const { dateTicks } = buildActivityChart([], { ...OPTIONS, now: Date.parse('2027-04-05T00:30') });

  expect(dateTicks).toEqual(
    ['2027-03-07T00:00', '2027-03-22T00:00', '2027-04-05T00:00'].map(Date.parse),
  );
});

it('extends an axis to its largest value', () => {
  const chart = buildActivityChart(
    [buildFeedingAt('2027-01-09T00:00', { riseRatio: 3.2 })],
    OPTIONS,
  );

  expect(chart.rise.ticks.map(({ value }) => value)).toEqual([1, 2, 3, 4]);
});

it('positions the ideal band from 4 to 8 hours', () => {
  const feedings = [buildFeedingAt('2027-01-09T00:00', { hoursToPeak: 12 })];

  expect(buildActivityChart(feedings, OPTIONS).idealBand).toEqual({ y: 58, height: 50 });
});

it('finds the nearest feeding that has a measurement', () => {
  const feedings = [
    buildFeedingAt('2026-12-11T00:00'),
    buildFeedingAt('2027-01-01T00:00'),
    buildFeedingAt('2027-01-09T00:00', { riseRatio: null, hoursToPeak: null }),
  ];

  expect(findNearestFeeding(buildActivityChart(feedings, OPTIONS), 298).id).toBe(
    '2027-01-01T00:00',
  );
});

it('keeps every point inside its panel, with at most four ticks', () => {
  const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
  const overridesArbitrary = fc.record({
    riseRatio: createDouble(1, 5),
    hoursToPeak: createDouble(0.5, 48),
    flourG: createDouble(1, 5000),
    waterG: createDouble(1, 5000),
  });
  const property = fc.property(fc.array(overridesArbitrary), (overridesList) => {
    const chart = buildActivityChart(overridesList.map(buildFeeding), OPTIONS);
    return [chart.rise, chart.hoursToPeak, chart.hydration].every(
      ({ points, ticks }) => ticks.length <= 4 && points.every(({ y }) => y >= 8 && y <= 108),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
