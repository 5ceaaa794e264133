import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createAsyncListeners } from '../asyncListeners';
import type { ReminderPermission } from '../reminders';

/** The drawable that plugins/withReminders.ts adds. */
export const SMALL_ICON = 'notification_icon';

/** Android opens the app on a tap only when the press action has this id. */
export const OPEN_ACTION_ID = 'default';

/** Notifee throws for a trigger that is not in the future when it validates it. */
export const MIN_TRIGGER_LEAD_MS = 250;

// Notifee keeps one background handler, which reminders and the Android countdown share.
export const notifeeEvents = createAsyncListeners<Event>();

function logEventError(error: unknown): void {
  console.error('Handling a notification event failed', error);
}

/** Android drops the press event of a cold start when JavaScript is not listening yet. */
async function emitInitialPress(): Promise<void> {
  const detail = await notifee.getInitialNotification();
  // A relaunch from the recent apps repeats the old notification, without its press action.
  if (detail?.pressAction?.id !== OPEN_ACTION_ID) return;
  await notifeeEvents.emit({ type: EventType.PRESS, detail });
}

/** Call it once, during bundle evaluation: the system also starts the bundle for an event. */
export function registerNotifeeHandlers(): void {
  notifee.onBackgroundEvent(notifeeEvents.emit);
  notifee.onForegroundEvent((event) => void notifeeEvents.emit(event).catch(logEventError));
  if (Platform.OS === 'android') emitInitialPress().catch(logEventError);
}

/** A blocked Android channel counts as denied. */
export async function getChannelPermission(channelId: string): Promise<ReminderPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  if (await notifee.isChannelBlocked(channelId)) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

/** Notifee parses text as HTML on Android, and titles are typed by the baker. */
export function escapeNotificationText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
