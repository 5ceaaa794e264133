import { z } from 'zod';

import { listRunningBakes } from '@/db/bakeRepository';
import { findStoredValue, saveStoredValue } from '@/db/storedValueRepository';
import { confirmBakeEvent, delayBake } from '@/features/bakes/bakeActions';
import { getLocalization } from '@/i18n/localization';
import type { ReminderEvent } from '@/services/reminders';
import type { Services } from '@/services/services';
import { showToast } from '@/ui/overlay/toast';

import { getBakeLink } from './links';
import { useReminderStore } from './reminderStore';

const LAST_DELAYED_KEY = { name: 'lastDelayedNotificationId', schema: z.string() };

/** Delay is not idempotent, and the system can report one press twice. */
function delayBakeOnce(services: Services, bakeId: string, notificationId: string): void {
  const { database } = services;
  if (findStoredValue(database, LAST_DELAYED_KEY) === notificationId) return;
  database.write([], () => {
    saveStoredValue(database, LAST_DELAYED_KEY, notificationId);
    delayBake(services, bakeId);
  });
}

function applyBakeAction(services: Services, event: ReminderEvent): void {
  const bake = listRunningBakes(services.database).find(({ id }) => getBakeLink(id) === event.link);
  if (!bake) return;
  if (event.type === 'delay') delayBakeOnce(services, bake.id, event.notificationId);
  else confirmBakeEvent(services, bake.id, event.stepId);
}

/** It needs no screen. An action on a bake that has ended does nothing. */
export function applyReminderEvent(services: Services, event: ReminderEvent): void {
  if (event.type === 'open') useReminderStore.setState({ pendingLink: event.link });
  if (event.type !== 'done' && event.type !== 'delay') return;
  try {
    applyBakeAction(services, event);
  } catch (error) {
    console.error(`Applying ${event.type} for notification ${event.notificationId} failed`, error);
    showToast({ tone: 'error', message: getLocalization().t('common.actionFailed') });
  }
}
