import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { flourTypeSchema, type FlourType } from '@/domain/flour';
import { useLocalization } from '@/i18n/localization';

import { ChipGroup, type ChoiceProps } from '../Chip';
import { Icon, type Glyph } from '../Icon';
import { showDialog } from '../overlay/dialog';
import { runAction } from '../overlay/toast';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles } from './Field';

interface PickerFieldProps {
  label: string;
  valueText: string;
  icon?: Glyph;
  error?: string | null;
  /** Opens the picker. It runs through `runAction`. */
  onPress: () => unknown;
}

/** A field whose value is chosen in a picker, such as a date. */
export function PickerField({
  label,
  valueText,
  icon = ChevronDown,
  error = null,
  onPress,
}: PickerFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={() => runAction(onPress)}
        style={[styles.box, error !== null && styles.invalid]}
      >
        <Text variant="bodyLarge" color="text" style={{ flex: 1 }}>
          {valueText}
        </Text>
        <Icon icon={icon} color="textMuted" />
      </Touchable>
    </Field>
  );
}

/** A single choice among more options than fit on the form. */
export function SelectField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  async function chooseOption(): Promise<void> {
    const choice = await showDialog<Value>(label, (close) => (
      <ChipGroup label={label} options={options} value={value} onChange={close} />
    ));
    if (choice !== null) onChange(choice);
  }
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  return <PickerField label={label} valueText={valueText} onPress={chooseOption} />;
}

export function FlourTypeField(props: Omit<ChoiceProps<FlourType>, 'options'>): ReactNode {
  const { t } = useLocalization();
  const options = flourTypeSchema.options.map((value) => ({
    value,
    label: t(`common.flour.${value}`),
  }));
  return <SelectField options={options} {...props} />;
}
