import { createAsyncListeners } from '@/services/asyncListeners';
import type { Clock } from '@/services/clock';
import {
  getNotificationId,
  isPermissionGranted,
  type ReminderDetails,
  type ReminderEvent,
  type ReminderPermission,
  type Reminders,
} from '@/services/reminders';

export interface ScheduledReminder extends ReminderDetails {
  notificationId: string;
  stepId: string;
  at: number;
  title: string;
}

export interface MemoryReminders extends Reminders {
  permission: ReminderPermission;
  /** What the baker answers to the system's prompt. */
  promptAnswer: ReminderPermission;
  /** While set, `schedule` and `cancel` reject with it. */
  failure: Error | null;
  /** Soonest first. */
  listPending: () => ScheduledReminder[];
  /** Removes and returns the pending reminders whose time has come. */
  takeDueReminders: () => ScheduledReminder[];
  emit: (type: ReminderEvent['type'], reminder: ScheduledReminder) => Promise<void>;
}

/** The system's notification scheduler in memory, for the preview and for tests. */
export function createMemoryReminders(clock: Clock): MemoryReminders {
  const pendingReminders = new Map<string, ScheduledReminder>();
  const listeners = createAsyncListeners<ReminderEvent>();

  const reminders: MemoryReminders = {
    permission: 'granted',
    promptAnswer: 'granted',
    failure: null,
    schedule(stepId, at, title, details) {
      if (reminders.failure) return Promise.reject(reminders.failure);
      if (!isPermissionGranted(reminders.permission) || at <= clock.getNow()) {
        return Promise.resolve(null);
      }
      const notificationId = getNotificationId(stepId, at);
      pendingReminders.set(notificationId, { notificationId, stepId, at, title, ...details });
      return Promise.resolve(notificationId);
    },
    cancel(notificationId) {
      if (reminders.failure) return Promise.reject(reminders.failure);
      pendingReminders.delete(notificationId);
      return Promise.resolve();
    },
    permissionStatus: () => Promise.resolve(reminders.permission),
    listPendingIds: () => Promise.resolve([...pendingReminders.keys()]),
    requestPermission(kind) {
      const promptingStatus = kind === 'notifications' ? 'undetermined' : 'inexact';
      if (reminders.permission === promptingStatus) reminders.permission = reminders.promptAnswer;
      return Promise.resolve();
    },
    onEvent: listeners.add,
    listPending: () => [...pendingReminders.values()].sort((first, second) => first.at - second.at),
    takeDueReminders() {
      const dueReminders = reminders.listPending().filter(({ at }) => at <= clock.getNow());
      for (const { notificationId } of dueReminders) pendingReminders.delete(notificationId);
      return dueReminders;
    },
    emit: (type, { notificationId, stepId, link }) =>
      listeners.emit({ type, notificationId, stepId, link }),
  };
  return reminders;
}
