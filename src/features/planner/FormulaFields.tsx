import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { PlanValues } from '@/domain/planner/planValues';
import { FormulaField } from '@/ui/form/FormulaField';
import { StepperGrid } from '@/ui/form/StepperField';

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

// Each field subscribes to its own value, so a change to the plan need not render the groups again.
export const MainFields = memo(function MainFields({
  control,
  isProofMain,
}: FieldGroupProps): ReactNode {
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
});

export const AdvancedFields = memo(function AdvancedFields({
  control,
  isProofMain,
}: FieldGroupProps): ReactNode {
  return (
    <StepperGrid>
      <FormulaField control={control} name="autolyseMinutes" />
      <FormulaField control={control} name="foldSets" />
      <FormulaField control={control} name="bakeMinutes" />
      <FormulaField control={control} name="ovenTempC" />
      {!isProofMain && <FormulaField control={control} name="proofMinutes" />}
    </StepperGrid>
  );
});
