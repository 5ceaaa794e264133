import { z } from 'zod';

import { pokeResponseSchema, RISE_PCT_RANGE } from '@/domain/doughCheck/contract';
import { createRangeSchema } from '@/domain/schemas';

/** The route's parameters. The answers are there to survive Android killing the app in a pick. */
export const doughCheckParametersSchema = z.object({
  bakeId: z.string().catch(''),
  doughCheckId: z.string().optional().catch(undefined),
  risePct: z.coerce.number().pipe(createRangeSchema(RISE_PCT_RANGE)).optional().catch(undefined),
  pokeResponse: pokeResponseSchema.optional().catch(undefined),
});

export type DoughCheckParameters = z.infer<typeof doughCheckParametersSchema>;

export function getDoughCheckPath(parameters: DoughCheckParameters): string {
  const entries = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return `/dough-check?${new URLSearchParams(entries).toString()}`;
}
