import { saveBakeLog } from '@/db/bakeLogRepository';
import { saveBake } from '@/db/bakeRepository';
import { updateSettings } from '@/db/settingsRepository';
import { calculateRealBulkMinutes, getFinishAt } from '@/domain/bakes/bakeTimes';
import { createBake } from '@/domain/bakes/createBake';
import { DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { DAY_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import type { Scenario } from './scenario';

/** Three weekly bakes with a good crumb and a slow bulk. The newest entry is `pace-log-0`. */
function addSlowBakes({ database, clock }: Services): void {
  const recipe = { ...DEFAULT_RECIPE_CONTENT, title: 'Country loaf', hydrationPct: 78 };
  [1.2, 1.1, 1.3].forEach((bulkCalibrationFactor, index) => {
    const startAt = clock.getNow() - (index + 1) * 7 * DAY_MS;
    const conditions = { roomTempC: 23, strength: 'normal', bulkCalibrationFactor } as const;
    const plan = { id: `pace-bake-${index}`, recipeId: null, starterId: null, recipe, startAt };
    const bake = createBake({ ...plan, ...conditions }, startAt + DAY_MS);
    saveBake(database, bake);
    saveBakeLog(database, {
      id: `pace-log-${index}`,
      bakeId: bake.id,
      title: recipe.title,
      appearance: recipe.appearance,
      bakedAt: getFinishAt(bake),
      hydrationPct: recipe.hydrationPct,
      roomTempC: bake.roomTempC,
      bulkMinutes: calculateRealBulkMinutes(bake),
      photos: [],
      crumbRating: 5,
      crustRating: 4,
      notes: 'Best crumb yet. Next time, five more minutes with the lid off.',
    });
  });
}

export const plannerScenarios: Record<string, Scenario> = {
  'slow-bakes': addSlowBakes,
  'away-on-weekdays': ({ database }) =>
    updateSettings(database, {
      unavailableIntervals: [
        ...DEFAULT_SETTINGS.unavailableIntervals,
        { kind: 'away', weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 },
      ],
    }),
};
