import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  DEFAULT_RECIPE_CONTENT,
  extraSchema,
  RECIPE_RANGES,
  recipeContentSchema,
} from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { StepperField, StepperGrid } from '@/ui/form/StepperField';
import { IngredientList } from '@/ui/IngredientList';
import { Section } from '@/ui/Section';

import type { RecipeFormProps } from './recipeForm';

const DOUGH_FIELDS = [
  { name: 'flourG', labelKey: 'flour', quantity: 'weight', step: 50 },
  { name: 'hydrationPct', labelKey: 'hydration', quantity: 'percent', step: 1 },
  { name: 'starterPct', labelKey: 'starter', quantity: 'percent', step: 1 },
  { name: 'saltPct', labelKey: 'salt', quantity: 'percent', step: 0.1 },
] as const;

const PROCESS_FIELDS = [
  { name: 'autolyseMinutes', labelKey: 'autolyse', quantity: 'minutes', step: 15 },
  { name: 'foldSets', labelKey: 'folds', quantity: 'count', step: 1 },
  { name: 'proofMinutes', labelKey: 'proof', quantity: 'minutes', step: 15 },
  { name: 'retardHours', labelKey: 'retard', quantity: 'hours', step: 1 },
  { name: 'bakeMinutes', labelKey: 'bakeTime', quantity: 'minutes', step: 5 },
  { name: 'ovenTempC', labelKey: 'oven', quantity: 'temperature', step: 5 },
] as const;

const amountsSchema = recipeContentSchema.pick({
  flourG: true,
  flours: true,
  hydrationPct: true,
  starterPct: true,
  saltPct: true,
});

interface StepperSectionProps extends RecipeFormProps {
  title: string;
  fields: typeof DOUGH_FIELDS | typeof PROCESS_FIELDS;
}

function StepperSection({ form, title, fields }: StepperSectionProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={title}>
      <StepperGrid>
        {fields.map(({ labelKey, ...field }) => (
          <StepperField
            key={field.name}
            control={form.control}
            label={t(`common.formula.${labelKey}`)}
            range={RECIPE_RANGES[field.name]}
            {...field}
          />
        ))}
      </StepperGrid>
    </Section>
  );
}

export function DoughFields({ form }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  return <StepperSection form={form} title={t('recipes.editor.dough')} fields={DOUGH_FIELDS} />;
}

export function ProcessFields({ form }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  return <StepperSection form={form} title={t('recipes.editor.process')} fields={PROCESS_FIELDS} />;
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
