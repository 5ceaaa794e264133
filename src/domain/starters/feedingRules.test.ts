import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildFeeding, buildStarter } from '@test/fixtures/starters';

import { canRecordPeak, createNextFeeding, findPresetMultiplier } from './feedingRules';

const IDENTITY = { id: 'feeding-2', fedAt: getSundayAt('08:00') };

describe('createNextFeeding', () => {
  it('repeats the last feeding without its peak and note', () => {
    const conditions = { seedG: 10, flourType: 'rye', tempC: 4, storage: 'fridge' } as const;
    const lastFeeding = buildFeeding({ ...conditions, note: 'Fruity' });

    expect(createNextFeeding(buildStarter(), lastFeeding, IDENTITY)).toEqual(
      buildFeeding({ ...conditions, ...IDENTITY, riseRatio: null, hoursToPeak: null, note: '' }),
    );
  });

  it('takes the flour and hydration of a first feeding from the starter', () => {
    const starter = buildStarter({ flourType: 'spelt', hydrationPct: 60 });

    expect(createNextFeeding(starter, null, IDENTITY)).toMatchObject({
      flourType: 'spelt',
      flourG: 50,
      waterG: 30,
    });
  });

  it('proposes 1, 2 and 2 oz for a first feeding in imperial units', () => {
    expect(createNextFeeding(buildStarter(), null, IDENTITY, 'imperial')).toMatchObject({
      seedG: 28.3495,
      flourG: 56.699,
      waterG: 56.7,
    });
  });
});

it.each([
  [20, 100, 100, 5],
  [24.95, 49.9, 50, 2],
  [25, 50, 30, null],
  [0, 50, 50, null],
])('matches %s g, %s g and %s g to the preset %s', (seedG, flourG, waterG, expectedMultiplier) => {
  expect(findPresetMultiplier({ seedG, flourG, waterG })).toBe(expectedMultiplier);
});

describe('canRecordPeak', () => {
  const feeding = buildFeeding({ fedAt: getSaturdayAt('08:10'), hoursToPeak: null });

  it.each([
    ['2027-01-09T08:39', false],
    ['2027-01-09T08:40', true],
    ['2027-01-10T08:10', true],
    ['2027-01-10T08:11', false],
  ])('at %s is %s', (time, isExpected) => {
    expect(canRecordPeak(feeding, Date.parse(time))).toBe(isExpected);
  });

  it.each([{ storage: 'fridge' }, { hoursToPeak: 4 }])('is false with %j', (overrides) => {
    expect(canRecordPeak({ ...feeding, ...overrides }, getSaturdayAt('13:10'))).toBe(false);
  });
});
