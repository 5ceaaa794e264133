import { z } from 'zod';

import { ROOM_TEMP_RANGE_C } from '../bakes/bake';
import { appearanceSchema, RECIPE_RANGES } from '../recipes/recipe';
import { createRangeSchema, createTextSchema, idSchema, timestampSchema } from '../schemas';

export const MAX_PHOTO_COUNT = 6;

export const BAKE_LOG_RANGES = {
  rating: { min: 1, max: 5 },
  captionLength: { min: 0, max: 140 },
  notesLength: { min: 0, max: 4000 },
  bulkMinutes: { min: 0, max: 7 * 24 * 60 },
} as const;

/** A name inside the photo directory. The pattern excludes path separators. */
export const photoFileNameSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);

export const photoSchema = z.object({
  fileName: photoFileNameSchema,
  caption: createTextSchema(BAKE_LOG_RANGES.captionLength),
});

const ratingSchema = createRangeSchema(BAKE_LOG_RANGES.rating).int().nullable();

export const bakeLogSchema = z.object({
  id: idSchema,
  bakeId: idSchema.nullable(),
  title: createTextSchema(RECIPE_RANGES.titleLength),
  appearance: appearanceSchema,
  bakedAt: timestampSchema,
  hydrationPct: createRangeSchema(RECIPE_RANGES.hydrationPct).nullable(),
  roomTempC: createRangeSchema(ROOM_TEMP_RANGE_C).nullable(),
  /** Real time, from the actual start of bulk to the actual start of shaping. */
  bulkMinutes: createRangeSchema(BAKE_LOG_RANGES.bulkMinutes).int().nullable(),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  crumbRating: ratingSchema,
  crustRating: ratingSchema,
  notes: createTextSchema(BAKE_LOG_RANGES.notesLength),
});

export type Photo = z.infer<typeof photoSchema>;
export type BakeLog = z.infer<typeof bakeLogSchema>;

export function listPhotoFileNames({ photos }: Pick<BakeLog, 'photos'>): string[] {
  return photos.map(({ fileName }) => fileName);
}
