import type { Clock } from '@/services/clock';

import { createMemoryReminders } from '../../dev/services/memoryReminders';

/** Permission starts as granted. Calls are recorded, and a reminder fires when the clock passes it. */
export function createFakeReminders(clock: Clock) {
  const reminders = createMemoryReminders(clock);
  clock.subscribe(reminders.takeDueReminders);
  jest.spyOn(reminders, 'schedule');
  jest.spyOn(reminders, 'cancel');
  jest.spyOn(reminders, 'requestPermission');
  return reminders;
}
