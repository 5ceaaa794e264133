import type { ReactNode } from 'react';

import { DataSettings } from '@/features/backup/DataSettings';
import { SubscriptionSettings } from '@/features/paywall/SubscriptionSettings';
import { SupportSettings } from '@/features/paywall/SupportSettings';
import { PlannerSettings } from '@/features/planner/PlannerSettings';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { WidgetSettings } from '@/features/widgets/WidgetSettings';
import { useLocalization } from '@/i18n/localization';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { StackScreen } from '@/ui/screen/StackScreen';
import { Section } from '@/ui/Section';

import { AppearanceSettings, UnitSettings } from './PreferenceSections';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <StackScreen title={t('common.settings')} overline={t('common.appName')}>
      <ScrollBody>
        <SubscriptionSettings />
        <Section title={t('settings.kitchen')}>
          <UnitSettings />
          <PlannerSettings />
        </Section>
        <ReminderSettings />
        <WidgetSettings />
        <AppearanceSettings />
        <DataSettings />
        <SupportSettings />
      </ScrollBody>
    </StackScreen>
  );
}
