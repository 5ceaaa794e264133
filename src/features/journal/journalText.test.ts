import { buildBakeLog } from '@test/fixtures/bakeLogs';
import { createTestLocalization } from '@test/testLocalization';

import { describeComparison, formatDifference } from './journalText';

function describeChanges(changes, settings = {}) {
  const pair = { earlier: buildBakeLog(), later: buildBakeLog(changes) };
  return describeComparison(createTestLocalization(settings), pair);
}

it.each([
  [
    { roomTempC: 27, hydrationPct: 80, crumbRating: 5 },
    'A warmer kitchen and more water. Crumb went from 4 to 5.',
  ],
  [
    { roomTempC: 21, hydrationPct: 70, bulkMinutes: 390 },
    'A cooler kitchen, less water and a longer bulk. Crumb stayed at 4.',
  ],
  [{ bulkMinutes: 240, crustRating: 2 }, 'A shorter bulk. Crust went from 4 to 2.'],
  [
    { bulkMinutes: 320, crumbRating: null, crustRating: null },
    'Much the same, going by what you noted.',
  ],
])('describes the changes %j', (changes, expected) => {
  expect(describeChanges(changes)).toBe(expected);
});

it('asks for conditions when the entries have none in common', () => {
  expect(describeChanges({ roomTempC: null, hydrationPct: null, bulkMinutes: null })).toMatch(
    /^Add hydration/,
  );
});

it('describes the changes in Chinese', () => {
  expect(describeChanges({ roomTempC: 27, crumbRating: 5 }, { language: 'zh-Hant' })).toBe(
    '廚房更暖。組織從 4 分變為 5 分。',
  );
});

it.each([
  ['hydrationPct', 5, '+5%'],
  ['bulkMinutes', -80, '−1 h 20 min'],
  ['crumbRating', 0, 'Same'],
  ['roomTempC', 0.01, 'Same'],
])('formats a %s difference of %s as %s', (field, difference, expected) => {
  expect(formatDifference(createTestLocalization(), field, difference)).toBe(expected);
});

it('converts a temperature difference without the 32 °F offset', () => {
  expect(
    formatDifference(createTestLocalization({ tempScale: 'fahrenheit' }), 'roomTempC', 5),
  ).toBe('+9 °F');
});
