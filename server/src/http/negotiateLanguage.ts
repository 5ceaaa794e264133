import type { Language } from '../../../src/domain/settings';

function matchLanguage(tag: string): Language | null {
  const [primarySubtag, ...subtags] = tag.trim().toLowerCase().split('-');
  if (primarySubtag === 'en') return 'en';
  if (primarySubtag !== 'zh') return null;
  const isTraditional = ['hant', 'tw', 'hk', 'mo'].includes(subtags[0] ?? '');
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** The supported language with the highest weight in an `Accept-Language` header, or English. */
export function negotiateLanguage(header = ''): Language {
  let best: { language: Language; weight: number } = { language: 'en', weight: 0 };
  for (const entry of header.split(',')) {
    const [tag = '', weightText = '1'] = entry.split(/; *q=/i);
    const language = matchLanguage(tag);
    const weight = Number(weightText);
    if (language !== null && weight > best.weight) best = { language, weight };
  }
  return best.language;
}
