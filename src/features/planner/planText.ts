import type { UnavailablePeriod } from '@/domain/planner/availability';
import {
  calculatePlanRange,
  isFinishUnreachable,
  type PlanRequest,
} from '@/domain/planner/planRequest';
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
  const isFinishMoved =
    request.scheduleAnchor === 'finish' && alternative.anchorAt !== request.anchorAt;
  const movedTime = isFinishMoved ? 'finish' : 'start';
  const offsetMs = isFinishMoved
    ? alternative.anchorAt - request.anchorAt
    : alternative.startAt - calculatePlanRange(request).startAt;
  // An offset from a start that has passed would mean nothing to the baker.
  if (offsetMs !== 0 && !isFinishUnreachable(request)) {
    const duration = formatDuration(Math.abs(offsetMs) / MINUTE_MS);
    changes.push(
      t(`planner.alternatives.${offsetMs > 0 ? 'later' : 'earlier'}.${movedTime}`, { duration }),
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
