import { z } from 'zod';

import { bakeSchema, strengthSchema } from '../bakes/bake';
import { scaleRecipe } from '../recipes/ingredients';
import { recipeContentSchema, type RecipeContent } from '../recipes/recipe';
import { createRangeSchema, timestampSchema } from '../schemas';
import { proposeProof } from './proofProposal';
import { DOUGH_TEMP_RANGE_C } from './waterTemperature';

/** The recipe's values that Plan can change. */
const formulaValuesSchema = recipeContentSchema.pick({
  flourG: true,
  hydrationPct: true,
  starterPct: true,
  saltPct: true,
  autolyseMinutes: true,
  foldSets: true,
  proofMinutes: true,
  retardHours: true,
  bakeMinutes: true,
  ovenTempC: true,
});

export const planValuesSchema = formulaValuesSchema
  .merge(bakeSchema.pick({ recipeId: true, starterId: true, roomTempC: true }))
  .extend({
    /** Supplies what the formula values lack. Its extras and yield scale with `flourG`. */
    baseRecipe: recipeContentSchema,
    isProofProposed: z.boolean(),
    scheduleAnchor: z.enum(['start', 'finish']),
    /** Null follows the clock: the bake starts now. */
    anchorAt: timestampSchema.nullable(),
    /** Null takes the strength from the starter. */
    strengthOverride: strengthSchema.nullable(),
    isFeedingRequested: z.boolean(),
    /** Null is room temperature. */
    doughTempC: createRangeSchema(DOUGH_TEMP_RANGE_C).nullable(),
  });

export type PlanValues = z.infer<typeof planValuesSchema>;
type FormulaValues = z.infer<typeof formulaValuesSchema>;
export type RecipeValues = FormulaValues &
  Pick<PlanValues, 'recipeId' | 'baseRecipe' | 'isProofProposed'>;

/** The values that `recipe` puts in the form, exactly as it has them. */
export function copyRecipeValues(recipe: RecipeContent, recipeId: string | null): RecipeValues {
  const baseRecipe = recipeContentSchema.parse(recipe);
  return { ...formulaValuesSchema.parse(recipe), recipeId, baseRecipe, isProofProposed: false };
}

/** As `copyRecipeValues`, with a room proof proposed for a recipe without a proof or a retard. */
export function createRecipeValues(recipe: RecipeContent, recipeId: string | null): RecipeValues {
  const values = copyRecipeValues(recipe, recipeId);
  return { ...values, ...proposeProof(values) };
}

/** The recipe as it will be baked. */
export function buildPlannedRecipe(values: PlanValues): RecipeContent {
  return { ...scaleRecipe(values.baseRecipe, values.flourG), ...formulaValuesSchema.parse(values) };
}

/** Takes the fields of `values` that are invalid, such as a half-typed number, from `fallback`. */
export function replaceInvalidValues(values: PlanValues, fallback: PlanValues): PlanValues {
  const result = planValuesSchema.safeParse(values);
  if (result.success) return result.data;
  const invalidNames = new Set(result.error.issues.map(({ path }) => path[0]));
  const validEntries = Object.entries(values).filter(([name]) => !invalidNames.has(name));
  return planValuesSchema.parse({ ...fallback, ...Object.fromEntries(validEntries) });
}
