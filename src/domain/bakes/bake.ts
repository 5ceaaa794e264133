import { z } from 'zod';

import { recipeContentSchema } from '../recipes/recipe';
import { createRangeSchema, idSchema, timestampSchema } from '../schemas';

export const ROOM_TEMP_RANGE_C = { min: 10, max: 35 } as const;

export const strengthSchema = z.enum(['weak', 'normal', 'strong']);

export const stepKindSchema = z.enum([
  'mix',
  'autolyse',
  'bulk',
  'fold',
  'shape',
  'proof',
  'retard',
  'preheat',
  'bake',
]);

export const stepSchema = z.object({
  id: idSchema,
  kind: stepKindSchema,
  startAt: timestampSchema,
  durationMin: z.number().int().min(0),
  state: z.enum(['pending', 'current', 'done', 'skipped']),
  actualStartAt: timestampSchema.nullable(),
});

export const bakeSchema = z.object({
  id: idSchema,
  recipeId: idSchema.nullable(),
  starterId: idSchema.nullable(),
  /** A copy with this bake's own weights, so that later recipe edits do not change the bake. */
  recipe: recipeContentSchema,
  roomTempC: createRangeSchema(ROOM_TEMP_RANGE_C),
  strength: strengthSchema,
  startAt: timestampSchema,
  status: z.enum(['planned', 'active', 'done', 'cancelled']),
  steps: z.array(stepSchema).min(1),
});

export type Strength = z.infer<typeof strengthSchema>;
export type StepKind = z.infer<typeof stepKindSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Bake = z.infer<typeof bakeSchema>;
