import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildPlanRequest } from '@test/fixtures/plans';

import { listConflicts } from './conflicts';
import { calculateSchedule } from '../schedule/schedule';

const BASELINE_STEPS = calculateSchedule(buildPlanRequest().input, getSaturdayAt('13:10'));

function listConflictKinds(startAt, endAt, now = getSaturdayAt('13:10')) {
  return listConflicts(BASELINE_STEPS, [{ kind: 'away', startAt, endAt }], now).map(
    ({ task }) => task.kind,
  );
}

it('finds no conflict in the baseline, which spends the night in the fridge', () => {
  expect(listConflictKinds(getSaturdayAt('23:00'), getSundayAt('07:00'))).toEqual([]);
});

it('marks shaping at 02:59 for the baseline at 21 °C started at 19:30', () => {
  const { input } = buildPlanRequest({ input: { roomTempC: 21 } });
  const steps = calculateSchedule(input, getSaturdayAt('19:30'));
  const night = { kind: 'sleep', startAt: getSaturdayAt('23:00'), endAt: getSundayAt('07:00') };
  expect(listConflicts(steps, [night], getSaturdayAt('19:30'))).toMatchObject([
    { task: { kind: 'shape', startAt: getSundayAt('02:59') } },
    { task: { kind: 'retard', startAt: getSundayAt('03:19') } },
  ]);
});

it('marks each fold inside a period', () => {
  expect(listConflictKinds(getSaturdayAt('15:00'), getSaturdayAt('16:00'))).toEqual([
    'fold',
    'fold',
  ]);
});

it('marks a task that runs into a period', () => {
  expect(listConflictKinds(getSaturdayAt('19:20'), getSaturdayAt('19:25'))).toEqual(['shape']);
});

it('marks taking the bread out', () => {
  expect(listConflictKinds(getSundayAt('08:30'), getSundayAt('12:00'))).toEqual(['finish']);
});

it('does not mark the autolyse, which needs no action', () => {
  expect(listConflictKinds(getSaturdayAt('13:25'), getSaturdayAt('14:00'))).toEqual([]);
});

it('allows a task that starts when a period ends', () => {
  expect(listConflictKinds(getSundayAt('00:00'), getSundayAt('07:30'))).toEqual([]);
});

it('ignores the past tasks of a backdated plan', () => {
  expect(
    listConflictKinds(getSaturdayAt('13:00'), getSaturdayAt('17:00'), getSaturdayAt('18:00')),
  ).toEqual([]);
});
