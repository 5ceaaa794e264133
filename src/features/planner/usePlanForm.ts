import { startTransition, useCallback, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import {
  planValuesSchema,
  replaceInvalidValues,
  type PlanValues,
} from '@/domain/planner/planValues';
import { proposeProof } from '@/domain/planner/proofProposal';
import { useSchemaForm } from '@/ui/form/useSchemaForm';

export type UpdatePlanValues = (changes: Partial<PlanValues>) => void;

interface PlanForm {
  form: UseFormReturn<PlanValues>;
  /** The latest valid value of each field, so that the preview survives a half-typed number. */
  values: PlanValues;
  /** Reads the values in an event handler, without rendering on each change. */
  getValues: () => PlanValues;
  updateValues: UpdatePlanValues;
}

function setFormValues(form: UseFormReturn<PlanValues>, changes: Partial<PlanValues>): void {
  form.setValues(changes, { shouldDirty: true, shouldValidate: true });
}

export function usePlanForm(defaultValues: PlanValues): PlanForm {
  const form = useSchemaForm(planValuesSchema, defaultValues);
  const [values, setValues] = useState(defaultValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          if (name === 'retardHours') {
            const proof = proposeProof(form.getValues());
            if (proof.proofMinutes !== form.getValues('proofMinutes')) setFormValues(form, proof);
          }
          const formValues = form.getValues();
          // A transition lets the next keystroke interrupt the rendering of the preview.
          startTransition(() =>
            setValues((previous) => replaceInvalidValues(formValues, previous)),
          );
        },
      }),
    [form],
  );

  const updateValues = useCallback<UpdatePlanValues>(
    (changes) => setFormValues(form, changes),
    [form],
  );
  const getValues = useCallback(
    () => replaceInvalidValues(form.getValues(), defaultValues),
    [form, defaultValues],
  );
  return { form, values, getValues, updateValues };
}
