import type { Feeding } from './feeding';
import type { Starter } from './starter';
import { getStarterStatus } from './starterStatus';

export interface StarterEvent {
  /** Unique across starters, and stable until the next feeding. */
  id: string;
  type: 'peak' | 'feeding';
  at: number;
}

/**
 * The reminders that are switched on for `starter` and fall after `now`. The peak reminder fires
 * when the starter becomes ready, and is omitted in the fridge and once the peak is logged.
 */
export function listUpcomingStarterEvents(
  starter: Starter,
  feedings: readonly Feeding[],
  now: number,
): StarterEvent[] {
  const status = getStarterStatus(feedings, now);
  if (!status || starter.archived) return [];

  const { id, storage, hoursToPeak } = status.lastFeeding;
  const events: StarterEvent[] = [];
  if (starter.peakReminderOn && storage === 'room' && hoursToPeak === null) {
    events.push({ id: `${id}:peak`, type: 'peak', at: status.readyFrom });
  }
  if (starter.feedingReminderOn) {
    events.push({ id: `${id}:feeding`, type: 'feeding', at: status.feedingDueAt });
  }
  return events.filter((event) => event.at > now);
}
