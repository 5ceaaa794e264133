import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import { Text } from '@/ui/Text';

export const TIME_TEXT_PROPS = {
  variant: 'numberSmall',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
} as const;

/** Digits have equal widths, so the widest time is a two-digit hour in one of the day periods. */
const SAMPLE_HOURS = [10, 22];

/** Invisible. Reports the width of the widest time in the baker's locale and text size. */
export const TimeColumnSizer = memo(function TimeColumnSizer({
  onWidth,
}: {
  onWidth: (width: number) => void;
}): ReactNode {
  const { formatTime } = useLocalization();
  return (
    <Text
      {...TIME_TEXT_PROPS}
      aria-hidden
      numberOfLines={SAMPLE_HOURS.length}
      style={styles.sample}
      onLayout={({ nativeEvent }) => onWidth(Math.ceil(nativeEvent.layout.width) + 1)}
    >
      {SAMPLE_HOURS.map((hour) => formatTime(new Date(0).setHours(hour))).join('\n')}
    </Text>
  );
});

const styles = StyleSheet.create({
  sample: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
