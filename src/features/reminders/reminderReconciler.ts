import { HOUR_MS } from '@/domain/time';
import { getLocalization } from '@/i18n/localization';
import { getNotificationId, isPermissionGranted } from '@/services/reminders';
import type { Services } from '@/services/services';
import { getSettings } from '@/state/settingsStore';

import { listReminders, type Reminder } from './listReminders';
import { getReminderPermission } from './reminderPermission';
import { useReminderStore } from './reminderStore';
import { TEST_REMINDER_ID } from './sendTestReminder';

/** Android holds 50 triggers and iOS 64. The test reminder and the countdown take the other two. */
const MAX_PENDING_REMINDERS = 48;

/** An inexact Android alarm can be this late, and must not be cancelled while it is on its way. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export interface ReminderReconciler {
  /** Makes the system's pending reminders equal to the database's. Runs must not overlap. */
  reconcile: () => Promise<void>;
  /** Makes the next run rewrite every reminder: the system can drop or shift them unnoticed. */
  invalidate: () => void;
}

function getReminderId({ eventId, at }: Reminder): string {
  return getNotificationId(eventId, at);
}

/** Runs every operation in turn, then throws the first error, so that one failure loses one reminder. */
async function runOperations(operations: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const operation of operations) {
    await operation().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

export function createReminderReconciler(services: Services): ReminderReconciler {
  const { reminders, database, clock } = services;
  // The system lists ids only, so the content that each id was written with is remembered here.
  let writtenContents = new Map<string, string>();

  async function updatePendingReminders(): Promise<void> {
    const permission = await getReminderPermission(services);
    const now = clock.getNow();
    const allReminders = getSettings().notificationsOn
      ? listReminders(database, getLocalization(), now - MAX_DELIVERY_DELAY_MS)
      : [];
    const upcoming = allReminders.filter(({ at }) => at > now).slice(0, MAX_PENDING_REMINDERS);
    const late = allReminders.filter(({ at }) => at <= now);
    useReminderStore.setState({ permission, hasUpcomingReminders: upcoming.length > 0 });

    const previousContents = writtenContents;
    const contents = new Map<string, string>();
    writtenContents = contents;
    const pendingIds = await reminders.listPendingIds();

    async function writeReminder(reminder: Reminder): Promise<void> {
      const { eventId, at } = reminder;
      const { title, details } = reminder.buildContent();
      const id = getReminderId(reminder);
      // The permission decides the kind of Android alarm.
      const content = JSON.stringify([title, details, permission]);
      const isCurrent = pendingIds.includes(id) && previousContents.get(id) === content;
      if (!isCurrent) await reminders.schedule(eventId, at, title, details);
      contents.set(id, content);
    }

    const expectedIds = new Set([...late, ...upcoming].map(getReminderId));
    const obsoleteIds = pendingIds.filter(
      (id) => !expectedIds.has(id) && !id.startsWith(TEST_REMINDER_ID),
    );
    const schedulable = isPermissionGranted(permission) ? upcoming : [];
    await runOperations([
      ...obsoleteIds.map((id) => () => reminders.cancel(id)),
      ...schedulable.map((reminder) => () => writeReminder(reminder)),
    ]);
  }

  return {
    async reconcile() {
      try {
        await updatePendingReminders();
        useReminderStore.setState({ hasSchedulingFailed: false });
      } catch (error) {
        console.error('Reconciling the reminders failed', error);
        useReminderStore.setState({ hasSchedulingFailed: true });
      }
    },
    invalidate() {
      writtenContents = new Map();
    },
  };
}
