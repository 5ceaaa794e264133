import { findNextChangeAt } from '@/domain/bakes/advanceBake';
import type { Bake } from '@/domain/bakes/bake';
import { listFocusesByUrgency } from '@/domain/bakes/bakeFocus';
import type { Feeding } from '@/domain/starters/feeding';
import type { Starter } from '@/domain/starters/starter';
import { getStarterStatus } from '@/domain/starters/starterStatus';
import type { Localization } from '@/i18n/localization';
import type { WidgetContent, WidgetTimeline } from '@/services/widgets';

import { describeBake, describeInvitation, describeStarter } from './widgetContent';

export interface WidgetSource {
  bakes: readonly Bake[];
  /** Shown while no bake runs. */
  starter: { starter: Starter; feedings: readonly Feeding[] } | null;
}

export interface WidgetState {
  content: WidgetContent;
  /** Null when only the baker can change the content. */
  nextChangeAt: number | null;
}

export function getWidgetState(
  localization: Localization,
  source: WidgetSource,
  at: number,
): WidgetState {
  const [focus, ...otherFocuses] = listFocusesByUrgency(source.bakes, at);
  if (focus) {
    // The clock only makes a bake less urgent, so no other can lead before this one changes.
    return {
      content: describeBake(localization, focus, otherFocuses.length, at),
      nextChangeAt: findNextChangeAt(focus.bake, at),
    };
  }
  if (!source.starter) return { content: describeInvitation(localization), nextChangeAt: null };
  const status = getStarterStatus(source.starter.feedings, at);
  return {
    content: describeStarter(localization, source.starter.starter, status, at),
    nextChangeAt: status?.nextPhaseAt ?? null,
  };
}

/** What the widgets show from `now` on, if the baker does nothing: one entry per visible change. */
export function buildWidgetTimeline(
  localization: Localization,
  source: WidgetSource,
  now: number,
  maxEntryCount = Infinity,
): WidgetTimeline {
  let state = getWidgetState(localization, source, now);
  const timeline: WidgetTimeline = [{ at: now, content: state.content }];
  while (state.nextChangeAt !== null && timeline.length < maxEntryCount) {
    const at = state.nextChangeAt;
    const previousJson = JSON.stringify(state.content);
    state = getWidgetState(localization, source, at);
    if (JSON.stringify(state.content) !== previousJson)
      timeline.push({ at, content: state.content });
  }
  return timeline;
}
