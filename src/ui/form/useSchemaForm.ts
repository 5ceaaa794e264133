import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/**
 * A form whose values are in stored units and are checked by a domain schema. A field shows its
 * error once it has lost focus, and submitting focuses the first invalid field.
 */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues, mode: 'onTouched' });
}
