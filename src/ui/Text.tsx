import { memo, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useLocalization } from '@/i18n/localization';
import type { ColorName } from '@/theme/colors';
import {
  getChineseUnitStyle,
  getMaxFontSizeMultiplier,
  getTextStyle,
  type TextVariant,
} from '@/theme/typography';

import { useForegroundColor } from './foreground';
import { joinUnits } from './joinUnits';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  align?: TextStyle['textAlign'];
}

const CHINESE_WORD = /([\u4e00-\u9fff][\u4e00-\u9fff\u2060]*)/;

function joinChild(child: ReactNode): ReactNode {
  return typeof child === 'string' ? joinUnits(child) : child;
}

/** Gives each Chinese word in `content` the style `unitStyle`. Other content is returned as it is. */
function styleChineseUnits(content: ReactNode, unitStyle: TextStyle | null): ReactNode {
  if (!unitStyle || typeof content !== 'string' || !CHINESE_WORD.test(content)) return content;
  // `split` puts the captured words at the odd indexes.
  return content.split(CHINESE_WORD).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={unitStyle}>
        {part}
      </NativeText>
    ),
  );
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
  const content = Array.isArray(children) ? children.map(joinChild) : joinChild(children);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(variant)}
      style={[textStyle, { flexShrink: 1, textAlign: align }, style]}
      {...props}
    >
      {styleChineseUnits(content, getChineseUnitStyle(variant))}
    </NativeText>
  );
});
