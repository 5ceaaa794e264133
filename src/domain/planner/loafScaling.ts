import { z } from 'zod';

import { calculateIngredientWeights, scaleRecipe } from '../recipes/ingredients';
import { recipeContentSchema, type RecipeContent } from '../recipes/recipe';
import { createRangeSchema } from '../schemas';

export const LOAF_WEIGHT_RANGE_G = { min: 20, max: 5000 } as const;

export const loafBatchSchema = z.object({
  yieldCount: recipeContentSchema.shape.yieldCount,
  /** The dough weight of one loaf, before baking. */
  loafWeightG: createRangeSchema(LOAF_WEIGHT_RANGE_G),
});

export type LoafBatch = z.infer<typeof loafBatchSchema>;

export function getLoafBatch(recipe: RecipeContent): LoafBatch {
  const { yieldCount } = recipe;
  return { yieldCount, loafWeightG: calculateIngredientWeights(recipe).doughG / yieldCount };
}

/** The flour weight at which `recipe` yields `batch`. It may lie outside `RECIPE_RANGES.flourG`. */
export function calculateBatchFlourG(recipe: RecipeContent, batch: LoafBatch): number {
  const flourShare = recipe.flourG / calculateIngredientWeights(recipe).doughG;
  return Math.round(batch.yieldCount * batch.loafWeightG * flourShare);
}

export function scaleRecipeToBatch(recipe: RecipeContent, batch: LoafBatch): RecipeContent {
  return {
    ...scaleRecipe(recipe, calculateBatchFlourG(recipe, batch)),
    yieldCount: batch.yieldCount,
  };
}
