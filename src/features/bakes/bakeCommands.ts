import type { Bake, Step } from '@/domain/bakes/bake';
import { createStartEvent, markFeedingDone } from '@/domain/bakes/bakeEvents';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { changeStartTime, isStartAtAllowed, MAX_BACKDATE_MS } from '@/domain/bakes/createBake';
import { acceptFinishTime, shortenRetard } from '@/domain/bakes/delayBake';
import {
  cancelBake,
  findCompletionQuestion,
  hasOpeningTask,
  markStepDone,
  skipStep,
  type CompletionTiming,
} from '@/domain/bakes/endStep';
import { startStepNow } from '@/domain/bakes/startStepNow';
import { updateRoomTemperature } from '@/domain/bakes/updateRoomTemperature';
import { MINUTE_MS } from '@/domain/time';
import { openLogBake } from '@/features/journal/journalNavigation';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { pickDateTime } from '@/ui/overlay/pickDateTime';
import { askQuestion, confirmAction } from '@/ui/overlay/prompts';
import { showToast } from '@/ui/overlay/toast';

import { changeBake, delayBake, undoBakeChange, type BakeChange } from './bakeActions';
import { dismissToBake } from './bakeNavigation';
import { askRoomTemperature } from './RoomTemperatureDialog';
import { getEventTitle, getStepTitle } from './stepTitles';

// A command wraps an action in its confirmation dialog and its toast with Undo. Screens
// call commands through `runAction`, which reports a failure.

function runUndo(services: Services, change: BakeChange): void {
  const { t } = getLocalization();
  if (!undoBakeChange(services, change)) {
    showToast({ tone: 'error', message: t('bakes.toast.undoFailed') });
    return;
  }
  showToast({ message: t('bakes.toast.undone') });
  if (change.after.status === 'done') dismissToBake(change.after.id);
}

/** `getMessage` receives the formatted finish time after the change. */
function reportChange(
  services: Services,
  change: BakeChange | null,
  getMessage: (time: string) => string,
): void {
  if (!change) return;
  const { formatUpcomingTime } = getLocalization();
  showToast({
    message: getMessage(formatUpcomingTime(getFinishAt(change.after), services.clock.getNow())),
    onUndo: () => runUndo(services, change),
  });
}

export function runDelay(services: Services, bake: Bake): void {
  const { t } = getLocalization();
  reportChange(services, delayBake(services, bake.id), (time) =>
    t('bakes.toast.delayed', { time }),
  );
}

/** Resolves with null when the baker declines. */
async function askCompletionQuestion(
  bake: Bake,
  step: Step,
  now: number,
): Promise<CompletionTiming | null> {
  const localization = getLocalization();
  const { t, formatDuration, formatWeekdayTime } = localization;
  const question = findCompletionQuestion(bake, step.id, now);
  const title = getStepTitle(localization, bake, step);
  if (question === null) return 'justNow';
  if (question.type === 'timing') {
    return askQuestion<CompletionTiming>({
      title: t('bakes.timingQuestion.title', { title }),
      message: t('bakes.timingQuestion.message', { time: formatWeekdayTime(step.startAt) }),
      answers: [
        { value: 'onTime', label: t('bakes.timingQuestion.onTime') },
        { value: 'justNow', label: t('bakes.timingQuestion.justNow') },
      ],
    });
  }
  const isConfirmed = await confirmAction({
    title: t('bakes.earlyQuestion.title'),
    message: t('bakes.earlyQuestion.message', {
      title,
      duration: formatDuration(question.remainingMs / MINUTE_MS),
      time: formatWeekdayTime(question.finishAt),
    }),
    confirmLabel: t('bakes.earlyQuestion.confirm'),
    cancelLabel: t('bakes.earlyQuestion.cancel'),
  });
  return isConfirmed ? 'justNow' : null;
}

export async function runMarkDone(services: Services, bake: Bake, step: Step): Promise<void> {
  const localization = getLocalization();
  const { t } = localization;
  const timing = await askCompletionQuestion(bake, step, services.clock.getNow());
  if (timing === null) return;
  const change = changeBake(services, bake.id, (storedBake, now) =>
    markStepDone(storedBake, step.id, now, timing),
  );
  if (!change) return;
  if (change.after.status === 'done') {
    reportChange(services, change, () => t('bakes.toast.finished', { title: bake.recipe.title }));
    openLogBake({ bakeId: bake.id });
    return;
  }
  const title = hasOpeningTask(step)
    ? getEventTitle(localization, bake, createStartEvent(step))
    : getStepTitle(localization, bake, step);
  const hasMoved = getFinishAt(change.after) !== getFinishAt(change.before);
  reportChange(services, change, (time) =>
    hasMoved ? t('bakes.toast.doneAndMoved', { title, time }) : t('bakes.toast.done', { title }),
  );
}

export function runSkip(services: Services, bake: Bake, step: Step): void {
  const localization = getLocalization();
  const title = getStepTitle(localization, bake, step);
  const change = changeBake(services, bake.id, (storedBake, now) =>
    skipStep(storedBake, step.id, now),
  );
  reportChange(services, change, (time) => localization.t('bakes.toast.skipped', { title, time }));
}

export function runStartNow(services: Services, bake: Bake, step: Step): void {
  const localization = getLocalization();
  const title = getStepTitle(localization, bake, step);
  const change = changeBake(services, bake.id, (storedBake, now) =>
    startStepNow(storedBake, step.id, now),
  );
  reportChange(services, change, (time) => localization.t('bakes.toast.started', { title, time }));
}

export function runMarkFed(services: Services, bake: Bake): void {
  const { t } = getLocalization();
  reportChange(services, changeBake(services, bake.id, markFeedingDone), () =>
    t('bakes.toast.fed'),
  );
}

export async function runChangeTime(services: Services, bake: Bake): Promise<void> {
  const { t } = getLocalization();
  const startAt = await pickDateTime(services.dateTimePicker, {
    title: t('bakes.action.changeTime'),
    mode: 'datetime',
    value: bake.startAt,
    min: services.clock.getNow() - MAX_BACKDATE_MS,
  });
  if (startAt === null) return;
  if (!isStartAtAllowed(startAt, services.clock.getNow())) {
    showToast({ tone: 'error', message: t('planner.time.tooOld') });
    return;
  }
  const change = changeBake(services, bake.id, (storedBake, now) =>
    changeStartTime(storedBake, startAt, now),
  );
  reportChange(services, change, (time) => t('bakes.toast.moved', { time }));
}

export async function runUpdateRoomTemperature(services: Services, bake: Bake): Promise<void> {
  const { t, formatQuantity } = getLocalization();
  const roomTempC = await askRoomTemperature(bake);
  if (roomTempC === null) return;
  const temperature = formatQuantity('temperature', roomTempC);
  const change = changeBake(services, bake.id, (storedBake, now) =>
    updateRoomTemperature(storedBake, roomTempC, now),
  );
  reportChange(services, change, (time) =>
    t('bakes.toast.temperatureChanged', { temperature, time }),
  );
}

export function runShortenRetard(services: Services, bake: Bake): void {
  const { t } = getLocalization();
  const change = changeBake(services, bake.id, shortenRetard);
  reportChange(services, change, (time) => t('bakes.toast.retardShortened', { time }));
}

export function runAcceptFinishTime(services: Services, bake: Bake): void {
  const { t } = getLocalization();
  const change = changeBake(services, bake.id, acceptFinishTime);
  reportChange(services, change, (time) => t('bakes.status.ready', { time }));
}

export async function runCancel(services: Services, bake: Bake): Promise<void> {
  const { t } = getLocalization();
  const isConfirmed = await confirmAction({
    title: t('bakes.cancelQuestion.title'),
    message: t('bakes.cancelQuestion.message', { title: bake.recipe.title }),
    confirmLabel: t('bakes.action.cancel'),
    cancelLabel: t('bakes.cancelQuestion.cancel'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  reportChange(services, changeBake(services, bake.id, cancelBake), () =>
    t('bakes.toast.cancelled'),
  );
}
