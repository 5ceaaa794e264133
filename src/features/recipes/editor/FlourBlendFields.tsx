import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';

import { isBlendComplete, RECIPE_RANGES } from '@/domain/recipes/recipe';
import {
  addFlourShare,
  calculateBlendTotalPct,
  removeFlourShare,
} from '@/domain/recipes/recipeEditing';
import { useLocalization } from '@/i18n/localization';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/form/Field';
import { NumberField } from '@/ui/form/NumberField';
import { FlourTypeField } from '@/ui/form/PickerField';
import { Section } from '@/ui/Section';

import type { RecipeFormProps } from './recipeForm';
import { RemovableField } from './RemovableField';

interface FlourRowProps extends RecipeFormProps {
  index: number;
}

function BlendFlourTypeField({ form: { control }, index }: FlourRowProps): ReactNode {
  const { t } = useLocalization();
  const { field } = useController({ control, name: `flours.${index}.type` });
  return (
    <FlourTypeField
      label={t('recipes.editor.flourType', { position: index + 1 })}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function FlourCard({ form, index, onRemove }: FlourRowProps & { onRemove: () => void }): ReactNode {
  const { t } = useLocalization();
  const position = index + 1;
  return (
    <Card>
      <BlendFlourTypeField form={form} index={index} />
      <RemovableField label={t('recipes.editor.removeFlour', { position })} onRemove={onRemove}>
        <NumberField
          control={form.control}
          name={`flours.${index}.pct`}
          label={t('recipes.editor.flourShare', { position })}
          quantity="percent"
          range={RECIPE_RANGES.flourSharePct}
        />
      </RemovableField>
    </Card>
  );
}

export function FlourBlendFields({ form }: RecipeFormProps): ReactNode {
  const { control } = form;
  const { t, formatNumber } = useLocalization();
  const { fields, replace } = useFieldArray({ control, name: 'flours' });
  const flours = useWatch({ control, name: 'flours' });
  const totalError = isBlendComplete(flours)
    ? null
    : t('recipes.editor.blendError', { total: formatNumber(calculateBlendTotalPct(flours)) });

  return (
    <Section title={t('recipes.editor.flourBlend')}>
      {fields.map(({ id }, index) =>
        fields.length === 1 ? (
          <BlendFlourTypeField key={id} form={form} index={index} />
        ) : (
          <FlourCard
            key={id}
            form={form}
            index={index}
            onRemove={() => replace(removeFlourShare(flours, index))}
          />
        ),
      )}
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
