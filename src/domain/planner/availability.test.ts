import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { ALL_DAY_INTERVAL, SLEEP_INTERVAL, WORK_INTERVAL } from '@test/fixtures/plans';

import { HOUR_MS } from '../time';
import { listUnavailablePeriods } from './availability';

const SATURDAY = { startAt: getSaturdayAt('00:00'), endAt: getSundayAt('00:00') };

it('ends an interval that crosses midnight on the next day', () => {
  const range = { startAt: getSaturdayAt('12:00'), endAt: getSundayAt('12:00') };
  expect(listUnavailablePeriods([SLEEP_INTERVAL], range)).toEqual([
    { kind: 'sleep', startAt: getSaturdayAt('23:00'), endAt: getSundayAt('07:00') },
  ]);
});

it('includes an interval that started on the previous day', () => {
  const fridayNight = { ...SLEEP_INTERVAL, weekdays: [5] };
  expect(listUnavailablePeriods([fridayNight], SATURDAY)).toMatchObject([
    { endAt: getSaturdayAt('07:00') },
  ]);
});

it('omits an interval on the days that it does not list', () => {
  expect(listUnavailablePeriods([WORK_INTERVAL], SATURDAY)).toEqual([]);
});

it('covers 24 hours when the start and the end are equal', () => {
  expect(listUnavailablePeriods([ALL_DAY_INTERVAL], SATURDAY)).toMatchObject([SATURDAY]);
});

it('orders overlapping periods by their start', () => {
  const evening = { ...WORK_INTERVAL, weekdays: [6], startMinute: 20 * 60, endMinute: 60 };
  const periods = listUnavailablePeriods([SLEEP_INTERVAL, evening], SATURDAY);
  expect(periods.map(({ kind }) => kind)).toEqual(['sleep', 'away', 'sleep']);
});

it.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('keeps wall-clock hours in the night after %s, which lasts %i hours', (date, expectedHours) => {
  const startAt = Date.parse(`${date}T12:00`);
  const [night] = listUnavailablePeriods([SLEEP_INTERVAL], {
    startAt,
    endAt: startAt + 24 * HOUR_MS,
  });
  expect((night.endAt - night.startAt) / HOUR_MS).toBe(expectedHours);
});
