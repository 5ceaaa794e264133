import { z } from 'zod';

import { RECIPE_RANGES } from '@/domain/recipes/recipe';
import { createRangeSchema, idSchema } from '@/domain/schemas';

const optionalIdSchema = idSchema.nullable().catch(null);

const planParamsSchema = z.object({
  recipeId: optionalIdSchema,
  flourG: z.coerce.number().pipe(createRangeSchema(RECIPE_RANGES.flourG)).nullable().catch(null),
  starterId: optionalIdSchema,
  /** The journal entry to bake again. */
  bakeLogId: optionalIdSchema,
});

export type PlanParams = z.infer<typeof planParamsSchema>;

/** A missing or invalid route parameter becomes null. */
export function parsePlanParams(routeParams: object): PlanParams {
  return planParamsSchema.parse(routeParams);
}
