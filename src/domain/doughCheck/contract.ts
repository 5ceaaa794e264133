// The HTTP contract of the dough check. The server imports this module, so imports stay relative.
import { z } from 'zod';

import { ROOM_TEMP_RANGE_C } from '../bakes/bake';
import { RECIPE_RANGES } from '../recipes/recipe';
import { createRangeSchema } from '../schemas';

export const DOUGH_CHECK_PATH = '/dough-check';

/** The name of the multipart file part. Every other part is a field of `DoughCheckFields`. */
export const PHOTO_FIELD_NAME = 'photo';

export const PHOTO_LIMITS = {
  maxBytes: 10 * 1024 * 1024,
  maxLongEdgePx: 2048,
  minShortEdgePx: 160,
} as const;

/** The dough belongs in a centred circle with this diameter, relative to the photo's short edge. */
export const FRAMING_GUIDE_DIAMETER_RATIO = 0.8;

export const PROGRESS_RATIO_RANGE = { min: 0, max: 10 } as const;
export const RISE_PCT_RANGE = { min: 0, max: 300 } as const;

const doughStageSchema = z.enum(['bulk', 'proof']);

/** How a fingertip's dent recovers: at once, slowly and partly, or not at all. */
export const pokeResponseSchema = z.enum(['fast', 'slow', 'none']);

/** On the wire each value is its `String(value)`, and an absent optional field has no part. */
export const doughCheckFieldsSchema = z.object({
  flourG: createRangeSchema(RECIPE_RANGES.flourG),
  hydrationPct: createRangeSchema(RECIPE_RANGES.hydrationPct),
  roomTempC: createRangeSchema(ROOM_TEMP_RANGE_C),
  stage: doughStageSchema.optional(),
  /** True during the cold retard. Applies to the `proof` stage. */
  isRefrigerated: z.boolean().optional(),
  /** Elapsed time over expected time of the step in progress. */
  progressRatio: createRangeSchema(PROGRESS_RATIO_RANGE).optional(),
  /** Volume gained since the start of bulk; 100 is doubled. Applies to the `bulk` stage. */
  risePct: createRangeSchema(RISE_PCT_RANGE).optional(),
  /** Applies to the `proof` stage. */
  pokeResponse: pokeResponseSchema.optional(),
});

export const verdictSchema = z.enum(['under', 'perfect', 'over']);

export const doughCheckResponseSchema = z.object({
  verdict: verdictSchema,
  /** The probability of `verdict`; 1/3 is a guess. */
  confidence: z.number().min(0).max(1),
  findings: z.object({
    shape: z.string().min(1),
    surface: z.string().min(1),
    aeration: z.string().min(1),
  }),
  nextSteps: z.array(z.string().min(1)).min(1),
});

/** The reasons for status 422: the request is valid, and a better photo would be analysed. */
export const retakeReasonSchema = z.enum(['tooDark', 'tooBlurred', 'notDough']);

export type DoughStage = z.infer<typeof doughStageSchema>;
export type PokeResponse = z.infer<typeof pokeResponseSchema>;
export type DoughCheckFields = z.infer<typeof doughCheckFieldsSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type DoughCheckResponse = z.infer<typeof doughCheckResponseSchema>;
export type RetakeReason = z.infer<typeof retakeReasonSchema>;

export type ErrorReason =
  | RetakeReason
  | 'invalidRequest'
  | 'invalidField'
  | 'invalidImage'
  | 'invalidDimensions'
  | 'photoTooLarge'
  | 'uploadTimeout'
  | 'rateLimited'
  | 'notFound'
  | 'internalError';

/** The body of every non-2xx response. `message` is technical English, not text for the baker. */
export interface DoughCheckError {
  reason: ErrorReason;
  message: string;
}
