import type { ReactNode } from 'react';

import { updateSettings } from '@/db/settingsRepository';
import type { Settings } from '@/domain/settings';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useSettingsStore } from '@/state/settingsStore';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/form/Field';
import { SelectField } from '@/ui/form/PickerField';
import { ListCard, SwitchRow } from '@/ui/ListRow';
import { runAction } from '@/ui/overlay/toast';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh-Hans', label: '简体中文' },
  { value: 'zh-Hant', label: '繁體中文' },
] as const;

const TEMP_SCALE_OPTIONS = [
  { value: 'celsius', label: '°C' },
  { value: 'fahrenheit', label: '°F' },
] as const;

function useEditableSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { database } = useServices();
  const settings = useSettingsStore((state) => state.settings);
  return [settings, (changes) => runAction(() => updateSettings(database, changes))];
}

export function UnitSettings(): ReactNode {
  const { t } = useLocalization();
  const [settings, saveChanges] = useEditableSettings();
  return (
    <Card>
      <Field label={t('settings.units')}>
        <SegmentedControl
          label={t('settings.units')}
          options={[
            { value: 'metric', label: t('settings.metric') },
            { value: 'imperial', label: t('settings.imperial') },
          ]}
          value={settings.units}
          onChange={(units) => saveChanges({ units })}
        />
      </Field>
      <Field label={t('settings.tempScale')}>
        <SegmentedControl
          label={t('settings.tempScale')}
          options={TEMP_SCALE_OPTIONS}
          value={settings.tempScale}
          onChange={(tempScale) => saveChanges({ tempScale })}
        />
      </Field>
    </Card>
  );
}

export function AppearanceSettings(): ReactNode {
  const { t } = useLocalization();
  const [settings, saveChanges] = useEditableSettings();
  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <Field label={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            options={[
              { value: 'system', label: t('settings.system') },
              { value: 'light', label: t('settings.light') },
              { value: 'dark', label: t('settings.dark') },
            ]}
            value={settings.theme}
            onChange={(theme) => saveChanges({ theme })}
          />
        </Field>
        <SelectField
          label={t('settings.language')}
          options={[{ value: 'system', label: t('settings.system') }, ...LANGUAGE_OPTIONS]}
          value={settings.language}
          onChange={(language) => saveChanges({ language })}
        />
      </Card>
      <ListCard>
        <SwitchRow
          title={t('settings.haptics')}
          subtitle={t('settings.hapticsHint')}
          isOn={settings.hapticsOn}
          onChange={(hapticsOn) => saveChanges({ hapticsOn })}
        />
        <SwitchRow
          title={t('settings.largeControls')}
          subtitle={t('settings.largeControlsHint')}
          isOn={settings.largeControlsOn}
          onChange={(largeControlsOn) => saveChanges({ largeControlsOn })}
        />
      </ListCard>
    </Section>
  );
}
