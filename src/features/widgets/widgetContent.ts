import { isSameDay } from 'date-fns/isSameDay';

import type { Bake, StepKind } from '@/domain/bakes/bake';
import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { getEffectiveStartAt } from '@/domain/bakes/steps';
import type { Starter } from '@/domain/starters/starter';
import type { StarterStatus } from '@/domain/starters/starterStatus';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getFocusTitle, isTaskDue } from '@/features/bakes/focusPresentation';
import { getCountdownCaption, getEventTitle } from '@/features/bakes/stepTitles';
import { getBakeLink, getStarterLink } from '@/features/reminders/links';
import { formatPhase } from '@/features/starters/starterText';
import type { Localization } from '@/i18n/localization';
import type { WidgetContent, WidgetPalette, WidgetSymbol } from '@/services/widgets';
import { darkColors, lightColors, type ColorName, type Colors } from '@/theme/colors';

const MAX_ROW_COUNT = 3;

/** A planned bake goes live once a Live Activity, which lasts 8 hours, can reach its start. */
const LIVE_LEAD_MS = 8 * HOUR_MS;

const STEP_SYMBOLS: Partial<Record<StepKind, WidgetSymbol>> = {
  retard: 'snowflake',
  preheat: 'flame.fill',
  bake: 'flame.fill',
};

function createPalettes(fill: ColorName, text: ColorName): WidgetContent['palettes'] {
  const createPalette = (colors: Colors, hasYellowAccent: boolean): WidgetPalette => ({
    fill: colors[fill],
    text: colors[text],
    accent: hasYellowAccent ? colors.highlight : colors[text],
  });
  // Yellow is legible only on the light theme's saturated fills.
  return {
    light: createPalette(lightColors, text === 'onFill'),
    dark: createPalette(darkColors, false),
  };
}

const WAITING_PALETTES = createPalettes('secondary', 'onFill');
const DUE_PALETTES = createPalettes('primary', 'onFill');
const IDLE_PALETTES = createPalettes('highlight', 'onHighlight');

/** Never "today" or "tomorrow": an entry can stay on screen past midnight. */
function formatInstant(localization: Localization, instant: number, at: number): string {
  const { formatTime, formatWeekdayTime, formatDate } = localization;
  if (isSameDay(instant, at)) return formatTime(instant);
  const isWithinWeek = Math.abs(instant - at) < 6 * DAY_MS;
  return isWithinWeek ? formatWeekdayTime(instant) : formatDate(instant, 'dayMonth');
}

/** When the wait that is under way at `at` began. Null while the bake is planned. */
function findWaitStartAt({ steps }: Bake, at: number): number | null {
  const startTimes = steps
    .filter(({ actualStartAt, state }) => actualStartAt !== null && state !== 'skipped')
    .map(getEffectiveStartAt)
    .filter((startAt) => startAt <= at);
  return startTimes.length === 0 ? null : Math.max(...startTimes);
}

type BakeValue = Pick<WidgetContent, 'value' | 'valueCaption' | 'summary' | 'countdown'>;

function describeDueTask(localization: Localization, focus: BakeFocus): BakeValue {
  const { t, formatTime, formatWeekdayTime } = localization;
  const isOverdue = focus.status === 'overdue';
  const value = t(isOverdue ? 'widgets.overdue' : 'bakes.status.now');
  // An overdue task can stay on screen for days.
  const time = isOverdue ? formatWeekdayTime(focus.event.at) : formatTime(focus.event.at);
  return {
    value,
    valueCaption: t('widgets.since', { time }),
    summary: `${getFocusTitle(localization, focus)} · ${value}`,
  };
}

function describeWait(localization: Localization, focus: BakeFocus, at: number): BakeValue {
  const { bake, event } = focus;
  const title = getEventTitle(localization, bake, event);
  const time = formatInstant(localization, event.at, at);
  const clockTime = localization.formatTime(event.at);
  const day = time.replace(clockTime, '').trim();
  return {
    value: clockTime,
    valueCaption: day === '' ? title : `${day} · ${title}`,
    summary: `${title} · ${time}`,
    countdown: {
      startAt: findWaitStartAt(bake, at) ?? at,
      endAt: event.at,
      caption: getCountdownCaption(localization, bake, event),
    },
  };
}

/** `focus` is the most urgent bake at `at`, and `otherBakeCount` counts the remaining ones. */
export function describeBake(
  localization: Localization,
  focus: BakeFocus,
  otherBakeCount: number,
  at: number,
): WidgetContent {
  const { bake, event, laterEvents, status, step } = focus;
  const isDue = isTaskDue(focus);
  return {
    ...(isDue ? describeDueTask(localization, focus) : describeWait(localization, focus, at)),
    subject: otherBakeCount > 0 ? `${bake.recipe.title} +${otherBakeCount}` : bake.recipe.title,
    title: getFocusTitle(localization, focus),
    rows: laterEvents.slice(0, MAX_ROW_COUNT).map((laterEvent) => ({
      label: getEventTitle(localization, bake, laterEvent),
      time: formatInstant(localization, laterEvent.at, at),
    })),
    symbol: isDue ? 'bell.fill' : (STEP_SYMBOLS[step.kind] ?? 'timer'),
    palettes: isDue ? DUE_PALETTES : WAITING_PALETTES,
    link: getBakeLink(bake.id),
    isLive: status !== 'planned' || event.at - at <= LIVE_LEAD_MS,
  };
}

function createIdleContent(
  content: Pick<WidgetContent, 'subject' | 'title' | 'summary' | 'symbol' | 'link'> &
    Partial<Pick<WidgetContent, 'value' | 'valueCaption' | 'rows'>>,
): WidgetContent {
  const defaults = { value: '', valueCaption: '', rows: [] };
  return { ...defaults, ...content, palettes: IDLE_PALETTES, isLive: false };
}

function describeStarterStatus(
  localization: Localization,
  status: StarterStatus,
  at: number,
): Pick<WidgetContent, 'value' | 'valueCaption' | 'rows'> {
  const { t, formatDate, formatNumber } = localization;
  const { phase, health, lastFeeding } = status;
  if (phase === 'feedingOverdue') {
    // The score falls by the hour in this phase, and the entry lasts until the next feeding.
    const date = formatDate(lastFeeding.fedAt, 'dayMonth');
    return { value: t('widgets.feedNow'), valueCaption: t('widgets.lastFed', { date }), rows: [] };
  }
  const createRow = (label: string, instant: number): WidgetContent['rows'][number] => ({
    label,
    time: formatInstant(localization, instant, at),
  });
  return {
    value: formatNumber(health.score),
    valueCaption: t(health.isEstimate ? 'widgets.estimatedScore' : 'widgets.score'),
    rows: [
      ...(phase === 'rising' ? [createRow(t('widgets.expectedPeak'), status.peakAt)] : []),
      ...(phase === 'atPeak' ? [createRow(t('widgets.readyUntil'), status.readyUntil)] : []),
      createRow(t('widgets.nextFeeding'), status.feedingDueAt),
    ],
  };
}

/** `status` is null for a starter without feedings. */
export function describeStarter(
  localization: Localization,
  starter: Starter,
  status: StarterStatus | null,
  at: number,
): WidgetContent {
  const title = formatPhase(localization, status);
  return createIdleContent({
    ...(status && describeStarterStatus(localization, status, at)),
    subject: starter.name,
    title,
    summary: `${starter.name} · ${title}`,
    symbol: status?.phase === 'refrigerated' ? 'snowflake' : 'leaf.fill',
    link: getStarterLink(starter.id),
  });
}

export function describeInvitation({ t }: Localization): WidgetContent {
  return createIdleContent({
    subject: t('common.appName'),
    title: t('today.emptyTitle'),
    valueCaption: t('today.planBake'),
    summary: t('today.planBake'),
    symbol: 'plus',
    link: '/plan',
  });
}

/** What a Lock Screen widget shows without Pro. */
export function describeLock({ t }: Localization): WidgetContent {
  return createIdleContent({
    subject: t('common.appName'),
    title: t('widgets.locked.title'),
    valueCaption: t('widgets.locked.caption'),
    summary: t('widgets.locked.title'),
    symbol: 'lock.fill',
    link: '/paywall?reason=lockScreenWidgets',
  });
}
