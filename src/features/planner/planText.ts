import type { UnavailablePeriod } from '@/domain/planner/availability';
import { calculatePlanRange, type PlanRequest } from '@/domain/planner/planRequest';
import type { Plan } from '@/domain/planner/resolvePlan';
import type { Alternative } from '@/domain/planner/searchAlternatives';
import { calculateTotalMinutes } from '@/domain/schedule/schedule';
import type { UnavailableInterval } from '@/domain/settings';
import { MINUTE_MS } from '@/domain/time';
import type { Localization } from '@/i18n/localization';

export function describeUnreachableFinish(
  { t, formatDuration, formatWeekdayTime }: Localization,
  request: PlanRequest,
): { title: string; message: string } {
  return {
    title: t('planner.unreachable.title'),
    message: t('planner.unreachable.message', {
      duration: formatDuration(calculateTotalMinutes(request.input)),
      time: formatWeekdayTime(calculatePlanRange(request).startAt),
    }),
  };
}

/** What `alternative` changes, one phrase each: "Start 2 h later", "10% starter, not 20%". */
export function listAlternativeChanges(
  { t, formatDuration, formatQuantity }: Localization,
  request: PlanRequest,
  alternative: Alternative,
): string[] {
  const { input } = request;
  const changes: string[] = [];
  if (alternative.starterPct !== input.starterPct) {
    const value = formatQuantity('percent', alternative.starterPct);
    const previous = formatQuantity('percent', input.starterPct);
    changes.push(t('planner.alternatives.starter', { value, previous }));
  }
  const startChangeMin = (alternative.startAt - calculatePlanRange(request).startAt) / MINUTE_MS;
  if (startChangeMin !== 0) {
    const duration = formatDuration(Math.abs(startChangeMin));
    changes.push(
      t(`planner.alternatives.${startChangeMin > 0 ? 'later' : 'earlier'}`, { duration }),
    );
  }
  if (alternative.retardHours !== input.retardHours) {
    changes.push(
      alternative.retardHours === 0
        ? t('planner.alternatives.noRetard', { value: formatDuration(alternative.proofMinutes) })
        : t('planner.alternatives.retard', {
            value: formatQuantity('hours', alternative.retardHours),
            previous: formatQuantity('hours', input.retardHours),
          }),
    );
  }
  return changes;
}

function getCombinedKind(
  items: readonly (UnavailablePeriod | UnavailableInterval)[],
): UnavailableInterval['kind'] | 'both' {
  if (items.every(({ kind }) => kind === 'sleep')) return 'sleep';
  return items.every(({ kind }) => kind === 'away') ? 'away' : 'both';
}

/** "Nothing to do while you sleep", "3 tasks while you’re out". */
export function formatConflictStatus({ t }: Localization, { conflicts, request }: Plan): string {
  if (conflicts.length > 0) {
    const kind = getCombinedKind(conflicts.map(({ period }) => period));
    return t(`planner.overview.conflict.${kind}`, { count: conflicts.length });
  }
  const intervals = request.unavailableIntervals;
  return intervals.length === 0
    ? t('planner.overview.unset')
    : t(`planner.overview.clear.${getCombinedKind(intervals)}`);
}
