import { z } from 'zod';

import type { NumberRange } from './math';

export const idSchema = z.string().min(1).max(64);

const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);

/** Epoch milliseconds. */
export const timestampSchema = z.number().int().min(0).max(MAX_TIMESTAMP);

export function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** Counts code points, so that an emoji or a rare Chinese character is one character, not two. */
export function createTextSchema({ min, max }: NumberRange): z.ZodEffects<z.ZodString> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = [...text].length;
      if (length < min) {
        context.addIssue({ code: 'too_small', type: 'string', minimum: min, inclusive: true });
      }
      if (length > max) {
        context.addIssue({ code: 'too_big', type: 'string', maximum: max, inclusive: true });
      }
    });
}
