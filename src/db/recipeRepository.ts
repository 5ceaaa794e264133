import { asc, desc, eq } from 'drizzle-orm';

import { findCuratedRecipe } from '@/domain/recipes/curatedRecipes';
import { recipeSchema, type Recipe } from '@/domain/recipes/recipe';
import type { Language } from '@/domain/settings';
import { assertCanCreate } from '@/domain/tier';
import type { Database } from '@/services/database';

import { countRows, deleteRow, upsertRow } from './rows';
import { recipes } from './tables/recipes';

const rowSchema = recipeSchema.omit({ source: true });

function parseRow(row: unknown): Recipe {
  return { ...rowSchema.parse(row), source: 'user' };
}

export function findUserRecipe(database: Database, recipeId: string): Recipe | null {
  const [row] = database.orm.select().from(recipes).where(eq(recipes.id, recipeId)).all();
  return row ? parseRow(row) : null;
}

/** Searches the user's recipes, then the curated recipes in `language`. */
export function findRecipe(
  database: Database,
  language: Language,
  recipeId: string,
): Recipe | null {
  return findUserRecipe(database, recipeId) ?? findCuratedRecipe(language, recipeId);
}

/** Most recently updated first. */
export function listUserRecipes(database: Database): Recipe[] {
  return database.orm
    .select()
    .from(recipes)
    .orderBy(desc(recipes.updatedAt), asc(recipes.id))
    .all()
    .map(parseRow);
}

export function countUserRecipes(database: Database): number {
  return countRows(database, recipes);
}

/** Inserts or replaces by id, regardless of the free limit, as Undo must. */
export function saveRecipe(database: Database, recipe: Recipe): void {
  if (recipe.source !== 'user') {
    throw new TypeError(`recipe.source must be "user", received "${recipe.source}"`);
  }
  upsertRow(database, recipes, rowSchema.parse(recipe));
}

/** Inserts or replaces by id. An insert beyond the free limit throws `FreeLimitError`. */
export function saveRecipeWithinLimit(database: Database, recipe: Recipe, isPro: boolean): void {
  if (!findUserRecipe(database, recipe.id)) {
    assertCanCreate('recipes', countUserRecipes(database), isPro);
  }
  saveRecipe(database, recipe);
}

export function deleteRecipe(database: Database, recipeId: string): void {
  deleteRow(database, recipes, recipeId);
}
