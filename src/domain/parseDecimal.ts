const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
// English in South Africa or Sweden groups with a space, and in Switzerland with an apostrophe.
const SPACE_OR_APOSTROPHE_GROUPING = /(\d)[ '’](?=\d{3}(?!\d))/g;
const POINT_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function usesDecimalComma(languageTag: string): boolean {
  return new Intl.NumberFormat(languageTag).format(1.5).includes(',');
}

/**
 * Parses a typed number, or returns null. Either separator is a decimal separator, unless it groups
 * thousands: "2,2" is 2.2, "1,000" is 1000, and so is "1.000" if `languageTag` has a decimal comma.
 */
export function parseDecimal(text: string, languageTag: string): number | null {
  // NFKC maps full-width digits and punctuation to ASCII, but not the ideographic full stop.
  const normalized = text
    .normalize('NFKC')
    .replace('。', '.')
    .replace('−', '-')
    .replace(SPACE_OR_APOSTROPHE_GROUPING, '$1')
    .trim();
  if (COMMA_GROUPED_NUMBER.test(normalized)) return Number(normalized.replaceAll(',', ''));
  if (POINT_GROUPED_NUMBER.test(normalized) && usesDecimalComma(languageTag)) {
    return Number(normalized.replaceAll('.', '').replace(',', '.'));
  }
  return PLAIN_NUMBER.test(normalized) ? Number(normalized.replace(',', '.')) : null;
}
