import { create } from 'zustand';

import type { ReminderPermission } from '@/services/reminders';

interface ReminderState {
  /** Null until the first reconciliation has read it. */
  permission: ReminderPermission | null;
  /** Whether the database holds anything to be reminded of. */
  hasUpcomingReminders: boolean;
  hasSchedulingFailed: boolean;
  /** The route of a tapped reminder, until the navigator has opened it. */
  pendingLink: string | null;
  /** An increase starts a reconciliation that rewrites every reminder and widget. */
  requestCount: number;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  hasUpcomingReminders: false,
  hasSchedulingFailed: false,
  pendingLink: null,
  requestCount: 0,
}));

export function requestReconciliation(): void {
  useReminderStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
