import { buildBake, getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';

import { calculateClockChangeMinutes, findBulkLimit, listOvenClashes } from './planWarnings';

describe('listOvenClashes', () => {
  const runningBakes = [buildBake({ id: 'running' })];

  it('gives the oven time of a bake that overlaps', () => {
    expect(
      listOvenClashes(buildBake({ startAt: getSaturdayAt('14:00') }), runningBakes),
    ).toMatchObject([
      { bake: { id: 'running' }, startAt: getSundayAt('07:30'), endAt: getSundayAt('09:00') },
    ]);
  });

  it('allows a preheat that starts when the other bread comes out', () => {
    expect(listOvenClashes(buildBake({ startAt: getSaturdayAt('14:40') }), runningBakes)).toEqual(
      [],
    );
  });

  it('does not compare a bake with its saved copy', () => {
    expect(listOvenClashes(buildBake({ id: 'running' }), runningBakes)).toEqual([]);
  });
});

it.each([
  ['2027-03-27T13:00', '2027-03-28T09:00', 60],
  ['2027-10-30T13:00', '2027-10-31T09:00', -60],
  ['2027-01-09T13:00', '2027-01-10T09:00', 0],
])('from %s to %s the clocks change by %i minutes', (start, end, expectedMinutes) => {
  expect(calculateClockChangeMinutes({ startAt: Date.parse(start), endAt: Date.parse(end) })).toBe(
    expectedMinutes,
  );
});

it.each([
  [35, 50, 'min'],
  [24, 20, null],
  [10, 20, 'max'],
])('at %i °C with %i%% starter the bulk limit is %s', (roomTempC, starterPct, expectedLimit) => {
  expect(findBulkLimit({ roomTempC, starterPct, strength: 'normal' })).toBe(expectedLimit);
});
