import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { findStarter } from '@/db/starterRepository';
import { STARTER_RANGES, starterSchema, type Starter } from '@/domain/starters/starter';
import { ReminderBanner } from '@/features/reminders/ReminderBanner';
import { requestReminderPermissionOnce } from '@/features/reminders/reminderPermission';
import { useLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/form/NumberField';
import { FlourTypeField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { useSheetForm } from '@/ui/form/useSheetForm';
import { Column } from '@/ui/layout';
import { ListCard, SwitchRow } from '@/ui/ListRow';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { MissingStarterScreen } from './MissingStarterScreen';
import { addStarter, updateStarter } from './starterActions';

function createBlankStarter({ createId, clock }: Services): Starter {
  return {
    id: createId(),
    name: '',
    flourType: 'bread',
    hydrationPct: 100,
    createdAt: clock.getNow(),
    archived: false,
    feedingReminderOn: false,
    peakReminderOn: false,
  };
}

function ReminderFields({ control }: { control: Control<Starter> }): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const { field: feedingReminder } = useController({ control, name: 'feedingReminderOn' });
  const { field: peakReminder } = useController({ control, name: 'peakReminderOn' });
  const switches = [
    { key: 'feedingReminder', field: feedingReminder },
    { key: 'peakReminder', field: peakReminder },
  ] as const;
  return (
    <Section title={t('starters.form.reminders')}>
      <ListCard>
        {switches.map(({ key, field }) => (
          <SwitchRow
            key={key}
            title={t(`starters.form.${key}`)}
            subtitle={t(`starters.form.${key}Hint`)}
            isOn={field.value}
            onChange={(isOn) => {
              field.onChange(isOn);
              if (isOn) void requestReminderPermissionOnce(services);
            }}
          />
        ))}
      </ListCard>
      {(feedingReminder.value || peakReminder.value) && <ReminderBanner />}
    </Section>
  );
}

function StarterForm({ starter, isNew }: { starter: Starter; isNew: boolean }): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const form = useSchemaForm(starterSchema, starter);
  const { control } = form;
  const { field: flourType } = useController({ control, name: 'flourType' });
  const { submit } = useSheetForm(form, (values) =>
    isNew ? addStarter(services, values) : updateStarter(services, values),
  );
  return (
    <SheetScreen
      title={t(isNew ? 'starters.form.addTitle' : 'starters.form.editTitle')}
      footer={<Button variant="primary" label={t('common.save')} onPress={submit} fills />}
    >
      <ScrollBody>
        <TextField
          control={control}
          name="name"
          label={t('starters.form.name')}
          placeholder={t('starters.form.namePlaceholder')}
          lengthRange={STARTER_RANGES.nameLength}
          autoCapitalize="words"
        />
        <FlourTypeField
          label={t('starters.feeding.flourType')}
          value={flourType.value}
          onChange={flourType.onChange}
        />
        <Column gap="xs">
          <NumberField
            control={control}
            name="hydrationPct"
            label={t('common.formula.hydration')}
            quantity="percent"
            range={STARTER_RANGES.hydrationPct}
          />
          <Text variant="caption" color="textMuted">
            {t('starters.form.hydrationHint')}
          </Text>
        </Column>
        <ReminderFields control={control} />
      </ScrollBody>
    </SheetScreen>
  );
}

/** Without `starterId` the form adds a starter. */
export function StarterFormScreen({ starterId }: { starterId?: string }): ReactNode {
  const services = useServices();
  const isNew = starterId === undefined;
  const [starter] = useState(() =>
    isNew ? createBlankStarter(services) : findStarter(services.database, starterId),
  );
  return starter ? <StarterForm starter={starter} isNew={isNew} /> : <MissingStarterScreen />;
}
