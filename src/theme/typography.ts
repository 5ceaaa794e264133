import type { TextStyle } from 'react-native';

import { clamp } from '@/domain/math';

/** The keys under which the root layout loads the four font files. */
export const fonts = {
  title: 'BricolageGrotesque_700Bold',
  body: 'NunitoSans_400Regular',
  bodyBold: 'NunitoSans_800ExtraBold',
  number: 'SpaceGrotesk_700Bold',
} as const;

interface TypeStyle {
  font: keyof typeof fonts;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

const TYPE_SCALE = {
  displayLarge: { font: 'title', fontSize: 58, lineHeight: 68, letterSpacing: -1.4 },
  display: { font: 'title', fontSize: 36, lineHeight: 42, letterSpacing: -0.7 },
  title: { font: 'title', fontSize: 25, lineHeight: 30, letterSpacing: -0.4 },
  // Any tighter, and "rn" reads as "m".
  heading: { font: 'title', fontSize: 19, lineHeight: 24, letterSpacing: 0.1 },
  bodyLarge: { font: 'body', fontSize: 17, lineHeight: 24 },
  body: { font: 'body', fontSize: 15, lineHeight: 21 },
  caption: { font: 'body', fontSize: 13, lineHeight: 18 },
  button: { font: 'bodyBold', fontSize: 16, lineHeight: 20 },
  label: { font: 'bodyBold', fontSize: 11.5, lineHeight: 16, letterSpacing: 1.3 },
  numberDisplay: { font: 'number', fontSize: 68, lineHeight: 74, letterSpacing: -2 },
  numberLarge: { font: 'number', fontSize: 42, lineHeight: 48, letterSpacing: -1.2 },
  numberMedium: { font: 'number', fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  number: { font: 'number', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  numberSmall: { font: 'number', fontSize: 15, lineHeight: 21 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

// Chinese is illegible below this size.
const MIN_CHINESE_FONT_SIZE = 13;
const CHINESE_UNIT_SCALE = 0.7;

const FONT_SIZE_MULTIPLIER_RANGE = { min: 1.25, max: 2 };
// Spaced capitals at twice their size would compete with the title below them.
const LABEL_MULTIPLIER = 1.5;
const SCALED_TITLE_SIZE = TYPE_SCALE.title.fontSize * FONT_SIZE_MULTIPLIER_RANGE.min;

/** Larger text grows less with the system text size, and no smaller variant outgrows a title. */
export function getMaxFontSizeMultiplier(variant: TextVariant): number {
  if (variant === 'label') return LABEL_MULTIPLIER;
  return clamp(SCALED_TITLE_SIZE / TYPE_SCALE[variant].fontSize, FONT_SIZE_MULTIPLIER_RANGE);
}

export function getTextStyle(
  variant: TextVariant,
  { isBold, isChinese }: { isBold: boolean; isChinese: boolean },
): TextStyle {
  const { font, fontSize, lineHeight, letterSpacing }: TypeStyle = TYPE_SCALE[variant];
  if (font === 'number') {
    const fontFamily = fonts.number;
    return { fontFamily, fontSize, lineHeight, letterSpacing, fontVariant: ['tabular-nums'] };
  }
  if (isChinese) {
    // The bundled fonts have no Chinese glyphs.
    const chineseFontSize = Math.max(fontSize, MIN_CHINESE_FONT_SIZE);
    return {
      fontSize: chineseFontSize,
      lineHeight: Math.round(chineseFontSize * (font === 'title' ? 1.3 : 1.5)),
      fontWeight: font === 'body' && !isBold ? '400' : '700',
    };
  }
  return {
    fontFamily: fonts[font === 'body' && isBold ? 'bodyBold' : font],
    fontSize,
    lineHeight,
    letterSpacing,
    textTransform: variant === 'label' ? 'uppercase' : 'none',
  };
}

/** The style of the Chinese words among the figures of `variant`. Null unless it is a number variant. */
export function getChineseUnitStyle(variant: TextVariant): TextStyle | null {
  const { font, fontSize }: TypeStyle = TYPE_SCALE[variant];
  if (font !== 'number') return null;
  return {
    fontFamily: 'System',
    fontSize: Math.max(Math.round(fontSize * CHINESE_UNIT_SCALE), MIN_CHINESE_FONT_SIZE),
    fontWeight: '700',
    letterSpacing: 0,
  };
}
