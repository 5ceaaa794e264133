/**
 * `inexact`: Android allows notifications but not exact alarms, so a reminder can be an hour late.
 * Android reports `denied` before the first request, and never `undetermined`.
 */
export type ReminderPermission = 'granted' | 'inexact' | 'denied' | 'undetermined';

interface ReminderAction {
  id: 'done' | 'delay';
  label: string;
}

export interface ReminderDetails {
  body: string;
  /** The route that a tap opens. */
  link: string;
  actions: ReminderAction[];
  /** The translated name under which Android's settings list all reminders. */
  channelName: string;
}

export interface ReminderEvent {
  /** `delivered` is reported on Android, and on iOS only while the app is in the foreground. */
  type: ReminderAction['id'] | 'open' | 'delivered';
  notificationId: string;
  stepId: string;
  link: string;
}

/** In the background, the system keeps the process alive until the returned promise settles. */
type ReminderListener = (event: ReminderEvent) => Promise<void>;

export interface Reminders {
  /**
   * Resolves to `getNotificationId(stepId, at)`, and replaces a pending reminder with that id.
   * Resolves to null without permission, and when `at` is not in the future.
   */
  schedule: (
    stepId: string,
    at: number,
    title: string,
    details: ReminderDetails,
  ) => Promise<string | null>;
  cancel: (notificationId: string) => Promise<void>;
  permissionStatus: () => Promise<ReminderPermission>;
  listPendingIds: () => Promise<string[]>;
  /** Android grants `exactAlarms` on a settings page, which this opens. */
  requestPermission: (kind: 'notifications' | 'exactAlarms') => Promise<void>;
  /** An event can arrive twice, or never. */
  onEvent: (listener: ReminderListener) => () => void;
}

/** A moved reminder gets a new id, because cancelling and recreating one id races on Android. */
export function getNotificationId(stepId: string, at: number): string {
  return `${stepId}@${at}`;
}

export function isPermissionGranted(permission: ReminderPermission): boolean {
  return permission === 'granted' || permission === 'inexact';
}
