import { z } from 'zod';

import type { Bake } from '../bakes/bake';
import { calculateRealBulkMinutes, getFinishAt } from '../bakes/bakeTimes';
import { clamp, isInRange } from '../math';
import { DEFAULT_RECIPE_CONTENT } from '../recipes/recipe';
import { createRangeSchema } from '../schemas';
import { BAKE_LOG_RANGES, bakeLogSchema, photoSchema, type BakeLog } from './bakeLog';

export const LOGGED_BULK_HOURS_RANGE = {
  min: 0,
  max: BAKE_LOG_RANGES.bulkMinutes.max / 60,
} as const;
export const BULK_EXTRA_MINUTES_RANGE = { min: 0, max: 59 } as const;

/** An entry with its bulk time split into the form's two fields. */
export const bakeLogFormSchema = bakeLogSchema.omit({ bulkMinutes: true }).extend({
  bulkHours: createRangeSchema(LOGGED_BULK_HOURS_RANGE).nullable(),
  bulkExtraMinutes: createRangeSchema(BULK_EXTRA_MINUTES_RANGE).int().nullable(),
});

export type BakeLogFormValues = z.infer<typeof bakeLogFormSchema>;

// Text that is not a number is NaN in the form, which JSON cannot hold.
const uncheckedNumberSchema = z.number().nullable().catch(null);

/** An unsaved form. Typed values may be invalid, so only their types are checked. */
export const bakeLogDraftSchema = z.object({
  /** The route of the form. Each route has at most one draft. */
  path: z.string(),
  values: bakeLogFormSchema.extend({
    title: z.string(),
    notes: z.string(),
    photos: z.array(photoSchema.extend({ caption: z.string() })),
    hydrationPct: uncheckedNumberSchema,
    roomTempC: uncheckedNumberSchema,
    bulkHours: uncheckedNumberSchema,
    bulkExtraMinutes: uncheckedNumberSchema,
  }),
});

export type BakeLogDraft = z.infer<typeof bakeLogDraftSchema>;

export function createEmptyBakeLog(id: string, now: number): BakeLog {
  return {
    id,
    bakeId: null,
    title: '',
    appearance: DEFAULT_RECIPE_CONTENT.appearance,
    bakedAt: now,
    hydrationPct: null,
    roomTempC: null,
    bulkMinutes: null,
    photos: [],
    crumbRating: null,
    crustRating: null,
    notes: '',
  };
}

export function createBakeLogFromBake(id: string, bake: Bake): BakeLog {
  const bulkMinutes = calculateRealBulkMinutes(bake);
  // A bake left unattended for over a week has a bulk time that says nothing about the dough.
  const isBulkUsable = bulkMinutes !== null && isInRange(bulkMinutes, BAKE_LOG_RANGES.bulkMinutes);
  return {
    ...createEmptyBakeLog(id, getFinishAt(bake)),
    bakeId: bake.id,
    title: bake.recipe.title,
    appearance: bake.recipe.appearance,
    hydrationPct: bake.recipe.hydrationPct,
    roomTempC: bake.roomTempC,
    bulkMinutes: isBulkUsable ? bulkMinutes : null,
  };
}

export function convertToFormValues({ bulkMinutes, ...fields }: BakeLog): BakeLogFormValues {
  if (bulkMinutes === null) return { ...fields, bulkHours: null, bulkExtraMinutes: null };
  return { ...fields, bulkHours: Math.floor(bulkMinutes / 60), bulkExtraMinutes: bulkMinutes % 60 };
}

export function convertToBakeLog(values: BakeLogFormValues): BakeLog {
  const { bulkHours, bulkExtraMinutes, ...fields } = values;
  if (bulkHours === null && bulkExtraMinutes === null) return { ...fields, bulkMinutes: null };
  const totalMinutes = Math.round((bulkHours ?? 0) * 60 + (bulkExtraMinutes ?? 0));
  return { ...fields, bulkMinutes: clamp(totalMinutes, BAKE_LOG_RANGES.bulkMinutes) };
}
