import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildPlanRequest } from '@test/fixtures/plans';

import { calculateEarliestFinishAt, calculatePlanRange, isFinishUnreachable } from './planRequest';

const buildFinishRequest = (anchorAt) => buildPlanRequest({ scheduleAnchor: 'finish', anchorAt });

it('works backward from the finish time', () => {
  expect(calculatePlanRange(buildFinishRequest(getSundayAt('09:00'))).startAt).toBe(
    getSaturdayAt('13:10'),
  );
});

it('works backward in elapsed time across a clock change', () => {
  const request = buildFinishRequest(Date.parse('2027-03-28T09:00'));
  expect(calculatePlanRange(request).startAt).toBe(Date.parse('2027-03-27T12:10'));
});

it('gives the finish of a start in the current minute as the earliest finish', () => {
  const request = buildPlanRequest({ now: getSaturdayAt('13:10:45') });
  expect(calculateEarliestFinishAt(request)).toBe(getSundayAt('09:00'));
});

it.each([
  ['08:50', false],
  ['08:49', true],
])('a finish on Sunday at %s is unreachable: %s', (time, expected) => {
  expect(isFinishUnreachable(buildFinishRequest(getSundayAt(time)))).toBe(expected);
});

it('does not treat a backdated start as an unreachable finish', () => {
  expect(isFinishUnreachable(buildPlanRequest({ anchorAt: getSaturdayAt('08:00') }))).toBe(false);
});
