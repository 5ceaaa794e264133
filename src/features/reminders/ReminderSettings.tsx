import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { updateSettings } from '@/db/settingsRepository';
import { useLocalization } from '@/i18n/localization';
import type { ReminderPermission } from '@/services/reminders';
import { useServices } from '@/services/ServicesProvider';
import { useSetting } from '@/state/settingsStore';
import { Icon } from '@/ui/Icon';
import { ListCard, ListRow, SwitchRow } from '@/ui/ListRow';
import { runAction } from '@/ui/overlay/toast';
import { Section } from '@/ui/Section';

import { ReminderBanner } from './ReminderBanner';
import { requestMissingPermission, requestReminderPermissionOnce } from './reminderPermission';
import { useReminderStore } from './reminderStore';
import { sendTestReminder } from './sendTestReminder';

function PermissionRow({ permission }: { permission: ReminderPermission }): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const isGranted = permission === 'granted';
  return (
    <ListRow
      title={t('reminders.settings.permission')}
      subtitle={t(`reminders.settings.status.${permission}`)}
      accessory={isGranted ? <Icon icon={Check} color="secondaryText" /> : undefined}
      onPress={() =>
        runAction(() =>
          isGranted ? services.system.openAppSettings() : requestMissingPermission(services),
        )
      }
    />
  );
}

export function ReminderSettings(): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const isEnabled = useSetting('notificationsOn');
  const permission = useReminderStore((state) => state.permission);

  async function setEnabled(notificationsOn: boolean): Promise<void> {
    updateSettings(services.database, { notificationsOn });
    await requestReminderPermissionOnce(services);
  }

  return (
    <Section title={t('reminders.title')}>
      <ReminderBanner />
      <ListCard>
        <SwitchRow
          title={t('reminders.settings.notifications')}
          subtitle={t('reminders.settings.notificationsHint')}
          isOn={isEnabled}
          onChange={(isOn) => runAction(() => setEnabled(isOn))}
        />
        {permission !== null && <PermissionRow permission={permission} />}
        {isEnabled && (
          <ListRow
            title={t('reminders.test.send')}
            accessory={<Icon icon={BellRing} color="textMuted" />}
            onPress={() => runAction(() => sendTestReminder(services))}
          />
        )}
      </ListCard>
    </Section>
  );
}
