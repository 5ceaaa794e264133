import { z } from 'zod';

import { isInRange } from '../math';
import { SECOND_MS } from '../time';
import type { RecordKind } from './records';

/** Identifies a record in a file. `index` is null for a recipe file and for the settings. */
export interface RecordLocation {
  kind: RecordKind | 'settings';
  index: number | null;
  name: string | null;
}

export type Rejection =
  | { reason: 'empty' | 'notText' | 'foreign' | 'damaged' | 'invalidJson' | 'newerVersion' }
  | { reason: 'jsonTooLarge' | 'backupTooLarge' }
  | { reason: 'unexpectedPath'; path: string }
  | { reason: 'invalidSection'; key: string }
  | { reason: 'invalidField'; location: RecordLocation; issue: z.ZodIssue }
  | { reason: 'duplicateId' | 'missingStarter' | 'missingBake'; location: RecordLocation };

export class FileRejectedError extends Error {
  readonly rejection: Rejection;

  constructor(rejection: Rejection, options?: ErrorOptions) {
    super(`File rejected: ${JSON.stringify(rejection)}`, options);
    this.name = 'FileRejectedError';
    this.rejection = rejection;
  }
}

const MAX_NAME_LENGTH = 60;

const nameSchema = z.union([
  z.object({ title: z.string() }).transform(({ title }) => title),
  z.object({ name: z.string() }).transform(({ name }) => name),
  z.object({ recipe: z.object({ title: z.string() }) }).transform(({ recipe }) => recipe.title),
]);

/** The title or name of a record, which need not be valid. */
export function findRecordName(record: unknown): string | null {
  const name = nameSchema.safeParse(record).data?.trim();
  return name ? [...name].slice(0, MAX_NAME_LENGTH).join('') : null;
}

/** Epoch seconds of this century. Read as milliseconds, they are valid dates in early 1970. */
const EPOCH_SECONDS_RANGE = {
  min: Date.UTC(2000, 0) / SECOND_MS,
  max: Date.UTC(2100, 0) / SECOND_MS,
};

export function rejectEpochSeconds(record: object, context: z.RefinementCtx): void {
  for (const [key, value] of Object.entries(record)) {
    if (key.endsWith('At') && typeof value === 'number' && isInRange(value, EPOCH_SECONDS_RANGE)) {
      context.addIssue({ code: 'custom', path: [key] });
    }
  }
}

/** Throws `FileRejectedError` with the first issue of an invalid `value`. */
export function parseRecord<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  value: unknown,
  position: Omit<RecordLocation, 'name'>,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (!issue) throw result.error;
  const location = { ...position, name: findRecordName(value) };
  throw new FileRejectedError({ reason: 'invalidField', location, issue });
}
