const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

const SPACE_BEFORE_UNIT = /(?<=\d) (?=(?:g|oz|d|h|min|s|[ap]m)\b|[°克盎天小分秒])/gi;
const INSIDE_CHINESE_UNIT = /(?<=\u00a0[盎小分])(?=[司时時钟鐘])/g;
const CHINESE_DAY_PERIOD = /([上下])午(?=\d)/g;

/** Prevents a line break between a number and its unit or day period, and inside either. */
export function joinUnits(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, NO_BREAK_SPACE)
    .replace(INSIDE_CHINESE_UNIT, WORD_JOINER)
    .replace(CHINESE_DAY_PERIOD, `$1${WORD_JOINER}午${WORD_JOINER}`);
}
