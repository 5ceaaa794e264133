import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildFeeding } from '@test/fixtures/starters';
import { createTestLocalization } from '@test/testLocalization';

import { getStarterStatus } from '@/domain/starters/starterStatus';

import { describeReadiness, formatFeedingRatio } from './starterText';

const localization = createTestLocalization({}, { languageTags: ['en-GB'] });

function getReadinessMessage(feedings, now: number) {
  return describeReadiness(localization, getStarterStatus(feedings, now), now).message;
}

it.each([
  ['Should peak around 13:10', {}, getSaturdayAt('09:00')],
  ['Should peak around 14:10 (estimate)', { hoursToPeak: null }, getSaturdayAt('09:00')],
  ['Best until about 14:10', {}, getSaturdayAt('13:10')],
  ['Feed it before you bake. Next feeding due Sun 08:10.', {}, getSaturdayAt('20:00')],
  ['Last fed 26 h ago', {}, getSundayAt('10:10')],
  [
    'Feed by Saturday 16 January, or the day before you bake.',
    { storage: 'fridge' },
    getSundayAt('10:10'),
  ],
])('describes readiness as "%s"', (expectedMessage, overrides, now) => {
  expect(getReadinessMessage([buildFeeding(overrides)], now)).toBe(expectedMessage);
});

it('explains a logged peak that precedes the average', () => {
  const feedings = [buildFeeding({ hoursToPeak: 3 }), buildFeeding({ fedAt: 0, hoursToPeak: 9 })];

  expect(getReadinessMessage(feedings, getSaturdayAt('11:10'))).toBe(
    'You logged an early peak. It usually peaks around 14:10.',
  );
});

it('explains a logged peak that follows the average', () => {
  const feedings = [buildFeeding({ hoursToPeak: 9 }), buildFeeding({ fedAt: 0, hoursToPeak: 3 })];

  expect(getReadinessMessage(feedings, getSaturdayAt('17:10'))).toBe(
    'You logged a later peak than usual. Trust the jar: if it’s still domed, bake.',
  );
});

it.each([
  [25, 50, 50, '1:2:2'],
  [30, 100, 60, '1:3.3:2'],
  [100, 25, 25, '1:0.25:0.25'],
])('formats %s g, %s g and %s g as %s', (seedG, flourG, waterG, expectedRatio) => {
  expect(formatFeedingRatio(localization, { seedG, flourG, waterG })).toBe(expectedRatio);
});
