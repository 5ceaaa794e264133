import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Text } from '../Text';
import { Field } from './Field';
import { TextBox } from './TextBox';
import { useNumberInput, type NumberInputOptions } from './useNumberInput';

interface NumberFieldProps<Values extends FieldValues> extends NumberInputOptions<Values> {
  label: string;
  placeholder?: string;
}

export function NumberField<Values extends FieldValues>({
  label,
  placeholder,
  ...options
}: NumberFieldProps<Values>): ReactNode {
  const { inputProps, unit, error } = useNumberInput(options);
  return (
    <Field label={label} error={error}>
      <TextBox
        label={label}
        accessibilityHint={unit.suffix}
        placeholder={placeholder}
        variant={inputProps.value === '' ? 'body' : 'number'}
        isInvalid={error !== null}
        trailing={
          <Text isBold color="textMuted">
            {unit.suffix.trim()}
          </Text>
        }
        {...inputProps}
      />
    </Field>
  );
}
