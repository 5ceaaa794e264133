import { z } from 'zod';

import { flourTypeSchema } from '../flour';
import { createRangeSchema, createTextSchema, idSchema, timestampSchema } from '../schemas';

export const STARTER_RANGES = {
  nameLength: { min: 1, max: 40 },
  hydrationPct: { min: 40, max: 200 },
} as const;

export const starterSchema = z.object({
  id: idSchema,
  name: createTextSchema(STARTER_RANGES.nameLength),
  flourType: flourTypeSchema,
  hydrationPct: createRangeSchema(STARTER_RANGES.hydrationPct),
  createdAt: timestampSchema,
  archived: z.boolean(),
  feedingReminderOn: z.boolean(),
  peakReminderOn: z.boolean(),
});

export type Starter = z.infer<typeof starterSchema>;
