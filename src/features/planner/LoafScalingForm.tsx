import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { isInRange } from '@/domain/math';
import {
  calculateBatchFlourG,
  getLoafBatch,
  LOAF_WEIGHT_RANGE_G,
  loafBatchSchema,
  scaleRecipeToBatch,
} from '@/domain/planner/loafScaling';
import { RECIPE_RANGES, type RecipeContent } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { StepperField, StepperGrid } from '@/ui/form/StepperField';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { runAction } from '@/ui/overlay/toast';

interface LoafScalingFormProps {
  recipe: RecipeContent;
  onScale: (scaledRecipe: RecipeContent) => void;
}

export function LoafScalingForm({ recipe, onScale }: LoafScalingFormProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const { control, handleSubmit } = useSchemaForm(loafBatchSchema, getLoafBatch(recipe));
  const { data: batch } = loafBatchSchema.safeParse(useWatch({ control }));
  const flourG = batch ? calculateBatchFlourG(recipe, batch) : null;
  const isOutOfRange = flourG !== null && !isInRange(flourG, RECIPE_RANGES.flourG);
  const submit = handleSubmit((submittedBatch) =>
    onScale(scaleRecipeToBatch(recipe, submittedBatch)),
  );
  return (
    <>
      <StepperGrid>
        <StepperField
          control={control}
          name="yieldCount"
          label={t('planner.loaves.count')}
          quantity="count"
          range={RECIPE_RANGES.yieldCount}
          step={1}
        />
        <StepperField
          control={control}
          name="loafWeightG"
          label={t('planner.loaves.weight')}
          quantity="weight"
          range={LOAF_WEIGHT_RANGE_G}
          step={50}
        />
      </StepperGrid>
      {flourG !== null && (
        <Banner
          tint={isOutOfRange ? 'warning' : 'positive'}
          message={t(isOutOfRange ? 'planner.loaves.outOfRange' : 'planner.loaves.result', {
            flour: formatQuantity('weight', flourG),
            min: formatQuantity('weight', RECIPE_RANGES.flourG.min),
            max: formatQuantity('weight', RECIPE_RANGES.flourG.max),
          })}
        />
      )}
      <Button
        variant="primary"
        label={t('planner.loaves.apply')}
        isDisabled={isOutOfRange}
        onPress={() => runAction(submit)}
      />
    </>
  );
}
