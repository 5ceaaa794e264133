import { memo, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useLocalization } from '@/i18n/localization';
import type { ColorName } from '@/theme/colors';
import { getMaxFontSizeMultiplier, getTextStyle, type TextVariant } from '@/theme/typography';

import { useForegroundColor } from './foreground';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  align?: TextStyle['textAlign'];
}

const SPACE_BEFORE_UNIT = /(?<=\d) (?=(?:g|oz|d|h|min|s|[ap]m)\b|[°克盎天小分秒])/gi;
const INSIDE_CHINESE_UNIT = /(?<=\u00a0[盎小分])(?=[司时時钟鐘])/g;

/** Keeps a number on the same line as its whole unit, with a no-break space and a word joiner. */
function joinUnits(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  return child.replace(SPACE_BEFORE_UNIT, '\u00a0').replace(INSIDE_CHINESE_UNIT, '\u2060');
}

export function useTextStyle(variant: TextVariant, color?: ColorName, isBold = false): TextStyle {
  const isChinese = useLocalization().language !== 'en';
  return { ...getTextStyle(variant, { isBold, isChinese }), color: useForegroundColor(color) };
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  isBold,
  align,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const textStyle = useTextStyle(variant, color, isBold);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(variant)}
      style={[textStyle, { flexShrink: 1, textAlign: align }, style]}
      {...props}
    >
      {Array.isArray(children) ? children.map(joinUnits) : joinUnits(children)}
    </NativeText>
  );
});
