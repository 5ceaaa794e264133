import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { BAKE_LOG_RANGES } from '@/domain/journal/bakeLog';
import type { BakeLogFormValues } from '@/domain/journal/bakeLogForm';
import { RATING_FIELDS } from '@/domain/journal/comparison';
import { RECIPE_RANGES, type Appearance } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Confetti } from '@/ui/Confetti';
import { PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { BreadIllustration } from '@/ui/illustrations/BreadIllustration';
import { Column, Row } from '@/ui/layout';
import { pickDateTime } from '@/ui/overlay/pickDateTime';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Text } from '@/ui/Text';

import type { LogBakeTarget } from '../journalNavigation';
import { MissingEntryScreen } from '../MissingEntryScreen';
import { RatingControl } from '../RatingControl';
import { ConditionFields } from './ConditionFields';
import { loadFormSource, type FormSource } from './loadFormSource';
import { PhotoFields } from './PhotoFields';
import { useBakeLogForm } from './useBakeLogForm';

const MIN_BAKED_AT = Date.UTC(1980, 0);

function Celebration({ appearance }: { appearance: Appearance }): ReactNode {
  const { t } = useLocalization();
  return (
    <Card tone="highlight" style={{ zIndex: 1, padding: spacing.md }}>
      <Row gap="md">
        <View>
          <BreadIllustration appearance={appearance} size={76} />
          <Confetti />
        </View>
        <Column gap="none" fills>
          <Text variant="title">{t('journal.form.celebrationTitle')}</Text>
          <Text>{t('journal.form.celebrationMessage')}</Text>
        </Column>
      </Row>
    </Card>
  );
}

function BakedAtField({ control }: { control: Control<BakeLogFormValues> }): ReactNode {
  const { clock, dateTimePicker } = useServices();
  const { t, formatDay } = useLocalization();
  const { value, onChange } = useController({ control, name: 'bakedAt' }).field;
  const title = t('journal.form.bakedOn');

  async function chooseDate(): Promise<void> {
    const max = clock.getNow();
    const bakedAt = await pickDateTime(dateTimePicker, {
      title,
      mode: 'date',
      value,
      min: MIN_BAKED_AT,
      max,
    });
    // The picker keeps the time of day, which on today's date can be ahead of the clock.
    if (bakedAt !== null) onChange(Math.min(bakedAt, max));
  }

  return (
    <PickerField
      label={title}
      icon={Calendar}
      valueText={formatDay(value, clock.getNow())}
      onPress={chooseDate}
    />
  );
}

function LogBakeForm({ source }: { source: FormSource }): ReactNode {
  const { t } = useLocalization();
  const { form, photoEditor, submit } = useBakeLogForm(source);
  const { initialValues, isNewEntry, isRestoredDraft } = source;
  const isFinishedBake = isNewEntry && !isRestoredDraft && initialValues.bakeId !== null;
  return (
    <SheetScreen
      title={t(isNewEntry ? 'journal.form.newTitle' : 'journal.form.editTitle')}
      footer={
        <Button
          variant="primary"
          label={t(isNewEntry ? 'journal.form.save' : 'common.save')}
          isDisabled={photoEditor.isAdding}
          onPress={submit}
          fills
        />
      }
    >
      <ScrollBody>
        {isFinishedBake && <Celebration appearance={initialValues.appearance} />}
        {isRestoredDraft && <Banner tint="positive" message={t('journal.form.restored')} />}
        <TextField
          control={form.control}
          name="title"
          label={t('journal.form.name')}
          placeholder={t('journal.form.namePlaceholder')}
          lengthRange={RECIPE_RANGES.titleLength}
        />
        <PhotoFields form={form} editor={photoEditor} />
        <Card>
          {RATING_FIELDS.map((name) => (
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field }) => (
                <RatingControl field={name} rating={field.value} onChange={field.onChange} />
              )}
            />
          ))}
          {isNewEntry && (
            <Text variant="caption" color="textMuted">
              {t('journal.rating.hint')}
            </Text>
          )}
        </Card>
        <TextField
          control={form.control}
          name="notes"
          label={t('journal.notes')}
          placeholder={t('journal.form.notesPlaceholder')}
          lengthRange={BAKE_LOG_RANGES.notesLength}
          multiline
        />
        <BakedAtField control={form.control} />
        <ConditionFields control={form.control} />
      </ScrollBody>
    </SheetScreen>
  );
}

export function LogBakeScreen(target: LogBakeTarget): ReactNode {
  const services = useServices();
  const [source] = useState(() => loadFormSource(services, target));
  return source ? <LogBakeForm source={source} /> : <MissingEntryScreen />;
}
