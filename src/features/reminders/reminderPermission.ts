import { z } from 'zod';

import { findStoredValue, saveStoredValue } from '@/db/storedValueRepository';
import type { Database } from '@/services/database';
import type { ReminderPermission } from '@/services/reminders';
import type { Services } from '@/services/services';
import { getSettings } from '@/state/settingsStore';

import { requestReconciliation } from './reminderStore';

const HAS_REQUESTED_KEY = { name: 'hasRequestedReminderPermission', schema: z.boolean() };

export function hasRequestedPermission(database: Database): boolean {
  return findStoredValue(database, HAS_REQUESTED_KEY) ?? false;
}

export function savePermissionRequested(database: Database): void {
  saveStoredValue(database, HAS_REQUESTED_KEY, true);
}

/** Android reports `denied` before the first request, which the stored flag corrects. */
export async function getReminderPermission(services: Services): Promise<ReminderPermission> {
  const permission = await services.reminders.permissionStatus();
  if (permission !== 'denied') return permission;
  return hasRequestedPermission(services.database) ? 'denied' : 'undetermined';
}

/** Takes the baker to whichever prompt or settings page grants what is missing. */
export async function requestMissingPermission(services: Services): Promise<void> {
  const permission = await getReminderPermission(services);
  if (permission === 'denied') await services.system.openAppSettings();
  if (permission === 'inexact') await services.reminders.requestPermission('exactAlarms');
  if (permission === 'undetermined') {
    await services.reminders.requestPermission('notifications');
    savePermissionRequested(services.database);
  }
  requestReconciliation();
}

/**
 * Shows the system's prompt unless it has been shown before or reminders are switched off. It never
 * rejects: after a failure the banner offers the prompt again.
 */
export async function requestReminderPermissionOnce(services: Services): Promise<void> {
  try {
    const isUndetermined = (await getReminderPermission(services)) === 'undetermined';
    if (isUndetermined && getSettings().notificationsOn) await requestMissingPermission(services);
  } catch (error) {
    console.error('Requesting the notification permission failed', error);
  }
}
