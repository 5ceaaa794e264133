import { buildBakeLog } from '@test/fixtures/bakeLogs';
import fc from 'fast-check';

import { calculateCrumbTrend, groupIntoRows, listMonthStarts } from './months';

function buildEntries(...localTimes: string[]) {
  return localTimes.map((time) => buildBakeLog({ id: time, bakedAt: Date.parse(time) }));
}

function buildMonths(...averages: (number | null)[]) {
  return averages.map((averageCrumb, index) => ({
    monthStartAt: index,
    bakeCount: 1,
    averageCrumb,
  }));
}

it('lists months back from the 31st without skipping February', () => {
  expect(listMonthStarts(Date.parse('2027-03-31T12:00'), 3)).toEqual(
    ['2027-01-01T00:00', '2027-02-01T00:00', '2027-03-01T00:00'].map(Date.parse),
  );
});

it('groups by the local month, not the UTC month', () => {
  const rows = groupIntoRows(buildEntries('2027-01-01T00:30', '2026-12-31T23:30'));

  expect(rows.map(({ type }) => type)).toEqual(['month', 'entries', 'month', 'entries']);
});

it('puts two entries in a row', () => {
  const rows = groupIntoRows(
    buildEntries('2027-01-09T09:00', '2027-01-06T09:00', '2027-01-03T09:00'),
  );

  expect(rows.slice(1).map(({ bakeLogs }) => bakeLogs.length)).toEqual([2, 1]);
});

it('keeps every entry, in order', () => {
  const timestamps = fc.array(fc.integer({ min: 1.79e12, max: 1.8e12 }));
  const property = fc.property(timestamps, (values) => {
    const entries = values
      .sort((left, right) => right - left)
      .map((bakedAt) => buildBakeLog({ bakedAt }));

    expect(groupIntoRows(entries).flatMap((row) => row.bakeLogs ?? [])).toEqual(entries);
  });
  fc.assert(property, { seed: 1 });
});

it('compares the last two rated months', () => {
  expect(calculateCrumbTrend(buildMonths(2, 10 / 3, null, 4.5, null))).toEqual({
    monthStartAt: 3,
    average: 4.5,
    previousAverage: 3.3,
  });
});

it('has no trend without a rating', () => {
  expect(calculateCrumbTrend(buildMonths(null, null))).toBeNull();
});
