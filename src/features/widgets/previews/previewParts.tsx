import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SECOND_MS } from '@/domain/time';
import { useLocalization } from '@/i18n/localization';
import type { WidgetContent, WidgetEntry, WidgetPalette, WidgetSymbol } from '@/services/widgets';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import type { Glyph } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/Text';

// A preview is a picture of a widget, so its text keeps its size and it has one accessible label.

/** Previews are laid out at this width or more, and scaled down to fit a narrower phone. */
const MIN_LAYOUT_WIDTH = 360;

const GLYPHS: Record<WidgetSymbol, Glyph> = {
  timer: Timer,
  'bell.fill': Bell,
  snowflake: Snowflake,
  'flame.fill': Flame,
  'leaf.fill': Leaf,
  plus: Plus,
  'lock.fill': Lock,
};

export function usePalette({ palettes }: WidgetContent): WidgetPalette {
  return useTheme().isDark ? palettes.dark : palettes.light;
}

export function calculateProgress({ at, content: { countdown } }: WidgetEntry): number {
  return countdown ? (at - countdown.startAt) / (countdown.endAt - countdown.startAt) : 0;
}

/** "18:42", as the system's timers write less than an hour. */
export function formatSystemTimer({ at, content: { countdown } }: WidgetEntry): string {
  const seconds = countdown ? Math.round((countdown.endAt - at) / SECOND_MS) : 0;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function PreviewText({ tint, ...props }: TextProps & { tint: string }): ReactNode {
  const style = [{ color: tint }, props.variant === 'label' && { letterSpacing: 0.3 }];
  return <Text maxFontSizeMultiplier={1} numberOfLines={1} style={style} {...props} />;
}

function ScaledToFit({ children }: { children: ReactNode }): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(MIN_LAYOUT_WIDTH);
  const [contentHeight, setContentHeight] = useState(0);
  const width = Math.max(availableWidth, MIN_LAYOUT_WIDTH);
  const scale = availableWidth / width;
  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      <Column
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={{
          width,
          padding: spacing.md,
          transform: [{ scale }],
          transformOrigin: 'top left',
          // A transform leaves the layout size unchanged.
          marginBottom: contentHeight * (scale - 1),
        }}
      >
        {children}
      </Column>
    </View>
  );
}

interface PreviewSymbolProps {
  symbol: WidgetSymbol;
  tint: string;
}

export function PreviewSymbol({ symbol, tint }: PreviewSymbolProps): ReactNode {
  const SymbolGlyph = GLYPHS[symbol];
  return (
    <View>
      <SymbolGlyph size={16} color={tint} strokeWidth={2.4} />
    </View>
  );
}

export function PreviewProgress({ entry }: { entry: WidgetEntry }): ReactNode {
  const styles = useStyles();
  const backgroundColor = usePalette(entry.content).accent;
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { backgroundColor, width: `${calculateProgress(entry) * 100}%` }]}
      />
    </View>
  );
}

interface WallpaperProps {
  color: ColorName;
  /** The content that the accessible label summarises. */
  content: WidgetContent;
  children: ReactNode;
}

/** The background of a preview. */
export function Wallpaper({ color, content, children }: WallpaperProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="img"
      aria-label={t('widgets.example', { summary: `${content.subject}, ${content.summary}` })}
      style={[useStyles().wallpaper, { backgroundColor: colors[color] }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Circle cx={100} cy={22} r={38} fill={colors.trackOnFill} opacity={0.22} />
          <Circle cx={2} cy={84} r={42} fill={colors.trackOnFill} opacity={0.22} />
        </Svg>
      </View>
      <ScaledToFit>{children}</ScaledToFit>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wallpaper: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
  },
  track: {
    height: 5,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.trackOnFill,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
