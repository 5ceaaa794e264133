import { z } from 'zod';

import { recipeContentSchema } from '../recipes/recipe';
import { createRangeSchema, idSchema, timestampSchema } from '../schemas';

export const ROOM_TEMP_RANGE_C = { min: 10, max: 35 } as const;

/** Far above any real step. It keeps a step's end inside the range of `Date`. */
const MAX_STEP_MINUTES = 365 * 24 * 60;

export const strengthSchema = z.enum(['weak', 'normal', 'strong']);

const stepKindSchema = z.enum([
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

const stepSchema = z.object({
  id: idSchema,
  kind: stepKindSchema,
  startAt: timestampSchema,
  durationMin: z.number().int().min(0).max(MAX_STEP_MINUTES),
  state: z.enum(['pending', 'current', 'done', 'skipped']),
  /** Set once the step has begun, by the baker's confirmation or by the clock. */
  actualStartAt: timestampSchema.nullable(),
  /** Set when the step ends. `durationMin` keeps the planned length, for reopening the step. */
  actualEndAt: timestampSchema.nullable(),
});

/** The feeding that brings the starter to its peak when bulk starts. */
const starterFeedingSchema = z.object({
  feedAt: timestampSchema,
  seedG: z.number().positive(),
  flourG: z.number().positive(),
  waterG: z.number().positive(),
  isDone: z.boolean(),
});

export const bakeSchema = z.object({
  id: idSchema,
  recipeId: idSchema.nullable(),
  starterId: idSchema.nullable(),
  /** A copy with this bake's own weights, so that later recipe edits do not change the bake. */
  recipe: recipeContentSchema,
  /** The latest value; `updateRoomTemperature` changes it. */
  roomTempC: createRangeSchema(ROOM_TEMP_RANGE_C),
  strength: strengthSchema,
  bulkCalibrationFactor: z.number().positive(),
  /** The formula's bulk time without calibration or delays, across all temperature changes. */
  predictedBulkMin: z.number().int().positive(),
  startAt: timestampSchema,
  /** The finish time that the baker last chose or accepted. A delay does not change it. */
  targetFinishAt: timestampSchema,
  starterFeeding: starterFeedingSchema.nullable(),
  status: z.enum(['planned', 'active', 'done', 'cancelled']),
  steps: z.array(stepSchema).refine((steps) => steps.at(-1)?.kind === 'bake', {
    message: 'steps must end with the bake step',
  }),
});

export type Strength = z.infer<typeof strengthSchema>;
export type StepKind = z.infer<typeof stepKindSchema>;
export type Step = z.infer<typeof stepSchema>;
export type StarterFeeding = z.infer<typeof starterFeedingSchema>;
export type Bake = z.infer<typeof bakeSchema>;

export function isBakeRunning({ status }: Bake): boolean {
  return status === 'planned' || status === 'active';
}
