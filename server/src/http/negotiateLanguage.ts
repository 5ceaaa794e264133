import { matchLanguage } from '../../../src/domain/language';
import type { Language } from '../../../src/domain/settings';

/** The supported language with the highest weight in an `Accept-Language` header, or English. */
export function negotiateLanguage(header = ''): Language {
  let best: { language: Language; weight: number } = { language: 'en', weight: 0 };
  for (const entry of header.split(',')) {
    const [tag = '', weightText = '1'] = entry.split(/; *q=/i);
    const language = matchLanguage(tag.trim());
    const weight = Number(weightText);
    if (language !== null && weight > best.weight) best = { language, weight };
  }
  return best.language;
}
