import type { Reminders } from '../reminders';

export function createDeviceReminders(): Reminders {
  return {};
}
