import { startOfDay } from 'date-fns/startOfDay';

import { confirmEvent } from '@/domain/bakes/bakeEvents';
import { createBake } from '@/domain/bakes/createBake';
import { DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Localization } from '@/i18n/localization';
import type { WidgetEntry } from '@/services/widgets';

import { getWidgetState } from './widgetTimeline';

const START_OFFSET_MS = 7.5 * HOUR_MS;
const THIRD_FOLD_OFFSET_MS = 150 * MINUTE_MS;
const COUNTDOWN_MS = 18 * MINUTE_MS + 42 * SECOND_MS;

export interface WidgetExamples {
  /** Counts down to the third fold. */
  waiting: WidgetEntry;
  due: WidgetEntry;
}

/** Two moments of a default bake on the day of `now`, derived as the real widgets are. */
export function buildWidgetExamples(localization: Localization, now: number): WidgetExamples {
  const startAt = startOfDay(now).getTime() + START_OFFSET_MS;
  const recipe = { ...DEFAULT_RECIPE_CONTENT, title: localization.t('widgets.exampleBake') };
  const plan = { id: 'example', recipeId: null, starterId: null, roomTempC: 24, recipe, startAt };
  const foldAt = startAt + THIRD_FOLD_OFFSET_MS;
  const waitingAt = foldAt - COUNTDOWN_MS;
  const unattendedBake = createBake({ ...plan, strength: 'normal' }, startAt);
  const bake = unattendedBake.steps
    .filter((step) => step.startAt < waitingAt)
    .reduce((result, step) => confirmEvent(result, step.id, waitingAt), unattendedBake);
  const getEntry = (at: number): WidgetEntry => ({
    at,
    content: getWidgetState(localization, { bakes: [bake], starter: null }, at).content,
  });
  return { waiting: getEntry(waitingAt), due: getEntry(foldAt) };
}
