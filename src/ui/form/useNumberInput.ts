import { useState, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';

import { isInRange, type NumberRange } from '@/domain/math';
import { parseDecimal } from '@/domain/parseDecimal';
import { useLocalization } from '@/i18n/localization';
import type { DisplayUnit, Quantity } from '@/i18n/quantityFormatter';

export interface NumberInputOptions<Values extends FieldValues> {
  control: Control<Values>;
  /** The form value is in stored units: null when empty, and NaN when it is not a number. */
  name: FieldPath<Values>;
  quantity: Quantity;
  /** The range of the field's schema, in stored units, for the error message. */
  range: NumberRange;
}

interface NumberInput {
  inputProps: TextInputProps & { ref: Ref<TextInput>; value: string };
  unit: DisplayUnit;
  /** The value in the baker's units, or null when there is no number. */
  displayValue: number | null;
  setDisplayValue: (displayValue: number) => void;
  error: string | null;
}

interface TypedInput {
  text: string;
  value: number | null;
  /** The suffix of the unit that `text` was typed in. */
  suffix: string;
}

/** A limit as displayed is rounded, so it maps to the exact limit: 1.76 oz is 50 g, not 49.9 g. */
function convertToStoredValue(displayValue: number, unit: DisplayUnit, range: NumberRange): number {
  const limit = [range.min, range.max].find(
    (value) => unit.convertFromStored(value) === displayValue,
  );
  return limit ?? unit.convertToStored(displayValue);
}

/** Binds a text input to a numeric form value. The stored value changes only when it is edited. */
export function useNumberInput<Values extends FieldValues>({
  control,
  name,
  quantity,
  range,
}: NumberInputOptions<Values>): NumberInput {
  const { t, languageTag, getDisplayUnit, formatNumber, formatQuantity } = useLocalization();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  const [typedInput, setTypedInput] = useState<TypedInput | null>(null);

  const unit = getDisplayUnit(quantity);
  const storedValue = Number(value ?? NaN);
  const displayValue = Number.isNaN(storedValue) ? null : unit.convertFromStored(storedValue);
  const formattedText = displayValue === null ? '' : formatNumber(displayValue);
  // The typed text stays for as long as the form holds the value parsed from it, in the same unit.
  const isTypedTextCurrent =
    typedInput?.suffix === unit.suffix && Object.is(typedInput.value, value);

  function changeText(text: string): void {
    const parsedValue = parseDecimal(text, languageTag);
    const invalidValue = text.trim() === '' ? null : NaN;
    const newValue =
      parsedValue === null ? invalidValue : convertToStoredValue(parsedValue, unit, range);
    setTypedInput({ text, value: newValue, suffix: unit.suffix });
    onChange(newValue);
  }

  const errorKey = isInRange(storedValue, range)
    ? 'common.field.notWhole'
    : 'common.field.outOfRange';
  const limits = {
    min: formatQuantity(quantity, range.min),
    max: formatQuantity(quantity, range.max),
  };

  return {
    inputProps: {
      ref,
      value: isTypedTextCurrent ? typedInput.text : formattedText,
      onChangeText: changeText,
      onBlur,
      inputMode: quantity === 'count' || quantity === 'minutes' ? 'numeric' : 'decimal',
      returnKeyType: 'done',
      selectTextOnFocus: true,
    },
    unit,
    displayValue,
    setDisplayValue(newDisplayValue) {
      setTypedInput(null);
      onChange(convertToStoredValue(newDisplayValue, unit, range));
    },
    error: invalid ? t(errorKey, limits) : null,
  };
}
