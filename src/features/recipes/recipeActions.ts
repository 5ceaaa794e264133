import { router } from 'expo-router';

import { deleteRecipe, saveRecipe, saveRecipeWithinLimit } from '@/db/recipeRepository';
import type { Recipe, RecipeContent } from '@/domain/recipes/recipe';
import { createCopyTitle } from '@/domain/recipes/recipeEditing';
import { saveWithinLimit } from '@/features/paywall/requestPro';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { showToast } from '@/ui/overlay/toast';

/** Opens the paywall at the free limit. Resolves false when nothing was saved. */
export function saveUserRecipe(
  { database, clock }: Services,
  id: string,
  content: RecipeContent,
): Promise<boolean> {
  return saveWithinLimit((isPro) =>
    saveRecipeWithinLimit(
      database,
      { ...content, id, source: 'user', updatedAt: clock.getNow() },
      isPro,
    ),
  );
}

/** Saves a copy under `copyId` and shows it in place of the current screen. */
export async function copyRecipe(
  services: Services,
  recipe: Recipe,
  copyId: string,
): Promise<void> {
  const { t } = getLocalization();
  const title =
    recipe.source === 'curated'
      ? recipe.title
      : createCopyTitle(recipe.title, (title) => t('recipes.copyTitle', { title }));
  if (!(await saveUserRecipe(services, copyId, { ...recipe, title }))) return;
  router.replace({ pathname: '/recipes/[id]', params: { id: copyId } });
  showToast({ message: t('recipes.toast.copied') });
}

export function deleteRecipeWithUndo({ database }: Services, recipe: Recipe): void {
  deleteRecipe(database, recipe.id);
  showToast({
    message: getLocalization().t('recipes.toast.deleted', { title: recipe.title }),
    onUndo: () => saveRecipe(database, recipe),
  });
}
