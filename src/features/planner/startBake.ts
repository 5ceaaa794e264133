import { saveBake } from '@/db/bakeRepository';
import type { Bake } from '@/domain/bakes/bake';
import { createBake, isStartAtAllowed } from '@/domain/bakes/createBake';
import { calculateEarliestFinishAt, isFinishUnreachable } from '@/domain/planner/planRequest';
import type { PlanValues } from '@/domain/planner/planValues';
import { resolvePlan, type Plan, type PlanContext } from '@/domain/planner/resolvePlan';
import { requestReminderPermissionOnce } from '@/features/reminders/reminderPermission';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { askQuestion } from '@/ui/overlay/prompts';
import { showToast } from '@/ui/overlay/toast';

import { describeUnreachableFinish } from './planText';

export const START_NOW_VALUES = { scheduleAnchor: 'start', anchorAt: null } as const;

/** A start in the past marks steps done, which a baker who only chose a finish time may not mean. */
function askForStart({ request, range }: Plan): Promise<'now' | 'past' | null> {
  const localization = getLocalization();
  const { t, formatWeekdayTime } = localization;
  const time = formatWeekdayTime(calculateEarliestFinishAt(request));
  const pastAnswer = { value: 'past', label: t('planner.unreachable.alreadyMixed') } as const;
  return askQuestion<'now' | 'past'>({
    ...describeUnreachableFinish(localization, request),
    answers: [
      { value: 'now', label: t('planner.unreachable.startNow', { time }), variant: 'primary' },
      ...(isStartAtAllowed(range.startAt, request.now) ? [pastAnswer] : []),
    ],
  });
}

/** Null when the baker dismisses the question about an unreachable finish. */
async function confirmPlan(
  services: Services,
  values: PlanValues,
  context: PlanContext,
): Promise<Plan | null> {
  const plan = resolvePlan(values, context);
  if (!isFinishUnreachable(plan.request)) return plan;
  const answer = await askForStart(plan);
  if (answer === null) return null;
  if (answer === 'past') return plan;
  return resolvePlan(
    { ...values, ...START_NOW_VALUES },
    { ...context, now: services.clock.getNow() },
  );
}

function describeStart({ status, startAt }: Bake, now: number): string {
  const { t, formatUpcomingTime } = getLocalization();
  if (status === 'planned')
    return t('planner.scheduled', { time: formatUpcomingTime(startAt, now) });
  return t(status === 'done' ? 'planner.alreadyFinished' : 'planner.started');
}

/** Saves the bake under `context.bakeId`. Resolves false when it saves nothing. */
export async function startBake(
  services: Services,
  values: PlanValues,
  context: PlanContext,
): Promise<boolean> {
  const plan = await confirmPlan(services, values, context);
  if (!plan) return false;
  const now = services.clock.getNow();
  if (!isStartAtAllowed(plan.range.startAt, now)) {
    showToast({ tone: 'error', message: getLocalization().t('planner.time.tooOld') });
    return false;
  }
  const bake = createBake(plan.bakePlan, now);
  saveBake(services.database, bake);
  showToast({ message: describeStart(bake, now) });
  void requestReminderPermissionOnce(services);
  return true;
}
