import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { ALL_DAY_INTERVAL, SLEEP_INTERVAL, WORK_INTERVAL } from '@test/fixtures/plans';

import { HOUR_MS } from '../time';
import { planFeeding } from './feedingPlan';

function planBaselineFeeding({ starter, ...overrides } = {}) {
  return planFeeding({
    starter: { hydrationPct: 100, hoursToPeak: 5, flourRatio: 1, ...starter },
    starterG: 100,
    bulkStartAt: getSundayAt('14:00'),
    unavailableIntervals: [SLEEP_INTERVAL],
    now: getSaturdayAt('13:10'),
    ...overrides,
  });
}

it('feeds one time to peak before bulk starts', () => {
  expect(planBaselineFeeding().feeding.feedAt).toBe(getSundayAt('09:00'));
});

it('yields the starter for the dough and 20 g to keep', () => {
  expect(planBaselineFeeding().feeding).toMatchObject({ seedG: 40, flourG: 40, waterG: 40 });
});

it('uses the usual ratio and the hydration of the starter', () => {
  const { feeding } = planBaselineFeeding({ starter: { flourRatio: 2, hydrationPct: 50 } });
  expect(feeding).toMatchObject({ seedG: 30, flourG: 60, waterG: 30 });
});

it('feeds 1:5:5 at bedtime when that leaves twice the time to peak', () => {
  expect(planBaselineFeeding({ bulkStartAt: getSundayAt('09:00') })).toMatchObject({
    feeding: { feedAt: getSaturdayAt('23:00'), seedG: 11, flourG: 55, waterG: 55 },
    movedBefore: 'sleep',
  });
});

it('moves the feeding before an evening out that overlaps sleep', () => {
  const eveningOut = { ...WORK_INTERVAL, weekdays: [6], startMinute: 20 * 60, endMinute: 0 };
  const unavailableIntervals = [SLEEP_INTERVAL, eveningOut];
  expect(
    planBaselineFeeding({ bulkStartAt: getSundayAt('09:00'), unavailableIntervals }),
  ).toMatchObject({
    feeding: { feedAt: getSaturdayAt('20:00') },
    movedBefore: 'away',
  });
});

it('feeds now when bedtime has passed', () => {
  const { feeding } = planBaselineFeeding({
    bulkStartAt: getSundayAt('09:00'),
    now: getSaturdayAt('23:30'),
  });
  expect(feeding.feedAt).toBe(getSaturdayAt('23:30'));
});

it('limits the ratio to 1:20:20 when the intervals cover the whole day', () => {
  const { feeding } = planBaselineFeeding({
    unavailableIntervals: [ALL_DAY_INTERVAL],
    starter: { hoursToPeak: 3 },
  });
  expect(feeding).toMatchObject({ seedG: 3, flourG: 60, waterG: 60 });
});

it('gives the required delay when the starter cannot peak in time', () => {
  expect(planBaselineFeeding({ bulkStartAt: getSaturdayAt('14:10') })).toEqual({
    status: 'tooLate',
    requiredDelayMs: 4 * HOUR_MS,
  });
});
