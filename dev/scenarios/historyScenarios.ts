import { saveBakeLog } from '@/db/bakeLogRepository';
import { createBakeLogFromBake } from '@/domain/journal/bakeLogForm';
import { listCuratedRecipes } from '@/domain/recipes/curatedRecipes';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';

import { addFinishedBake } from './sampleBakeLogs';
import { addSampleRecipe } from './sampleRecipes';
import { addSampleStarter } from './sampleStarters';
import type { Scenario } from './scenario';

interface HistorySize {
  feedingCount: number;
  bakeCount: number;
  recipeCount: number;
}

const DAYS_BETWEEN_BAKES = 3.65;

/** Two feedings a day, and a journal entry for each finished bake. */
function addHistory(services: Services, size: HistorySize): void {
  const { clock, database } = services;
  const recipeIds = listCuratedRecipes(getLocalization().language).map(({ id }) => id);
  const getRecipeId = (index: number): string => recipeIds[index % recipeIds.length] ?? '';
  const lastFedAt = clock.getNow() - 5 * HOUR_MS;
  database.write([], () => {
    addSampleStarter(services, {
      feedingCount: size.feedingCount,
      getFeedingOverrides: (index) => ({ fedAt: lastFedAt - (index * DAY_MS) / 2 }),
    });
    for (let index = 0; index < size.recipeCount; index += 1) {
      addSampleRecipe(services, getRecipeId(index), { id: `history-recipe-${index}` });
    }
    for (let index = 0; index < size.bakeCount; index += 1) {
      const id = `history-log-${index}`;
      const daysAgo = Math.round(1 + index * DAYS_BETWEEN_BAKES);
      const sample = { recipeId: getRecipeId(index), daysAgo, overrides: {} };
      const bake = addFinishedBake(services, `${id}-bake`, sample);
      saveBakeLog(database, { ...createBakeLogFromBake(id, bake), crumbRating: 3 + (index % 3) });
    }
  });
}

export const historyScenarios: Record<string, Scenario> = {
  'one-month': (services) =>
    addHistory(services, { feedingCount: 60, bakeCount: 10, recipeCount: 5 }),
  'ten-years': (services) =>
    addHistory(services, { feedingCount: 7300, bakeCount: 1000, recipeCount: 100 }),
};
