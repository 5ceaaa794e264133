import { getLocales } from 'expo-localization';

import { getSystemPreferences } from './systemPreferences';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'Asia/Hong_Kong' }],
}));

function readPreferences(locale) {
  getLocales.mockReturnValue([
    { languageCode: 'en', languageScriptCode: null, temperatureUnit: null, ...locale },
  ]);
  return getSystemPreferences();
}

it.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  [null, 'metric'],
])('maps the measurement system %s to %s', (measurementSystem, expected) => {
  expect(readPreferences({ measurementSystem }).units).toBe(expected);
});

it.each([
  ['Hans', 'zh-Hans'],
  [null, 'zh-HK'],
])('reports zh-HK with the script %s as %s', (languageScriptCode, expected) => {
  const locale = { languageTag: 'zh-HK', languageCode: 'zh', languageScriptCode };

  expect(readPreferences(locale).languageTags).toEqual([expected]);
});
