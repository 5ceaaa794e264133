import { router } from 'expo-router';

import type { Recipe } from '@/domain/recipes/recipe';

export function openRecipe({ id }: Recipe): void {
  router.navigate({ pathname: '/recipes/[id]', params: { id } });
}

/** Without `recipeId`, the editor creates a recipe. */
export function openRecipeEditor(recipeId?: string): void {
  router.navigate({ pathname: '/edit-recipe', params: recipeId === undefined ? {} : { recipeId } });
}
