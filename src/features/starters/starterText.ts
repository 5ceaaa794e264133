import { isSameDay } from 'date-fns/isSameDay';

import { roundTo } from '@/domain/math';
import type { Feeding } from '@/domain/starters/feeding';
import { calculateElapsedHours, type FeedingWeights } from '@/domain/starters/feedingRules';
import type { HealthScore } from '@/domain/starters/healthScore';
import type { Starter } from '@/domain/starters/starter';
import {
  isNearLoggedPeak,
  type StarterStatus,
  type StarterWarning,
} from '@/domain/starters/starterStatus';
import type { Localization } from '@/i18n/localization';

import type { StarterEntry } from './starterAccess';

const RECOVERY_TEMP_C = 26;

interface Description {
  title: string;
  message: string;
}

/** "Bread flour · 100%" */
export function formatStarterProfile(
  { t, formatQuantity }: Localization,
  starter: Starter,
): string {
  const flour = t(`common.flour.${starter.flourType}`);
  return `${flour} · ${formatQuantity('percent', starter.hydrationPct)}`;
}

/** "At peak", or "Log a first feeding" without a status. */
export function formatPhase({ t }: Localization, status: StarterStatus | null): string {
  return status ? t(`starters.phase.${status.phase}`) : t('starters.readiness.unfed');
}

/** "At peak · fed 5 h ago" */
export function formatPhaseSummary(
  localization: Localization,
  status: StarterStatus | null,
  now: number,
): string {
  const phase = formatPhase(localization, status);
  if (!status) return phase;
  const timeAgo = localization.formatTimeAgo(status.lastFeeding.fedAt, now);
  return localization.t('starters.phaseSummary', { phase, timeAgo });
}

/** "Health score 92 out of 100" */
export function formatScoreSummary({ t }: Localization, health: HealthScore | null): string {
  if (!health) return t('starters.score.none');
  const key = health.isEstimate ? 'starters.score.summaryEstimate' : 'starters.score.summary';
  return t(key, { score: health.score });
}

function formatReadinessMessage(
  localization: Localization,
  status: StarterStatus,
  now: number,
): string {
  const { t, formatTime, formatWeekdayTime, formatDate, formatTimeAgo } = localization;
  const { phase, lastFeeding, feedingDueAt } = status;
  const suffix = status.isPeakEstimate ? 'Estimate' : 'Detail';
  const formatInstant = (instant: number): string =>
    isSameDay(instant, now) ? formatTime(instant) : formatWeekdayTime(instant);

  switch (phase) {
    case 'rising': {
      const time = formatInstant(status.peakAt);
      return lastFeeding.hoursToPeak !== null &&
        calculateElapsedHours(lastFeeding, now) >= lastFeeding.hoursToPeak
        ? t('starters.readiness.risingAfterPeak', { time })
        : t(`starters.readiness.rising${suffix}`, { time });
    }
    case 'atPeak':
      return t(`starters.readiness.atPeak${suffix}`, { time: formatInstant(status.readyUntil) });
    case 'pastPeak':
      if (isNearLoggedPeak(lastFeeding, now)) return t('starters.readiness.pastPeakAtLoggedPeak');
      return t(`starters.readiness.pastPeak${suffix}`, { time: formatInstant(feedingDueAt) });
    case 'feedingOverdue':
      return t('starters.readiness.feedingOverdueDetail', {
        timeAgo: formatTimeAgo(lastFeeding.fedAt, now),
      });
    case 'refrigerated':
      return t('starters.readiness.refrigeratedDetail', {
        date: formatDate(feedingDueAt, 'weekdayDayMonth'),
      });
  }
}

/** "At peak: ready to bake" and "Best until about 4:30 PM". */
export function describeReadiness(
  localization: Localization,
  status: StarterStatus | null,
  now: number,
): Description {
  const { t } = localization;
  if (!status) {
    return { title: t('starters.readiness.unfed'), message: t('starters.readiness.unfedDetail') };
  }
  return {
    title: t(`starters.readiness.${status.phase}`),
    message: formatReadinessMessage(localization, status, now),
  };
}

export function describeWarning(
  { t, formatQuantity }: Localization,
  warning: StarterWarning,
): Description {
  const temperature = formatQuantity('temperature', RECOVERY_TEMP_C);
  return {
    title: t(`starters.warning.${warning}.title`),
    message: t(`starters.warning.${warning}.message`, { temperature }),
  };
}

/** Starter to flour to water: "1:2:2". */
export function formatFeedingRatio(
  { formatNumber }: Localization,
  { seedG, flourG, waterG }: FeedingWeights,
): string {
  const parts = [seedG, flourG, waterG].map((grams) => grams / seedG);
  return parts.map((part) => formatNumber(roundTo(part, part < 1 ? 2 : 1))).join(':');
}

/** "1:2:2 · 24 °C · Room" */
export function formatFeedingConditions(localization: Localization, feeding: Feeding): string {
  return [
    formatFeedingRatio(localization, feeding),
    localization.formatQuantity('temperature', feeding.tempC),
    localization.t(`starters.feeding.${feeding.storage}`),
  ].join(' · ');
}

export function formatRise({ t, formatQuantity }: Localization, riseRatio: number | null): string {
  return riseRatio === null ? t('starters.chart.notLogged') : formatQuantity('ratio', riseRatio);
}

export function formatHoursToPeak(
  { t, formatDuration }: Localization,
  hours: number | null,
): string {
  return hours === null ? t('starters.chart.notLogged') : formatDuration(hours * 60);
}

/** Everything on a starter's card, for screen readers. */
export function formatStarterLabel(
  localization: Localization,
  { starter, access }: StarterEntry,
  status: StarterStatus | null,
  now: number,
): string {
  const readiness = status?.isReady ? 'ready' : 'notReady';
  return [
    starter.name,
    localization.t(`starters.badge.${access === 'readOnly' ? access : readiness}`),
    formatPhaseSummary(localization, status, now),
    formatScoreSummary(localization, status?.health ?? null),
    ...(status?.warnings ?? []).map((warning) => describeWarning(localization, warning).title),
  ].join(', ');
}
