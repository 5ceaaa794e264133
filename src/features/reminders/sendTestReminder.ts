import { SECOND_MS } from '@/domain/time';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { showToast } from '@/ui/overlay/toast';

import { requestReminderPermissionOnce } from './reminderPermission';

export const TEST_REMINDER_ID = 'test-reminder';

/** Long enough to lock the phone first. */
const TEST_DELAY_SECONDS = 5;

export async function sendTestReminder(services: Services): Promise<void> {
  const { t } = getLocalization();
  await requestReminderPermissionOnce(services);
  const notificationId = await services.reminders.schedule(
    TEST_REMINDER_ID,
    services.clock.getNow() + TEST_DELAY_SECONDS * SECOND_MS,
    t('reminders.test.title'),
    {
      body: t('reminders.test.body'),
      link: '/settings',
      actions: [],
      channelName: t('reminders.title'),
    },
  );
  showToast(
    notificationId === null
      ? { tone: 'error', message: t('reminders.test.blocked') }
      : { message: t('reminders.test.scheduled', { seconds: TEST_DELAY_SECONDS }) },
  );
}
