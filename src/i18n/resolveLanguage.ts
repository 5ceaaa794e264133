import type { Language } from '@/domain/settings';

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | null {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'en') return 'en';
  if (primarySubtag !== 'zh') return null;
  if (subtags.includes('hans')) return 'zh-Hans';
  const isTraditional = subtags.some((tag) => tag === 'hant' || TRADITIONAL_REGIONS.includes(tag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language in `languageTags`. The script outranks the region. */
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
