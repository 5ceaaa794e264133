import { isSameDay } from 'date-fns/isSameDay';

import type { Bake } from '@/domain/bakes/bake';
import type { BakeEvent } from '@/domain/bakes/bakeEvents';
import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import type { Localization } from '@/i18n/localization';
import type { CardTone } from '@/ui/Card';

import { getEventInstruction, getRemainingInstruction } from './stepInstructions';
import { getEventTitle, getStepTitle } from './stepTitles';

export function isTaskDue({ status }: BakeFocus): boolean {
  return status === 'due' || status === 'overdue';
}

export function getFocusTone(focus: BakeFocus): CardTone {
  return isTaskDue(focus) ? 'primary' : 'secondary';
}

/** The task that is due, otherwise the step under way. */
export function getFocusTitle(localization: Localization, focus: BakeFocus): string {
  if (isTaskDue(focus)) return getEventTitle(localization, focus.bake, focus.event);
  if (focus.status === 'planned') return localization.t('bakes.status.planned');
  return getStepTitle(localization, focus.bake, focus.step);
}

export function getFocusInstruction(localization: Localization, focus: BakeFocus): string {
  return focus.status === 'waiting'
    ? getRemainingInstruction(localization, focus.bake, focus.step)
    : getEventInstruction(localization, focus.bake, focus.event);
}

/** The events that have yet to come, soonest first. */
function listNextEvents(focus: BakeFocus): BakeEvent[] {
  return isTaskDue(focus) ? focus.laterEvents : [focus.event, ...focus.laterEvents];
}

function isFoldEvent(event: BakeEvent): boolean {
  return event.type === 'stepStart' && event.step.kind === 'fold';
}

function getShortEventTitle(localization: Localization, bake: Bake, event: BakeEvent): string {
  if (event.type !== 'stepStart') return getEventTitle(localization, bake, event);
  const { kind } = event.step;
  return localization.t(
    kind === 'bulk' || kind === 'fold' ? `bakes.shortStep.${kind}` : `bakes.step.${kind}`,
  );
}

/** The next `eventCount` events, with at most one fold: "Fold 3:40 PM · Shape 7:10 PM". */
export function formatNextEvents(
  localization: Localization,
  focus: BakeFocus,
  now: number,
  eventCount: number,
): string {
  const { formatTime, formatUpcomingTime } = localization;
  const events = listNextEvents(focus);
  const firstFold = events.find(isFoldEvent);
  return events
    .filter((event) => !isFoldEvent(event) || event === firstFold)
    .slice(0, eventCount)
    .map((event, index, shownEvents) => {
      const isNewDay = !isSameDay(event.at, shownEvents[index - 1]?.at ?? now);
      const time = isNewDay ? formatUpcomingTime(event.at, now) : formatTime(event.at);
      return `${getShortEventTitle(localization, focus.bake, event)} ${time}`;
    })
    .join(' · ');
}
