import { router } from 'expo-router';

import { findBake, saveBake } from '@/db/bakeRepository';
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

/**
 * Saves the bake and replaces Plan with its detail screen. A second call with the same
 * `context.bakeId` does nothing. `onSaved` runs before the navigation.
 */
export async function startBake(
  services: Services,
  values: PlanValues,
  context: PlanContext,
  onSaved: () => void,
): Promise<void> {
  const { database, clock } = services;
  const { t, formatWeekdayTime } = getLocalization();
  const plan = await confirmPlan(services, values, context);
  if (!plan || findBake(database, context.bakeId)) return;

  const now = clock.getNow();
  if (!isStartAtAllowed(plan.range.startAt, now)) {
    return showToast({ tone: 'error', message: t('planner.time.tooOld') });
  }
  const bake = createBake(plan.bakePlan, now);
  saveBake(database, bake);
  onSaved();
  router.replace(`/bakes/${bake.id}`);
  const time = formatWeekdayTime(bake.startAt);
  showToast({
    message: bake.status === 'planned' ? t('planner.scheduled', { time }) : t('planner.started'),
  });
  void requestReminderPermissionOnce(services);
}
