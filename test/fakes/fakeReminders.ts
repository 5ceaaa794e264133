import type { Clock } from '@/services/clock';
import type { Reminders } from '@/services/reminders';

export function createFakeReminders(_clock: Clock): Reminders {
  return {};
}
