import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { NumberRange } from '@/domain/math';
import { useLocalization } from '@/i18n/localization';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Values extends FieldValues> extends Pick<
  TextBoxProps,
  'label' | 'placeholder' | 'multiline' | 'autoCapitalize'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The length range of the field's schema, for the error message. */
  lengthRange: NumberRange;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  lengthRange,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const { t, formatNumber } = useLocalization();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  const text = String(value ?? '');
  const error =
    text.trim() === ''
      ? t('common.field.required')
      : t('common.field.tooLong', { max: formatNumber(lengthRange.max) });
  return (
    <Field label={props.label} error={invalid ? error : null}>
      <TextBox
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={invalid}
        {...props}
      />
    </Field>
  );
}
