import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import type { ChoiceProps } from './Chip';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const isCompact = useIsNarrow() && options.length > 2;
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <SlidingIndicator selectedIndex={selectedIndex} itemCount={options.length}>
          <View style={styles.pill} />
        </SlidingIndicator>
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          label={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant={isCompact ? 'caption' : 'body'}
            isBold
            align="center"
            maxFontSizeMultiplier={isCompact ? 1.3 : 1.2}
            color={index === selectedIndex ? 'onHighlight' : 'textMuted'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, touchTarget }) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.inset },
  pill: {
    flex: 1,
    margin: 3,
    borderRadius: radius.pill,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
    backgroundColor: colors.highlight,
  },
  segment: {
    flex: 1,
    minHeight: touchTarget + 2,
    justifyContent: 'center',
    padding: spacing.xs,
  },
}));
