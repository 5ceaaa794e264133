import { savePermissionRequested } from '@/features/reminders/reminderPermission';

import type { Scenario } from './scenario';

/** Combine one with a scenario that has a running bake: `?scenario=sample,reminders-inexact`. */
export const reminderScenarios: Record<string, Scenario> = {
  'reminders-denied': ({ database, reminders }) => {
    savePermissionRequested(database);
    reminders.permission = 'denied';
  },
  'reminders-inexact': ({ reminders }) => {
    reminders.permission = 'inexact';
  },
};
