import { useMemo } from 'react';

import { findRecipe, listUserRecipes } from '@/db/recipeRepository';
import { recipes as recipesTable } from '@/db/tables/recipes';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { Recipe } from '@/domain/recipes/recipe';
import {
  createRecipeSearchIndex,
  searchRecipes,
  type RecipeFilter,
} from '@/domain/recipes/recipeSearch';
import { useLocalization } from '@/i18n/localization';

/** The curated or user recipe with `recipeId`, or null when there is none. */
export function useRecipe(recipeId: string): Recipe | null {
  return useDatabaseQuery([recipesTable], findRecipe, useLocalization().language, recipeId);
}

export function useUserRecipes(): Recipe[] {
  return useDatabaseQuery([recipesTable], listUserRecipes);
}

/** `recipes` is indexed again whenever its identity changes, so pass a stable array. */
export function useRecipeSearch(
  recipes: readonly Recipe[],
  { query, category }: RecipeFilter,
): Recipe[] {
  const { t } = useLocalization();
  const searchIndex = useMemo(
    () => createRecipeSearchIndex(recipes, t('common.flour', { returnObjects: true })),
    [recipes, t],
  );
  return useMemo(
    () => searchRecipes(searchIndex, { query, category }),
    [searchIndex, query, category],
  );
}
