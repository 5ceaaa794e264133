import { matchLanguage } from '@/domain/language';
import type { Language } from '@/domain/settings';

/** Returns the first supported language in `languageTags`. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== null) ?? 'en';
}

/** Returns the locale for dates and numbers. English follows the system's region. */
export function resolveLanguageTag(language: Language, languageTags: readonly string[]): string {
  // Hermes matches only the platform's own locale identifiers, which include the script.
  if (language === 'zh-Hans') return 'zh-Hans-CN';
  if (language === 'zh-Hant') return 'zh-Hant-TW';
  return languageTags.find((tag) => /^en-[A-Z]{2}$/.test(tag)) ?? 'en';
}
