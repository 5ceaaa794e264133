import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import {
  difficultySchema,
  RECIPE_RANGES,
  recipeCategorySchema,
  yieldUnitSchema,
  type RecipeCategory,
} from '@/domain/recipes/recipe';
import { getAppearanceForCategory } from '@/domain/recipes/recipeEditing';
import { useLocalization } from '@/i18n/localization';
import { ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/form/Field';
import { NumberField } from '@/ui/form/NumberField';
import { SelectField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { Column, Row } from '@/ui/layout';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { AppearanceField } from './AppearanceField';
import type { RecipeFormProps } from './recipeForm';

export function BasicFields({ form: { control } }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  const { field: appearance } = useController({ control, name: 'appearance' });
  const { field: category } = useController({ control, name: 'category' });
  const { field: difficulty } = useController({ control, name: 'difficulty' });

  function changeCategory(newCategory: RecipeCategory): void {
    appearance.onChange(getAppearanceForCategory(appearance.value, category.value, newCategory));
    category.onChange(newCategory);
  }

  return (
    <>
      <AppearanceField appearance={appearance.value} onChange={appearance.onChange} />
      <TextField
        control={control}
        name="title"
        label={t('recipes.editor.title')}
        placeholder={t('recipes.editor.titlePlaceholder')}
        lengthRange={RECIPE_RANGES.titleLength}
      />
      <TextField
        control={control}
        name="description"
        label={t('recipes.editor.description')}
        placeholder={t('common.field.optional')}
        lengthRange={RECIPE_RANGES.descriptionLength}
      />
      <Field label={t('recipes.editor.category')}>
        <ChipGroup
          label={t('recipes.editor.category')}
          options={recipeCategorySchema.options.map((value) => ({
            value,
            label: t(`recipes.category.${value}`),
          }))}
          value={category.value}
          onChange={changeCategory}
        />
      </Field>
      <Field label={t('recipes.editor.difficulty')}>
        <SegmentedControl
          label={t('recipes.editor.difficulty')}
          options={difficultySchema.options.map((value) => ({
            value,
            label: t(`recipes.difficulty.${value}`),
          }))}
          value={difficulty.value}
          onChange={difficulty.onChange}
        />
      </Field>
    </>
  );
}

export function YieldFields({ form: { control } }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  const { field: yieldUnit } = useController({ control, name: 'yieldUnit' });
  return (
    <Row align="flex-start">
      <Column fills>
        <NumberField
          control={control}
          name="yieldCount"
          label={t('recipes.editor.yieldCount')}
          quantity="count"
          range={RECIPE_RANGES.yieldCount}
        />
      </Column>
      <Column fills>
        <SelectField
          label={t('recipes.editor.yieldUnit')}
          options={yieldUnitSchema.options.map((value) => ({
            value,
            label: t(`recipes.editor.yieldUnits.${value}`),
          }))}
          value={yieldUnit.value}
          onChange={yieldUnit.onChange}
        />
      </Column>
    </Row>
  );
}
