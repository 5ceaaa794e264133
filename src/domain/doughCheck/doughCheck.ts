import { z } from 'zod';

import { photoFileNameSchema } from '../journal/bakeLog';
import { idSchema, timestampSchema } from '../schemas';
import { doughCheckFieldsSchema, doughCheckResponseSchema } from './contract';

export const doughCheckSchema = z.object({
  id: idSchema,
  bakeId: idSchema,
  photoFileName: photoFileNameSchema,
  createdAt: timestampSchema,
  /** The request's values when the photo was taken. A retry sends these, not the current ones. */
  fields: doughCheckFieldsSchema,
  /** Null until the photo has been analysed. */
  result: doughCheckResponseSchema.nullable(),
});

export type DoughCheck = z.infer<typeof doughCheckSchema>;
