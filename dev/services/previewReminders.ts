import type { Clock } from '@/services/clock';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import {
  createMemoryReminders,
  type MemoryReminders,
  type ScheduledReminder,
} from './memoryReminders';

export interface PreviewReminders extends MemoryReminders {
  /** The reminders that have fired and are not dismissed, latest first. */
  useDeliveredReminders: UseBoundStore<StoreApi<ScheduledReminder[]>>;
}

export function createPreviewReminders(clock: Clock): PreviewReminders {
  const reminders = createMemoryReminders(clock);
  const useDeliveredReminders = create<ScheduledReminder[]>(() => []);

  clock.subscribe(() => {
    for (const reminder of reminders.takeDueReminders()) {
      useDeliveredReminders.setState((delivered) => [reminder, ...delivered], true);
      void reminders.emit('delivered', reminder);
    }
  });

  return Object.assign(reminders, { useDeliveredReminders });
}
