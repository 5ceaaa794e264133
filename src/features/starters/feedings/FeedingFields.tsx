import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { FEEDING_RANGES, storageSchema, type Feeding } from '@/domain/starters/feeding';
import { findPresetMultiplier, PRESET_MULTIPLIERS } from '@/domain/starters/feedingRules';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Field } from '@/ui/form/Field';
import { NumberField } from '@/ui/form/NumberField';
import { FlourTypeField, PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { Column, Row } from '@/ui/layout';
import { pickDateTime } from '@/ui/overlay/pickDateTime';
import { runAction } from '@/ui/overlay/toast';
import { SegmentedControl } from '@/ui/SegmentedControl';

const WEIGHT_FIELDS = [
  { name: 'seedG', labelKey: 'common.formula.starter' },
  { name: 'flourG', labelKey: 'common.formula.flour' },
  { name: 'waterG', labelKey: 'common.formula.water' },
] as const;

interface FeedingFieldsProps {
  form: UseFormReturn<Feeding>;
}

/** A field in a wrapping row, which it leaves when it would be narrower than `minWidth` at 100% text. */
function FieldCell({ minWidth, children }: { minWidth: number; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }}>
      {children}
    </Column>
  );
}

function TimeField({ form: { control, trigger } }: FeedingFieldsProps): ReactNode {
  const { clock, dateTimePicker } = useServices();
  const { t, formatDayTime } = useLocalization();
  const { field, fieldState } = useController({ control, name: 'fedAt' });
  const label = t('starters.feeding.time');

  async function pickTime(): Promise<void> {
    const request = { title: label, value: field.value, max: clock.getNow() };
    const fedAt = await pickDateTime(dateTimePicker, { ...request, mode: 'datetime' });
    if (fedAt === null) return;
    field.onChange(fedAt);
    await trigger('fedAt');
  }

  return (
    <PickerField
      label={label}
      valueText={formatDayTime(field.value, clock.getNow())}
      icon={CalendarClock}
      error={fieldState.invalid ? t('starters.feeding.futureTime') : null}
      onPress={pickTime}
    />
  );
}

function WeightFields({ form: { control, setValue, trigger } }: FeedingFieldsProps): ReactNode {
  const { t } = useLocalization();
  const [seedG, flourG, waterG] = useWatch({ control, name: ['seedG', 'flourG', 'waterG'] });

  async function applyPreset(multiplier: number): Promise<void> {
    if (!(await trigger('seedG', { shouldFocus: true }))) return;
    for (const name of ['flourG', 'waterG'] as const) {
      setValue(name, seedG * multiplier, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <Field label={t('starters.feeding.ratio')}>
        <SegmentedControl
          label={t('starters.feeding.ratio')}
          options={PRESET_MULTIPLIERS.map((value) => ({ value, label: `1:${value}:${value}` }))}
          value={findPresetMultiplier({ seedG, flourG, waterG })}
          onChange={(multiplier) => runAction(() => applyPreset(multiplier))}
        />
      </Field>
      <Row align="flex-start" wraps>
        {WEIGHT_FIELDS.map(({ name, labelKey }) => (
          <FieldCell key={name} minWidth={104}>
            <NumberField
              control={control}
              name={name}
              label={t(labelKey)}
              quantity="weight"
              range={FEEDING_RANGES.weightG}
            />
          </FieldCell>
        ))}
      </Row>
    </>
  );
}

function ConditionFields({ form: { control } }: FeedingFieldsProps): ReactNode {
  const { t } = useLocalization();
  const { field: flourType } = useController({ control, name: 'flourType' });
  const { field: storage } = useController({ control, name: 'storage' });
  return (
    <>
      <FlourTypeField
        label={t('starters.feeding.flourType')}
        value={flourType.value}
        onChange={flourType.onChange}
      />
      <Row align="flex-start" wraps>
        <FieldCell minWidth={112}>
          <NumberField
            control={control}
            name="tempC"
            label={t('starters.feeding.temperature')}
            quantity="temperature"
            range={FEEDING_RANGES.tempC}
          />
        </FieldCell>
        <FieldCell minWidth={160}>
          <Field label={t('starters.feeding.storage')}>
            <SegmentedControl
              label={t('starters.feeding.storage')}
              options={storageSchema.options.map((value) => ({
                value,
                label: t(`starters.feeding.${value}`),
              }))}
              value={storage.value}
              onChange={storage.onChange}
            />
          </Field>
        </FieldCell>
      </Row>
    </>
  );
}

export function FeedingFields({ form }: FeedingFieldsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <TimeField form={form} />
      <WeightFields form={form} />
      <ConditionFields form={form} />
      <Row align="flex-start" wraps>
        {(['riseRatio', 'hoursToPeak'] as const).map((name) => (
          <FieldCell key={name} minWidth={130}>
            <NumberField
              control={form.control}
              name={name}
              label={t(`starters.feeding.${name}`)}
              placeholder={t('common.field.optional')}
              quantity={name === 'riseRatio' ? 'ratio' : 'hours'}
              range={FEEDING_RANGES[name]}
            />
          </FieldCell>
        ))}
      </Row>
      <TextField
        control={form.control}
        name="note"
        label={t('starters.feeding.note')}
        placeholder={t('starters.feeding.notePlaceholder')}
        lengthRange={FEEDING_RANGES.noteLength}
        multiline
      />
    </>
  );
}
