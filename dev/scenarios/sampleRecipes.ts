import { restoreRecipe } from '@/db/recipeRepository';
import { findCuratedRecipe } from '@/domain/recipes/curatedRecipes';
import type { Recipe } from '@/domain/recipes/recipe';
import { DAY_MS } from '@/domain/time';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';

/** Saves a copy of a curated recipe, by default with the id `sample-<curatedId>`. */
export function addSampleRecipe(
  { database, clock }: Services,
  curatedId: string,
  overrides: Partial<Recipe> = {},
): void {
  const recipe = findCuratedRecipe(getLocalization().language, curatedId);
  if (!recipe) throw new Error(`No curated recipe has curatedId ${curatedId}`);
  restoreRecipe(database, {
    ...recipe,
    id: `sample-${curatedId}`,
    source: 'user',
    updatedAt: clock.getNow() - DAY_MS,
    ...overrides,
  });
}

export function addSampleRecipes(services: Services): void {
  addSampleRecipe(services, 'longan-walnut-loaf', { hydrationPct: 78 });
  addSampleRecipe(services, 'scallion-focaccia');
}
