import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { borderWidth, radius, shadowOffset, spacing } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

const VARIANTS = {
  primary: { fill: 'primary', foreground: 'onFill', hasShadow: true },
  premium: { fill: 'premium', foreground: 'onFill', hasShadow: true },
  danger: { fill: 'danger', foreground: 'onFill', hasShadow: false },
  outlined: { fill: 'surface', foreground: 'text', hasShadow: false },
  /** The main action on a secondary or primary card. */
  highlight: { fill: 'highlight', foreground: 'onHighlight', hasShadow: false },
  /** The main action on a highlight card. */
  ink: { fill: 'ink', foreground: 'onInk', hasShadow: false },
  /** A further action on a highlight card. It stays light in dark mode, apart from `ink`. */
  paper: { fill: 'onInk', foreground: 'ink', hasShadow: false },
  plain: { fill: null, foreground: 'primaryText', hasShadow: false },
} satisfies Record<string, { fill: ColorName | null; foreground: ColorName; hasShadow: boolean }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the visible text alone is ambiguous. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Glyph;
  isCompact?: boolean;
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fills?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  accessibilityHint,
  onPress,
  variant = 'outlined',
  icon,
  isCompact = false,
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  fills = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, foreground, hasShadow } = VARIANTS[variant];
  // A button that shares a narrow row needs the width for its label.
  const isIconHidden = useIsNarrow() && fills;
  const regularTextVariant = isCompact ? 'body' : 'button';
  return (
    <Touchable
      label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      shadowOffset={hasShadow ? shadowOffset.button : 0}
      style={[
        styles.button,
        fill && [styles.outline, { backgroundColor: colors[fill] }],
        variant === 'outlined' && styles.controlOutline,
        isCompact && styles.compact,
        isLarge && styles.large,
        fills && styles.fill,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !isIconHidden && icon && (
        <Icon icon={icon} size={isLarge ? 26 : 18} color={foreground} />
      )}
      <Text
        variant={isLarge ? 'heading' : regularTextVariant}
        isBold
        color={foreground}
        align="center"
        maxFontSizeMultiplier={fills ? 1.35 : 1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, buttonHeight, touchTarget }) => ({
  button: {
    minHeight: buttonHeight,
    minWidth: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  outline: { borderWidth: borderWidth.outline, borderColor: colors.outline },
  controlOutline: { borderColor: colors.controlOutline },
  compact: { minHeight: touchTarget, paddingHorizontal: 14 },
  large: { minHeight: buttonHeight + 24, borderRadius: radius.card },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.xs },
}));
