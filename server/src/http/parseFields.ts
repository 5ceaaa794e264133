import {
  type DoughCheckFields,
  doughCheckFieldsSchema,
} from '../../../src/domain/doughCheck/contract';
import { RequestError } from '../requestError';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/;

/** Inverts `String(value)`. Other text stays text, so that an empty field is not read as 0. */
function parseValue(value: unknown): unknown {
  if (value === 'true' || value === 'false') return value === 'true';
  return typeof value === 'string' && NUMBER_PATTERN.test(value) ? Number(value) : value;
}

/** Ignores unknown fields, so that a newer app works with an older server. */
export function parseFields(values: ReadonlyMap<string, unknown>): DoughCheckFields {
  const entries = [...values].map(([name, value]) => [name, parseValue(value)]);
  const result = doughCheckFieldsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new RequestError('invalidField', problems.join('; '));
  }
  return result.data;
}
