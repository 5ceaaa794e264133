import { listUserRecipes, saveRecipeWithinLimit } from '@/db/recipeRepository';
import { matchRecipe } from '@/domain/backup/recipeFile';
import type { Recipe } from '@/domain/recipes/recipe';
import { saveWithinLimit } from '@/features/paywall/requestPro';
import { openRecipe } from '@/features/recipes/recipeNavigation';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { showDialog } from '@/ui/overlay/dialog';
import { showToast } from '@/ui/overlay/toast';

import { RecipePreview, type RecipeChoice } from './RecipePreview';

function openRecipeWithToast(recipe: Recipe, message: string): void {
  openRecipe(recipe);
  showToast({ message });
}

/** Previews a shared recipe and saves it to Mine, within the free limit. */
export async function importRecipe(services: Services, incoming: Recipe): Promise<void> {
  const { t } = getLocalization();
  const { clock, createId, database } = services;
  const match = matchRecipe(incoming, listUserRecipes(database));
  if (match.type === 'sameContent') {
    openRecipeWithToast(match.recipe, t('backup.recipe.alreadySaved'));
    return;
  }

  const storedRecipe = match.type === 'sameId' ? match.recipe : null;
  const choice = await showDialog<RecipeChoice>(t('backup.recipe.title'), (close) => (
    <RecipePreview recipe={incoming} storedRecipe={storedRecipe} onChoose={close} />
  ));
  if (!choice) return;

  const needsNewId = choice === 'add' && (storedRecipe !== null || incoming.source === 'curated');
  const recipe: Recipe = {
    ...incoming,
    ...(needsNewId && { id: createId(), updatedAt: clock.getNow() }),
    source: 'user',
  };
  if (await saveWithinLimit((isPro) => saveRecipeWithinLimit(database, recipe, isPro))) {
    openRecipeWithToast(
      recipe,
      t(choice === 'add' ? 'backup.recipe.added' : 'backup.recipe.replaced'),
    );
  }
}
