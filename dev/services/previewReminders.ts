import type { Clock } from '@/services/clock';
import type { Reminders } from '@/services/reminders';

export type PreviewReminders = Reminders;

export function createPreviewReminders(_clock: Clock): PreviewReminders {
  return {};
}
