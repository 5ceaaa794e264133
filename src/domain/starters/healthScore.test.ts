import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../time';
import { calculateHealthScore, getStrengthForScore } from './healthScore';

const NOW = Date.parse('2027-01-09T13:10');

function scoreFeeding(overrides) {
  const feeding = { fedAt: NOW, storage: 'room', riseRatio: 2, hoursToPeak: 6, ...overrides };
  return calculateHealthScore([feeding], NOW);
}

it('returns null without feedings', () => {
  expect(calculateHealthScore([], NOW)).toBeNull();
});

it('rounds the sum of the parts once', () => {
  const health = scoreFeeding({ riseRatio: 1.8, hoursToPeak: 9, fedAt: NOW - 30 * HOUR_MS });

  expect(health).toMatchObject({ score: 78, isEstimate: false });
});

it('rounds an exact half up despite floating-point error', () => {
  expect(scoreFeeding({ riseRatio: 1.13, hoursToPeak: 12, fedAt: 0 }).score).toBe(7);
});

it.each([
  [1, 0],
  [1.5, 25],
  [2, 50],
  [5, 50],
])('gives a rise of %s %s points', (riseRatio, expectedPoints) => {
  expect(scoreFeeding({ riseRatio }).points.rise).toBe(expectedPoints);
});

it.each([
  [1, 0],
  [2, 0],
  [3, 15],
  [4, 30],
  [8, 30],
  [10, 15],
  [12, 0],
  [20, 0],
])('gives a peak after %s h %s points', (hoursToPeak, expectedPoints) => {
  expect(scoreFeeding({ hoursToPeak }).points.timing).toBe(expectedPoints);
});

it.each([
  ['room', -1, 20],
  ['room', 1, 20],
  ['room', 1.5, 10],
  ['room', 2, 0],
  ['room', 30, 0],
  ['fridge', 7, 20],
  ['fridge', 10.5, 10],
  ['fridge', 14, 0],
])('gives %s storage %s days after feeding %s points', (storage, dayCount, expectedPoints) => {
  const health = scoreFeeding({ storage, fedAt: NOW - dayCount * DAY_MS });

  expect(health.points.regularity).toBe(expectedPoints);
});

it.each([null, undefined])('estimates regularity plus 25 when riseRatio is %s', (riseRatio) => {
  expect(scoreFeeding({ riseRatio })).toMatchObject({ score: 45, isEstimate: true });
});

it('estimates 15 timing points without a time to peak', () => {
  expect(scoreFeeding({ hoursToPeak: null })).toMatchObject({ score: 85, isEstimate: true });
});

it('averages the values present in the latest five feedings', () => {
  const feedings = [null, 1.5, null, 2.5, null, 5].map((riseRatio, index) => ({
    fedAt: NOW - index * DAY_MS,
    storage: 'room',
    riseRatio,
  }));

  expect(calculateHealthScore(feedings, NOW).averageRiseRatio).toBe(2);
});

it('takes the storage of the latest feeding', () => {
  const feedings = [
    { fedAt: NOW - 4 * DAY_MS, storage: 'room' },
    { fedAt: NOW - 3 * DAY_MS, storage: 'fridge' },
  ];

  expect(calculateHealthScore(feedings, NOW).points.regularity).toBe(20);
});

it.each([
  [49, 'weak'],
  [50, 'normal'],
  [79, 'normal'],
  [80, 'strong'],
])('maps a score of %s to %s', (score, expectedStrength) => {
  expect(getStrengthForScore(score)).toBe(expectedStrength);
});

describe('for any feedings', () => {
  const PARAMETERS = { seed: 1, numRuns: 300 };
  const feedingsArbitrary = fc.uniqueArray(
    fc.record({
      fedAt: fc.integer({ min: NOW - 20 * DAY_MS, max: NOW + DAY_MS }),
      storage: fc.constantFrom('room', 'fridge'),
      riseRatio: fc.option(fc.double({ min: 1, max: 5, noNaN: true })),
      hoursToPeak: fc.option(fc.double({ min: 0.5, max: 48, noNaN: true })),
    }),
    { minLength: 1, selector: ({ fedAt }) => fedAt },
  );

  it('is an integer from 0 to 100', () => {
    const property = fc.property(feedingsArbitrary, (feedings) => {
      const { score } = calculateHealthScore(feedings, NOW);
      return Number.isInteger(score) && score >= 0 && score <= 100;
    });

    fc.assert(property, PARAMETERS);
  });

  it('does not depend on their order', () => {
    const property = fc.property(feedingsArbitrary, (feedings) => {
      expect(calculateHealthScore([...feedings].reverse(), NOW)).toEqual(
        calculateHealthScore(feedings, NOW),
      );
    });

    fc.assert(property, PARAMETERS);
  });
});
