import { useMemo } from 'react';

import { countUserRecipes, findRecipe, listUserRecipes } from '@/db/recipeRepository';
import { recipes as recipesTable } from '@/db/tables/recipes';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { Recipe } from '@/domain/recipes/recipe';
import {
  createRecipeSearchIndex,
  searchRecipes,
  type RecipeFilter,
} from '@/domain/recipes/recipeSearch';
import { useLocalization } from '@/i18n/localization';
import type { Database } from '@/services/database';

/** The curated or user recipe with `recipeId`, or null when there is none. */
export function useRecipe(recipeId: string): Recipe | null {
  return useDatabaseQuery([recipesTable], findRecipe, useLocalization().language, recipeId);
}

function listUserRecipesIfEnabled(database: Database, isEnabled: boolean): Recipe[] {
  return isEnabled ? listUserRecipes(database) : [];
}

/** Reads and validates every row. With `isEnabled` false it reads nothing and returns no recipe. */
export function useUserRecipes({ isEnabled = true } = {}): Recipe[] {
  return useDatabaseQuery([recipesTable], listUserRecipesIfEnabled, isEnabled);
}

export function useUserRecipeCount(): number {
  return useDatabaseQuery([recipesTable], countUserRecipes);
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
