import { FORMAT_NAMES, FORMAT_VERSION } from './fileFormat';
import { parseRecord, rejectEpochSeconds } from './rejection';
import { recipeContentSchema, recipeSchema, type Recipe } from '../recipes/recipe';

export function serializeRecipeFile(recipe: Recipe): string {
  const content = { format: FORMAT_NAMES.recipe, version: FORMAT_VERSION, recipe };
  return `${JSON.stringify(content, null, 2)}\n`;
}

export function parseRecipeFile(content: Record<string, unknown>): Recipe {
  const schema = recipeSchema.superRefine(rejectEpochSeconds);
  return parseRecord(schema, content.recipe, { kind: 'recipes', index: null });
}

export type RecipeMatch =
  | { type: 'none' }
  /** A stored recipe has equal content, under any id. */
  | { type: 'sameContent'; recipe: Recipe }
  /** A stored recipe has this id and other content. */
  | { type: 'sameId'; recipe: Recipe };

// Parsing drops the id, the source and the time, and puts the keys in the schema's order.
function serializeContent(recipe: Recipe): string {
  return JSON.stringify(recipeContentSchema.parse(recipe));
}

export function matchRecipe(incoming: Recipe, userRecipes: readonly Recipe[]): RecipeMatch {
  const content = serializeContent(incoming);
  const equalRecipe = userRecipes.find(
    (recipe) => recipe.title === incoming.title && serializeContent(recipe) === content,
  );
  if (equalRecipe) return { type: 'sameContent', recipe: equalRecipe };
  const otherVersion = userRecipes.find(({ id }) => id === incoming.id);
  return otherVersion ? { type: 'sameId', recipe: otherVersion } : { type: 'none' };
}
