import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { clamp, roundTo } from '@/domain/math';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Text, useTextStyle } from '../Text';
import { FieldError } from './Field';
import { useNumberInput, type NumberInputOptions } from './useNumberInput';
import { useRepeatWhileHeld } from './useRepeatWhileHeld';
import { useSelectionColors } from './useSelectionColors';

const MAX_FONT_SIZE_MULTIPLIER = 1.3;
const VALUE_WIDTH = 70;

interface StepperFieldProps<Values extends FieldValues> extends NumberInputOptions<Values> {
  label: string;
  /** In stored units. In other units it becomes the nearest of 1, 2 or 5 times a power of ten. */
  step: number;
}

function roundToPreferredNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((digit) => digit * magnitude <= value) ?? 1);
}

/** A number with minus and plus buttons. It can also be typed into, and the buttons repeat. */
export function StepperField<Values extends FieldValues>({
  label,
  step,
  ...options
}: StepperFieldProps<Values>): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const { inputProps, unit, displayValue, setDisplayValue, error } = useNumberInput(options);
  const valueVariant = inputProps.value.length + unit.suffix.length > 6 ? 'numberSmall' : 'number';
  const { lineHeight: _lineHeight, ...inputStyle } = useTextStyle(valueVariant, 'text');

  const { fontScale } = useWindowDimensions();
  const width =
    2 * useTheme().touchTarget + VALUE_WIDTH * Math.min(fontScale, MAX_FONT_SIZE_MULTIPLIER);

  const storedUnitsPerDisplayUnit = unit.convertToStored(1) - unit.convertToStored(0);
  const displayStep =
    storedUnitsPerDisplayUnit === 1
      ? step
      : roundToPreferredNumber(step / storedUnitsPerDisplayUnit);
  const displayRange = {
    min: unit.convertFromStored(options.range.min),
    max: unit.convertFromStored(options.range.max),
  };

  function moveToNextMultiple(direction: 1 | -1): void {
    if (displayValue === null) return setDisplayValue(displayRange.min);
    const stepCount = roundTo(displayValue / displayStep, 6);
    const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
    setDisplayValue(clamp(roundTo(nextStepCount * displayStep, 2), displayRange));
  }

  const decrease = (): void => moveToNextMultiple(-1);
  const increase = (): void => moveToNextMultiple(1);

  return (
    <View style={[styles.tile, { width }, error !== null && styles.invalid]}>
      <Text variant="label" color="textMuted" align="center">
        {label}
      </Text>
      <Row gap="none">
        <IconButton
          icon={Minus}
          label={t('common.field.decrease', { label })}
          haptic="selection"
          onPress={decrease}
          style={styles.button}
          {...useRepeatWhileHeld(decrease)}
        />
        <View style={styles.value}>
          {/* The input has the width of this invisible copy of its text, so the unit follows it. */}
          <View style={styles.inputFrame}>
            <Text
              aria-hidden
              variant={valueVariant}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
              style={styles.measuringText}
            >
              {inputProps.value}
            </Text>
            <TextInput
              aria-label={label}
              accessibilityHint={unit.suffix}
              {...useSelectionColors()}
              maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
              style={[inputStyle, styles.input]}
              {...inputProps}
            />
          </View>
          <Text
            aria-hidden
            variant="caption"
            isBold
            maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
            style={styles.unit}
          >
            {unit.suffix.trim()}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t('common.field.increase', { label })}
          haptic="selection"
          onPress={increase}
          style={styles.button}
          {...useRepeatWhileHeld(increase)}
        />
      </Row>
      <FieldError message={error} align="center" />
    </View>
  );
}

/** Lays out `StepperField`s in two columns, or in one where two do not fit. */
export function StepperGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" wraps>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, touchTarget }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.sm - borderWidth.outline,
    borderRadius: radius.inset,
    borderWidth: borderWidth.outline,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.danger },
  button: { zIndex: 1, borderRadius: radius.pill },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  inputFrame: { flexShrink: 1, height: touchTarget, justifyContent: 'center' },
  measuringText: { opacity: 0 },
  // Wider than its text on both sides, so that a single digit is still a full touch target.
  input: {
    position: 'absolute',
    left: '50%',
    width: 2 * touchTarget,
    marginLeft: -touchTarget,
    height: touchTarget,
    padding: 0,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0, paddingTop: 3, pointerEvents: 'none' },
}));
