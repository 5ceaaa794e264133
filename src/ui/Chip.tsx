import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text isBold maxFontSizeMultiplier={1.5} color={isSelected ? 'onHighlight' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips that wrap onto further lines. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} wraps>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, touchTarget }) => ({
  chip: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: borderWidth.field,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.highlight, borderColor: colors.outline },
}));
