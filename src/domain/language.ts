import type { Language } from './settings';

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

/** Null for an unsupported language. The script outranks the region. */
export function matchLanguage(languageTag: string): Language | null {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'en') return 'en';
  if (primarySubtag !== 'zh') return null;
  if (subtags.includes('hans')) return 'zh-Hans';
  const isTraditional = subtags.some((tag) => tag === 'hant' || TRADITIONAL_REGIONS.includes(tag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
