// Hermes has no Intl.PluralRules, without which i18next applies English plurals to Chinese.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language, Settings } from '@/domain/settings';
import type { SystemPreferences } from '@/services/system';
import { useSettingsStore } from '@/state/settingsStore';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createDurationFormatter, type DurationFormatter } from './durationFormatter';
import { en } from './en/catalogue';
import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';
import { resolveLanguage, resolveLanguageTag } from './resolveLanguage';
import { zhHans } from './zh-Hans/catalogue';
import { zhHant } from './zh-Hant/catalogue';

export interface Localization extends QuantityFormatter, DurationFormatter, DateFormatter {
  t: TFunction;
  language: Language;
  /** The locale that formats and parses numbers and dates. */
  languageTag: string;
}

interface LocalizationSource {
  settings: Settings;
  systemPreferences: SystemPreferences;
}

const i18next = createInstance();
void i18next.init({
  resources: {
    en: { translation: en },
    'zh-Hans': { translation: zhHans },
    'zh-Hant': { translation: zhHant },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Output is plain text. Code that writes HTML escapes it there.
  interpolation: { escapeValue: false },
});

export function createLocalization({
  settings,
  systemPreferences,
}: LocalizationSource): Localization {
  const { languageTags, uses24HourClock } = systemPreferences;
  const language =
    settings.language === 'system' ? resolveLanguage(languageTags) : settings.language;
  const languageTag = resolveLanguageTag(language, languageTags);
  const t = i18next.getFixedT(language);
  return {
    t,
    language,
    languageTag,
    ...createQuantityFormatter(t, languageTag, settings),
    ...createDurationFormatter(t),
    ...createDateFormatter(t, languageTag, uses24HourClock),
  };
}

const localizationCache = new WeakMap<LocalizationSource, Localization>();

function selectLocalization(source: LocalizationSource): Localization {
  const localization = localizationCache.get(source) ?? createLocalization(source);
  localizationCache.set(source, localization);
  return localization;
}

/** The translator and formatters for the current settings, for code outside React. */
export function getLocalization(): Localization {
  return selectLocalization(useSettingsStore.getState());
}

export function useLocalization(): Localization {
  return useSettingsStore(selectLocalization);
}
