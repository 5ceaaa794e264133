import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { borderWidth, radius, shadowOffset, spacing } from '@/theme/tokens';

import { ForegroundContext } from './foreground';
import { Touchable, type TouchableProps } from './Touchable';

// The saturated tones make a featured card. A screen has one.
const TONES = {
  surface: { foreground: 'text', frame: 'outlined' },
  inset: { foreground: 'text', frame: 'inset' },
  primary: { foreground: 'onFill', frame: 'featured' },
  secondary: { foreground: 'onFill', frame: 'featured' },
  premium: { foreground: 'onFill', frame: 'featured' },
  highlight: { foreground: 'onHighlight', frame: 'featured' },
} as const satisfies Partial<Record<ColorName, { foreground: ColorName; frame: string }>>;

export type CardTone = keyof typeof TONES;

function useCardStyle(tone: CardTone): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.card, styles[TONES[tone].frame], { backgroundColor: useTheme().colors[tone] }];
}

export function Card({
  tone = 'surface',
  style,
  children,
  ...props
}: ViewProps & { tone?: CardTone }): ReactNode {
  return (
    <View style={[useCardStyle(tone), style]} {...props}>
      <ForegroundContext value={TONES[tone].foreground}>{children}</ForegroundContext>
    </View>
  );
}

/** A card that is one control. Screen readers cannot reach a control inside it. */
export function TouchableCard({
  tone = 'surface',
  style,
  children,
  ...props
}: TouchableProps & { tone?: CardTone }): ReactNode {
  const { foreground, frame } = TONES[tone];
  return (
    <Touchable
      shadowOffset={frame === 'featured' ? shadowOffset.featuredCard : undefined}
      style={[useCardStyle(tone), style]}
      {...props}
    >
      <ForegroundContext value={foreground}>{children}</ForegroundContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, getShadowStyle }) => ({
  card: { gap: spacing.md, borderColor: colors.outline },
  outlined: { padding: spacing.lg, borderRadius: radius.card, borderWidth: borderWidth.outline },
  inset: { padding: spacing.md, borderRadius: radius.inset },
  featured: {
    padding: 18,
    marginBottom: spacing.xs,
    borderRadius: radius.featuredCard,
    borderWidth: borderWidth.outline,
    ...getShadowStyle(shadowOffset.featuredCard),
  },
}));
