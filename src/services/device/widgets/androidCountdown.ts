import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import { SECOND_MS } from '@/domain/time';

import { isPermissionGranted } from '../../reminders';
import type { PublicationResult, WidgetEntry, WidgetPublication } from '../../widgets';
import {
  escapeNotificationText,
  getChannelPermission,
  OPEN_ACTION_ID,
  SMALL_ICON,
} from '../notifeeSupport';

const CHANNEL_ID = 'countdown';
const NOTIFICATION_ID = 'countdown';

function buildNotification({ at, content }: WidgetEntry, source: 'app' | 'trigger'): Notification {
  const { countdown } = content;
  return {
    id: NOTIFICATION_ID,
    title: escapeNotificationText(`${content.title} · ${content.subject}`),
    body: escapeNotificationText(
      countdown ? content.summary : `${content.value} · ${content.valueCaption}`,
    ),
    data: { notificationId: NOTIFICATION_ID, link: content.link, source },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON,
      color: content.palettes.light.fill,
      category: AndroidCategory.PROGRESS,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // Android 7 has no channels, and would apply the default sound and vibration.
      importance: AndroidImportance.LOW,
      pressAction: { id: OPEN_ACTION_ID },
      ...(countdown && {
        timestamp: countdown.endAt,
        showChronometer: true,
        chronometerDirection: 'down',
        // A chronometer counts on below zero, so it is removed just before the next entry shows.
        timeoutAfter: Math.max(countdown.endAt - at - SECOND_MS, SECOND_MS),
      }),
    },
  };
}

/** True when the system has replaced the countdown with the next entry, and needs another. */
export function isCountdownTriggerEvent({ type, detail }: Event): boolean {
  return type === EventType.DELIVERED && detail.notification?.data?.source === 'trigger';
}

/** Shows the current entry as an ongoing notification, and schedules the next one to replace it. */
export async function publishCountdown(publication: WidgetPublication): Promise<PublicationResult> {
  const { timeline, isLiveCountdownOn, channelName } = publication;
  const [entry, nextEntry] = timeline;
  const showsEntry = isLiveCountdownOn && entry.content.isLive;
  const showsNextEntry = isLiveCountdownOn && nextEntry?.content.isLive === true;
  if (!showsEntry) await notifee.cancelDisplayedNotification(NOTIFICATION_ID);
  if (!showsNextEntry) await notifee.cancelTriggerNotification(NOTIFICATION_ID);
  if (!showsEntry && !showsNextEntry) return { isLiveCountdownBlocked: false };

  const permission = await getChannelPermission(CHANNEL_ID);
  if (!isPermissionGranted(permission)) return { isLiveCountdownBlocked: true };
  // It makes no sound, but a low importance can keep a notification off the lock screen.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
  });
  if (showsEntry) await notifee.displayNotification(buildNotification(entry, 'app'));
  if (showsNextEntry) {
    await notifee.createTriggerNotification(buildNotification(nextEntry, 'trigger'), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(nextEntry.at, Date.now() + SECOND_MS),
      // Alarms that fire in Doze are rate limited, and that allowance is kept for the reminders.
      alarmManager: { type: permission === 'granted' ? AlarmType.SET_EXACT : AlarmType.SET },
    });
  }
  return { isLiveCountdownBlocked: false };
}
