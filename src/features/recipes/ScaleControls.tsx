import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { isInRange } from '@/domain/math';
import { RECIPE_RANGES } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { StepperField, StepperGrid } from '@/ui/form/StepperField';
import { SegmentedControl } from '@/ui/SegmentedControl';

const SCALE_FACTORS = [0.5, 1, 1.5, 2, 3];

interface ScaleControlsProps {
  control: Control<{ flourG: number }>;
  /** The recipe's own flour weight, which is 1×. */
  baseFlourG: number;
}

export function ScaleControls({ control, baseFlourG }: ScaleControlsProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const { field } = useController({ control, name: 'flourG' });
  const options = SCALE_FACTORS.map((factor) => ({
    value: baseFlourG * factor,
    label: formatQuantity('ratio', factor),
  })).filter(({ value }) => isInRange(value, RECIPE_RANGES.flourG));
  return (
    <>
      <SegmentedControl
        label={t('recipes.detail.batch')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <StepperGrid>
        <StepperField
          control={control}
          name="flourG"
          label={t('recipes.detail.totalFlour')}
          quantity="weight"
          range={RECIPE_RANGES.flourG}
          step={50}
        />
      </StepperGrid>
    </>
  );
}
