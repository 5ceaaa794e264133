import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { isBlendComplete, RECIPE_RANGES } from '@/domain/recipes/recipe';
import {
  addFlourShare,
  calculateBlendTotalPct,
  removeFlourShare,
} from '@/domain/recipes/recipeEditing';
import { useLocalization } from '@/i18n/localization';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/form/Field';
import { NumberField } from '@/ui/form/NumberField';
import { FlourTypeField } from '@/ui/form/PickerField';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/Section';

import type { RecipeFormProps } from './recipeForm';
import { RemoveRowButton } from './RemoveRowButton';

const MIN_TYPE_WIDTH = 160;
const SHARE_WIDTH = 100;

export function FlourBlendFields({ form: { control } }: RecipeFormProps): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const { fields, replace } = useFieldArray({ control, name: 'flours' });
  const flours = useWatch({ control, name: 'flours' });
  const totalError = isBlendComplete(flours)
    ? null
    : t('recipes.editor.blendError', { total: formatNumber(calculateBlendTotalPct(flours)) });

  return (
    <Section title={t('recipes.editor.flourBlend')}>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <Row key={id} align="flex-start" wraps>
            <Column style={{ flexGrow: 1, flexBasis: MIN_TYPE_WIDTH * fontScale }}>
              <Controller
                control={control}
                name={`flours.${index}.type`}
                render={({ field }) => (
                  <FlourTypeField
                    label={t('recipes.editor.flourType', { position })}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </Column>
            {fields.length > 1 && (
              <Row align="flex-start">
                <Column style={{ width: SHARE_WIDTH * fontScale }}>
                  <NumberField
                    control={control}
                    name={`flours.${index}.pct`}
                    label={t('recipes.editor.flourShare', { position })}
                    quantity="percent"
                    range={RECIPE_RANGES.flourSharePct}
                  />
                </Column>
                <RemoveRowButton
                  label={t('recipes.editor.removeFlour', { position })}
                  onPress={() => replace(removeFlourShare(flours, index))}
                />
              </Row>
            )}
          </Row>
        );
      })}
      <FieldError message={totalError} />
      <Button
        isCompact
        icon={Plus}
        label={t('recipes.editor.addFlour')}
        onPress={() => replace(addFlourShare(flours))}
      />
    </Section>
  );
}
