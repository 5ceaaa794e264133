import type { ReactNode } from 'react';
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

/** Keeps a number on the same line as its unit. */
function joinUnits(children: ReactNode): ReactNode {
  return typeof children === 'string' ? children.replace(SPACE_BEFORE_UNIT, '\u00a0') : children;
}

export function useTextStyle(variant: TextVariant, color?: ColorName, isBold = false): TextStyle {
  const isChinese = useLocalization().language !== 'en';
  return { ...getTextStyle(variant, { isBold, isChinese }), color: useForegroundColor(color) };
}

export function Text({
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
      {joinUnits(children)}
    </NativeText>
  );
}
