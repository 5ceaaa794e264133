import { createTestLocalization } from '@test/testLocalization';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

const now = Date.parse('2027-01-09T13:10');

function createBritishLocalization(settings = {}, preferences = {}) {
  return createTestLocalization(settings, { languageTags: ['en-GB'], ...preferences });
}

it.each([
  ['weight', 500, '17.6 oz'],
  ['weight', 10, '0.35 oz'],
  ['temperature', 24, '75 °F'],
  ['temperatureDifference', 3, '5.4 °F'],
])('formats the %s %d as %s in imperial units', (quantity, value, expected) => {
  const { formatQuantity } = createBritishLocalization({
    units: 'imperial',
    tempScale: 'fahrenheit',
  });

  expect(formatQuantity(quantity, value)).toBe(expected);
});

it.each([
  ['weight', 1000, '1,000 g'],
  ['weight', 7.54, '7.5 g'],
  ['temperature', 25.5556, '25.6 °C'],
  ['percent', 77.27, '77.3%'],
])('formats the %s %d as %s in metric units', (quantity, value, expected) => {
  expect(createBritishLocalization().formatQuantity(quantity, value)).toBe(expected);
});

it('displays a typed 78 °F as 78 °F', () => {
  const { getDisplayUnit, formatQuantity } = createBritishLocalization({ tempScale: 'fahrenheit' });

  expect(formatQuantity('temperature', getDisplayUnit('temperature').convertToStored(78))).toBe(
    '78 °F',
  );
});

it.each([
  [45, '45 min'],
  [300, '5 h'],
  [389, '6 h 29 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(createBritishLocalization().formatDuration(minutes)).toBe(expected);
});

it.each([
  [18 * MINUTE_MS + 42 * SECOND_MS, '18 min 42 s'],
  [2 * HOUR_MS + 8 * MINUTE_MS, '2 h 8 min'],
  [3 * DAY_MS + 4 * HOUR_MS, '3 d 4 h'],
  [-SECOND_MS, '0 min 0 s'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(createBritishLocalization().formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [30 * SECOND_MS, 'just now'],
  [5.9 * HOUR_MS, '5 h ago'],
  [3 * DAY_MS, '3 days ago'],
])('formats %d ms in the past as %s', (elapsedMs, expected) => {
  expect(createBritishLocalization().formatTimeAgo(now - elapsedMs, now)).toBe(expected);
});

it.each([
  ['2027-01-09T23:59', 'Today'],
  ['2027-01-10T00:01', 'Tomorrow'],
  ['2027-01-12T09:00', 'Tuesday'],
  ['2027-01-16T09:00', '16 Jan'],
  ['2026-12-12T09:00', '12 Dec 2026'],
])('formats the day of %s as %s', (localTime, expected) => {
  expect(createBritishLocalization().formatDay(Date.parse(localTime), now)).toBe(expected);
});

it.each([
  ['2027-01-15T09:00', 'Fri 09:00'],
  ['2027-01-16T09:00', '16 Jan 09:00'],
])('formats the upcoming time %s as %s', (localTime, expected) => {
  expect(createBritishLocalization().formatUpcomingTime(Date.parse(localTime), now)).toBe(expected);
});

it('follows a 12-hour system clock', () => {
  expect(createBritishLocalization({}, { uses24HourClock: false }).formatTime(now)).toMatch(
    /^1:10\spm$/,
  );
});

it('uses the Chinese plural for a count of 1', () => {
  expect(
    createBritishLocalization({ language: 'zh-Hant' }).t('common.yield.loaf', { count: 1 }),
  ).toBe('1 個麵包');
});

it('treats interpolated text as text', () => {
  const label = '<b>$t(common.save) {{max}}';

  expect(createBritishLocalization().t('common.field.increase', { label })).toBe(
    `Increase ${label}`,
  );
});

it('separates a date that ends in a digit from its time', () => {
  const { formatDayTime } = createTestLocalization({}, { languageTags: ['en-US'] });

  expect(formatDayTime(Date.parse('2027-01-07T02:10'), Date.parse('2027-01-09T13:10'))).toBe(
    'Jan 7, 02:10',
  );
});
