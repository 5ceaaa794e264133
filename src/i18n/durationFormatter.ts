import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

export interface DurationPart {
  value: number;
  unit: string;
}

export interface DurationFormatter {
  /** "45 min", "5 h", "6 h 29 min". With `keepZeroMinutes`, "5 h 0 min". */
  formatDuration: (minutes: number, options?: { keepZeroMinutes: boolean }) => string;
  /** The two largest units: 18 min 42 s, 2 h 8 min, or 3 d 4 h. */
  getCountdownParts: (remainingMs: number) => DurationPart[];
  formatCountdown: (remainingMs: number) => string;
  /** "just now", "5 h ago", "3 days ago". */
  formatTimeAgo: (timestamp: number, now: number) => string;
}

export function joinDurationParts(parts: DurationPart[]): string {
  return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ');
}

export function createDurationFormatter(t: TFunction): DurationFormatter {
  const day = t('common.unit.day');
  const hour = t('common.unit.hour');
  const minute = t('common.unit.minute');
  const second = t('common.unit.second');

  function formatDuration(minutes: number, options = { keepZeroMinutes: false }): string {
    const wholeMinutes = Math.round(minutes);
    const hourPart = { value: Math.floor(wholeMinutes / 60), unit: hour };
    const minutePart = { value: wholeMinutes % 60, unit: minute };
    if (hourPart.value === 0) return joinDurationParts([minutePart]);
    const hasMinutes = minutePart.value > 0 || options.keepZeroMinutes;
    return joinDurationParts(hasMinutes ? [hourPart, minutePart] : [hourPart]);
  }

  function getCountdownParts(remainingMs: number): DurationPart[] {
    const totalMs = Math.max(0, Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
    const minutePart = { value: Math.floor(totalMs / MINUTE_MS) % 60, unit: minute };
    if (totalMs >= 2 * DAY_MS) {
      return [
        { value: Math.floor(totalMs / DAY_MS), unit: day },
        { value: Math.floor(totalMs / HOUR_MS) % 24, unit: hour },
      ];
    }
    if (totalMs >= HOUR_MS)
      return [{ value: Math.floor(totalMs / HOUR_MS), unit: hour }, minutePart];
    return [minutePart, { value: (totalMs / SECOND_MS) % 60, unit: second }];
  }

  function formatTimeAgo(timestamp: number, now: number): string {
    const elapsedMs = now - timestamp;
    if (elapsedMs < MINUTE_MS) return t('common.time.justNow');
    const unitMs = elapsedMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
    const duration =
      elapsedMs < 2 * DAY_MS
        ? formatDuration((Math.floor(elapsedMs / unitMs) * unitMs) / MINUTE_MS)
        : t('common.time.dayCount', { count: Math.floor(elapsedMs / DAY_MS) });
    return t('common.time.ago', { duration });
  }

  return {
    formatDuration,
    getCountdownParts,
    formatCountdown: (remainingMs) => joinDurationParts(getCountdownParts(remainingMs)),
    formatTimeAgo,
  };
}
