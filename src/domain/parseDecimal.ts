const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function usesDecimalComma(languageTag: string): boolean {
  return new Intl.NumberFormat(languageTag).format(1.5).includes(',');
}

/**
 * Parses a typed number, or returns null. Either separator is a decimal separator, unless it
 * groups thousands as `languageTag` does: "2,2" is 2.2, and "1,000" is 1000 in English.
 */
export function parseDecimal(text: string, languageTag: string): number | null {
  // NFKC maps full-width digits and punctuation to ASCII, but not the ideographic full stop.
  const normalized = text.normalize('NFKC').replace('。', '.').replace('−', '-').trim();
  if (COMMA_GROUPED_NUMBER.test(normalized) && !usesDecimalComma(languageTag)) {
    return Number(normalized.replaceAll(',', ''));
  }
  if (POINT_GROUPED_NUMBER.test(normalized) && usesDecimalComma(languageTag)) {
    return Number(normalized.replaceAll('.', '').replace(',', '.'));
  }
  return PLAIN_NUMBER.test(normalized) ? Number(normalized.replace(',', '.')) : null;
}
