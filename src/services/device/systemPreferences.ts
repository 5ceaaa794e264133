import { getCalendars, getLocales, type Locale } from 'expo-localization';

import type { SystemPreferences } from '../system';

/** Android can report the script apart from a tag that lacks it. */
function getLanguageTag({ languageTag, languageCode, languageScriptCode }: Locale): string {
  const needsScript = languageCode === 'zh' && languageScriptCode !== null;
  return needsScript ? `zh-${languageScriptCode}` : languageTag;
}

export function getSystemPreferences(): SystemPreferences {
  const locales = getLocales();
  const [{ measurementSystem, temperatureUnit }] = locales;
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return {
    languageTags: locales.map(getLanguageTag),
    // British bakers weigh in grams, so the 'uk' system is metric here.
    units: measurementSystem === 'us' ? 'imperial' : 'metric',
    tempScale: temperatureUnit ?? 'celsius',
    uses24HourClock: uses24hourClock,
    timeZone,
  };
}
