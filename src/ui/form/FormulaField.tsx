import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { ROOM_TEMP_RANGE_C } from '@/domain/bakes/bake';
import { RECIPE_RANGES } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';

import { StepperField } from './StepperField';

const FIELDS = {
  roomTempC: { label: 'room', quantity: 'temperature', step: 1 },
  flourG: { label: 'flour', quantity: 'weight', step: 50 },
  hydrationPct: { label: 'hydration', quantity: 'percent', step: 1 },
  starterPct: { label: 'starter', quantity: 'percent', step: 1 },
  saltPct: { label: 'salt', quantity: 'percent', step: 0.1 },
  retardHours: { label: 'retard', quantity: 'hours', step: 1 },
  autolyseMinutes: { label: 'autolyse', quantity: 'minutes', step: 15 },
  foldSets: { label: 'folds', quantity: 'count', step: 1 },
  proofMinutes: { label: 'proof', quantity: 'minutes', step: 15 },
  bakeMinutes: { label: 'bakeTime', quantity: 'minutes', step: 5 },
  ovenTempC: { label: 'oven', quantity: 'temperature', step: 5 },
} as const;

const FIELD_RANGES = { ...RECIPE_RANGES, roomTempC: ROOM_TEMP_RANGE_C };

interface FormulaFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: keyof typeof FIELDS & FieldPath<Values>;
}

/** The stepper for a value of the bread formula, with its label, unit, step and range. */
export function FormulaField<Values extends FieldValues>({
  control,
  name,
}: FormulaFieldProps<Values>): ReactNode {
  const { t } = useLocalization();
  const { label, quantity, step } = FIELDS[name];
  return (
    <StepperField
      control={control}
      name={name}
      label={t(`common.formula.${label}`)}
      quantity={quantity}
      step={step}
      range={FIELD_RANGES[name]}
    />
  );
}
