import { addDays } from 'date-fns/addDays';

import { setMinuteOfDay } from '@/domain/planner/availability';
import type { UnavailableInterval } from '@/domain/settings';
import type { Localization } from '@/i18n/localization';

// The formatters and the picker take instants. This Sunday starts a week with no clock change.
const REFERENCE_SUNDAY = new Date(2024, 0, 7);

export function convertMinuteToInstant(minuteOfDay: number): number {
  return setMinuteOfDay(REFERENCE_SUNDAY, minuteOfDay);
}

export function convertInstantToMinute(instant: number): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** `weekday` 0 is Sunday. */
export function formatWeekday({ formatDate }: Localization, weekday: number): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday).getTime(), 'weekdayShort');
}

/** "Sleep 23:00–07:00" */
export function formatInterval(
  { t, formatTime }: Localization,
  interval: UnavailableInterval,
): string {
  return t('planner.availability.hours', {
    kind: t(`planner.availability.${interval.kind}`),
    start: formatTime(convertMinuteToInstant(interval.startMinute)),
    end: formatTime(convertMinuteToInstant(interval.endMinute)),
  });
}
