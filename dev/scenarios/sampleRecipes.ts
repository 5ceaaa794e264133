import { saveRecipe } from '@/db/recipeRepository';
import { findCuratedRecipe } from '@/domain/recipes/curatedRecipes';
import type { Recipe } from '@/domain/recipes/recipe';
import { DAY_MS } from '@/domain/time';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';

export function getCuratedRecipe(recipeId: string): Recipe {
  const recipe = findCuratedRecipe(getLocalization().language, recipeId);
  if (!recipe) throw new RangeError(`No curated recipe has recipeId ${recipeId}`);
  return recipe;
}

/** Saves a copy of a curated recipe, by default with the id `sample-<curatedId>`. */
export function addSampleRecipe(
  { database, clock }: Services,
  curatedId: string,
  overrides: Partial<Recipe> = {},
): void {
  const recipe = getCuratedRecipe(curatedId);
  saveRecipe(database, {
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
