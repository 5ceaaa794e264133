import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ROOM_TEMP_RANGE_C } from '@/domain/bakes/bake';
import type { PlanValues } from '@/domain/planner/planValues';
import { RECIPE_RANGES } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { StepperField, StepperGrid } from '@/ui/form/StepperField';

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

interface FormulaFieldProps {
  control: Control<PlanValues>;
  name: keyof typeof FIELDS;
}

// Each field subscribes to its own value, so a change to the plan need not render it again.
const FormulaField = memo(function FormulaField({ control, name }: FormulaFieldProps): ReactNode {
  const { t } = useLocalization();
  const { label, ...field } = FIELDS[name];
  return (
    <StepperField
      control={control}
      name={name}
      label={t(`common.formula.${label}`)}
      range={FIELD_RANGES[name]}
      {...field}
    />
  );
});

interface FieldGroupProps {
  control: Control<PlanValues>;
  /** Shows the room proof among the main fields, not the advanced ones. */
  isProofMain: boolean;
}

export function isProofMainField({
  retardHours,
  baseRecipe,
  isProofProposed,
}: PlanValues): boolean {
  return retardHours === 0 || isProofProposed || baseRecipe.proofMinutes > 0;
}

export function MainFields({ control, isProofMain }: FieldGroupProps): ReactNode {
  return (
    <StepperGrid>
      <FormulaField control={control} name="roomTempC" />
      <FormulaField control={control} name="flourG" />
      <FormulaField control={control} name="hydrationPct" />
      <FormulaField control={control} name="starterPct" />
      <FormulaField control={control} name="saltPct" />
      <FormulaField control={control} name="retardHours" />
      {isProofMain && <FormulaField control={control} name="proofMinutes" />}
    </StepperGrid>
  );
}

export function AdvancedFields({ control, isProofMain }: FieldGroupProps): ReactNode {
  return (
    <StepperGrid>
      <FormulaField control={control} name="autolyseMinutes" />
      <FormulaField control={control} name="foldSets" />
      <FormulaField control={control} name="bakeMinutes" />
      <FormulaField control={control} name="ovenTempC" />
      {!isProofMain && <FormulaField control={control} name="proofMinutes" />}
    </StepperGrid>
  );
}
