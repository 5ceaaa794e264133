import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DEFAULT_RECIPE_CONTENT, extraSchema, recipeContentSchema } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { FormulaField } from '@/ui/form/FormulaField';
import { StepperGrid } from '@/ui/form/StepperField';
import { IngredientList } from '@/ui/IngredientList';
import { Section } from '@/ui/Section';

import type { RecipeFormProps } from './recipeForm';

const amountsSchema = recipeContentSchema.pick({
  flourG: true,
  flours: true,
  hydrationPct: true,
  starterPct: true,
  saltPct: true,
});

export function DoughFields({ form: { control } }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('recipes.editor.dough')}>
      <StepperGrid>
        <FormulaField control={control} name="flourG" />
        <FormulaField control={control} name="hydrationPct" />
        <FormulaField control={control} name="starterPct" />
        <FormulaField control={control} name="saltPct" />
      </StepperGrid>
    </Section>
  );
}

export function ProcessFields({ form: { control } }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('recipes.editor.process')}>
      <StepperGrid>
        <FormulaField control={control} name="autolyseMinutes" />
        <FormulaField control={control} name="foldSets" />
        <FormulaField control={control} name="proofMinutes" />
        <FormulaField control={control} name="retardHours" />
        <FormulaField control={control} name="bakeMinutes" />
        <FormulaField control={control} name="ovenTempC" />
      </StepperGrid>
    </Section>
  );
}

/** The weights that the form's values give. An incomplete extra is left out. */
export function LiveWeights({ form: { control } }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  const values = useWatch({ control });
  const amounts = amountsSchema.safeParse(values).data;
  const extras = (values.extras ?? []).flatMap((extra) => extraSchema.safeParse(extra).data ?? []);
  return (
    <Section title={t('recipes.editor.weights')}>
      {amounts ? (
        <IngredientList recipe={{ ...DEFAULT_RECIPE_CONTENT, title: '', ...amounts, extras }} />
      ) : (
        <Banner message={t('recipes.editor.weightsPending')} />
      )}
    </Section>
  );
}
