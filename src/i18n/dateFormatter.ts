import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

const DATE_STYLES = {
  /** Sat */
  weekdayShort: { weekday: 'short' },
  /** Saturday */
  weekday: { weekday: 'long' },
  /** 9 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Saturday 9 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 9 Jan 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  uses24HourClock: boolean;
  formatTime: (timestamp: number) => string;
  formatDate: (timestamp: number, style: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday", a weekday within the coming week, otherwise the date. */
  formatDay: (timestamp: number, now: number) => string;
  /** `formatDay` and the time: "Today 10:10 AM". */
  formatDayTime: (timestamp: number, now: number) => string;
  /** "Sun 9:00 AM". Independent of the current day, so it suits text that is displayed later. */
  formatWeekdayTime: (timestamp: number) => string;
  /** `formatWeekdayTime` within the coming week, otherwise the date and the time: "31 Jan 9:00 AM". */
  formatUpcomingTime: (timestamp: number, now: number) => string;
}

function isLocale24Hour(languageTag: string): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

export function createDateFormatter(
  t: TFunction,
  languageTag: string,
  systemUses24HourClock: boolean | null,
): DateFormatter {
  const uses24HourClock = systemUses24HourClock ?? isLocale24Hour(languageTag);
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  // Constructing a format takes milliseconds on Hermes, so each is created on first use.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const formatTime = (timestamp: number): string => timeFormat.format(timestamp);

  function formatDate(timestamp: number, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]);
    return dateFormats[style].format(timestamp);
  }

  function formatDay(timestamp: number, now: number): string {
    const dayOffset = differenceInCalendarDays(timestamp, now);
    if (dayOffset === -1) return t('common.time.yesterday');
    if (dayOffset === 0) return t('common.time.today');
    if (dayOffset === 1) return t('common.time.tomorrow');
    if (dayOffset > 1 && dayOffset < 7) return formatDate(timestamp, 'weekday');
    return formatDate(timestamp, isSameYear(timestamp, now) ? 'dayMonth' : 'date');
  }

  function formatDayTime(timestamp: number, now: number): string {
    const day = formatDay(timestamp, now);
    // Without the comma, "Jan 7 2:10" reads as one number.
    return `${day}${/\d$/.test(day) ? ',' : ''} ${formatTime(timestamp)}`;
  }

  const formatWeekdayTime = (timestamp: number): string =>
    `${formatDate(timestamp, 'weekdayShort')} ${formatTime(timestamp)}`;

  return {
    uses24HourClock,
    formatTime,
    formatDate,
    formatDay,
    formatDayTime,
    formatWeekdayTime,
    formatUpcomingTime: (timestamp, now) =>
      differenceInCalendarDays(timestamp, now) < 7
        ? formatWeekdayTime(timestamp)
        : formatDayTime(timestamp, now),
  };
}
