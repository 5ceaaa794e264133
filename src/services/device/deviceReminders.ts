import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import {
  getNotificationId,
  isPermissionGranted,
  type ReminderDetails,
  type ReminderEvent,
  type Reminders,
} from '../reminders';
import {
  escapeNotificationText,
  getChannelPermission,
  MIN_TRIGGER_LEAD_MS,
  notifeeEvents,
  OPEN_ACTION_ID,
  registerNotifeeHandlers,
  SMALL_ICON,
} from './notifeeSupport';

const CHANNEL_ID = 'reminders';

/** Separates reminders from the Android countdown, which is a trigger notification too. */
const NATIVE_ID_PREFIX = 'reminder:';

function getCategoryId({ actions }: ReminderDetails): string {
  return ['reminder', ...actions.map(({ id }) => id)].join('-');
}

function buildNotification(
  stepId: string,
  at: number,
  title: string,
  details: ReminderDetails,
): Notification {
  const notificationId = getNotificationId(stepId, at);
  const body = escapeNotificationText(details.body);
  return {
    id: NATIVE_ID_PREFIX + notificationId,
    title: escapeNotificationText(title),
    body,
    data: { notificationId, stepId, link: details.link },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      timestamp: at,
      showTimestamp: true,
      pressAction: { id: OPEN_ACTION_ID },
      actions: details.actions.map(({ id, label }) => ({ title: label, pressAction: { id } })),
    },
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      categoryId: getCategoryId(details),
      threadId: details.link,
    },
  };
}

function listEventTypes({ type, detail }: Event): ReminderEvent['type'][] {
  if (type === EventType.DELIVERED) return ['delivered'];
  if (type === EventType.PRESS) return ['open'];
  const actionId = detail.pressAction?.id;
  if (type !== EventType.ACTION_PRESS || (actionId !== 'done' && actionId !== 'delay')) return [];
  // An iOS action brings the app to the foreground, which then shows the result.
  return Platform.OS === 'ios' ? [actionId, 'open'] : [actionId];
}

/** A tap on the Android countdown opens its link in the same way. It has no step. */
function parseEvents(event: Event): ReminderEvent[] {
  const { notificationId, stepId, link } = event.detail.notification?.data ?? {};
  if (typeof notificationId !== 'string' || typeof link !== 'string') return [];
  if (typeof stepId === 'string') {
    return listEventTypes(event).map((type) => ({ type, notificationId, stepId, link }));
  }
  return event.type === EventType.PRESS ? [{ type: 'open', notificationId, stepId: '', link }] : [];
}

export function createDeviceReminders(): Reminders {
  const iosCategories = new Map<string, IOSNotificationCategory>();

  async function registerPresentation(details: ReminderDetails): Promise<void> {
    if (Platform.OS === 'android') {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: details.channelName,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PUBLIC,
        sound: 'default',
      });
      return;
    }
    // Registering replaces all categories, so a reminder without actions must not register.
    if (details.actions.length === 0) return;
    const id = getCategoryId(details);
    // iOS does not reliably deliver a background action to an app that it has terminated.
    const actions = details.actions.map(({ id, label }) => ({
      id,
      title: label,
      foreground: true,
    }));
    iosCategories.set(id, { id, actions });
    await notifee.setNotificationCategories([...iosCategories.values()]);
  }

  registerNotifeeHandlers();

  return {
    async schedule(stepId, at, title, details) {
      const permission = await getChannelPermission(CHANNEL_ID);
      if (!isPermissionGranted(permission)) return null;
      await registerPresentation(details);
      if (at < Date.now() + MIN_TRIGGER_LEAD_MS) return null;
      // Without the permission, Android stores an exact trigger and silently sets no alarm.
      const alarmType =
        permission === 'granted'
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(buildNotification(stepId, at, title, details), {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        alarmManager: { type: alarmType },
      });
      return getNotificationId(stepId, at);
    },
    cancel: (notificationId) => notifee.cancelNotification(NATIVE_ID_PREFIX + notificationId),
    permissionStatus: () => getChannelPermission(CHANNEL_ID),
    async listPendingIds() {
      const nativeIds = await notifee.getTriggerNotificationIds();
      return nativeIds
        .filter((id) => id.startsWith(NATIVE_ID_PREFIX))
        .map((id) => id.slice(NATIVE_ID_PREFIX.length));
    },
    async requestPermission(kind) {
      if (kind === 'exactAlarms') await notifee.openAlarmPermissionSettings();
      else await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    onEvent: (listener) =>
      notifeeEvents.add(async (notifeeEvent) => {
        for (const event of parseEvents(notifeeEvent)) await listener(event);
      }),
  };
}
