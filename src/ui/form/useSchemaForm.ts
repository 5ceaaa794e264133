import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

// Metro resolves @hookform/resolvers to CommonJS, which bundles a second react-hook-form.
function createResolver<Values extends FieldValues>(schema: z.ZodType<Values>): Resolver<Values> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    for (const { path, code, message } of result.error.issues) {
      const name = path.join('.');
      if (!get(errors, name)) set(errors, name, { type: code, message });
    }
    return { values: {}, errors };
  };
}

/**
 * A form whose values are in stored units and are checked by a domain schema. A field shows its
 * error once it has lost focus, and submitting focuses the first invalid field.
 */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  return useForm({ resolver: createResolver(schema), defaultValues, mode: 'onTouched' });
}
