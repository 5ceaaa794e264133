import { format } from 'date-fns/format';

import { calculateSchedule, calculateTotalMinutes, getStepEndAt } from './schedule';
import { DEFAULT_RECIPE_CONTENT } from '../recipes/recipe';

const baseline = { ...DEFAULT_RECIPE_CONTENT, roomTempC: 24, strength: 'normal' };
const startAt = Date.parse('2027-01-09T13:10');

function listKinds(overrides) {
  return calculateSchedule({ ...baseline, ...overrides }, startAt).map(({ kind }) => kind);
}

it('schedules the baseline from Saturday 13:10', () => {
  const steps = calculateSchedule(baseline, startAt);

  expect(steps.map((step) => `${step.kind} ${format(step.startAt, 'EEE HH:mm')}`)).toEqual([
    'mix Sat 13:10',
    'autolyse Sat 13:25',
    'bulk Sat 14:10',
    'fold Sat 14:40',
    'fold Sat 15:10',
    'fold Sat 15:40',
    'fold Sat 16:10',
    'shape Sat 19:10',
    'retard Sat 19:30',
    'preheat Sun 07:30',
    'bake Sun 08:15',
  ]);
});

it('totals 19 h 50 min for the baseline', () => {
  expect(calculateTotalMinutes(baseline)).toBe(1190);
});

it('omits steps of zero length', () => {
  expect(listKinds({ autolyseMinutes: 0, retardHours: 0, foldSets: 0 })).toEqual([
    'mix',
    'bulk',
    'shape',
    'preheat',
    'bake',
  ]);
});

it('orders a room proof between shape and retard', () => {
  expect(listKinds({ proofMinutes: 60 }).slice(7, 10)).toEqual(['shape', 'proof', 'retard']);
});

it('drops folds at or after the end of bulk', () => {
  const kinds = listKinds({ roomTempC: 35, starterPct: 50, foldSets: 8 });

  expect(kinds.filter((kind) => kind === 'fold')).toHaveLength(3);
});

it('counts elapsed time across a daylight saving change', () => {
  const steps = calculateSchedule(baseline, Date.parse('2027-03-27T13:40'));
  const retard = steps.find(({ kind }) => kind === 'retard');

  expect([retard.startAt, getStepEndAt(retard)].map((at) => format(at, 'HH:mm'))).toEqual([
    '20:00',
    '09:00',
  ]);
});
