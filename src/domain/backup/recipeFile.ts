import type { Recipe } from '../recipes/recipe';
import { FORMAT_NAMES, FORMAT_VERSION } from './fileFormat';

export function serializeRecipeFile(recipe: Recipe): string {
  const content = { format: FORMAT_NAMES.recipe, version: FORMAT_VERSION, recipe };
  return `${JSON.stringify(content, null, 2)}\n`;
}
