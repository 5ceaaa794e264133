import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';

import { RECIPE_RANGES, type Extra } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { NumberField } from '@/ui/form/NumberField';
import { TextField } from '@/ui/form/TextField';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import type { RecipeFormProps } from './recipeForm';
import { RemovableField } from './RemovableField';

// A number field shows NaN as empty.
const EMPTY_EXTRA: Extra = { name: '', grams: NaN, placement: 'dough' };

interface ExtraCardProps extends RecipeFormProps {
  index: number;
  onRemove: () => void;
}

function ExtraCard({ form: { control }, index, onRemove }: ExtraCardProps): ReactNode {
  const { t } = useLocalization();
  const position = index + 1;
  return (
    <Card>
      <TextField
        control={control}
        name={`extras.${index}.name`}
        label={t('recipes.editor.extraName', { position })}
        placeholder={t('recipes.editor.extraNamePlaceholder')}
        lengthRange={RECIPE_RANGES.extraNameLength}
      />
      <RemovableField label={t('recipes.editor.removeExtra', { position })} onRemove={onRemove}>
        <NumberField
          control={control}
          name={`extras.${index}.grams`}
          label={t('recipes.editor.extraWeight', { position })}
          quantity="weight"
          range={RECIPE_RANGES.extraGrams}
        />
      </RemovableField>
      <Controller
        control={control}
        name={`extras.${index}.placement`}
        render={({ field }) => (
          <SegmentedControl
            label={t('recipes.editor.extraPlacement', { position })}
            options={[
              { value: 'dough', label: t('recipes.editor.inDough') },
              { value: 'topping', label: t('common.formula.topping') },
            ]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}

export function ExtraFields({ form }: RecipeFormProps): ReactNode {
  const { t } = useLocalization();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'extras' });
  return (
    <Section title={t('recipes.editor.extras')}>
      {fields.length === 0 && <Text color="textMuted">{t('recipes.editor.extrasHint')}</Text>}
      {fields.map(({ id }, index) => (
        <ExtraCard key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        isCompact
        icon={Plus}
        label={t('recipes.editor.addExtra')}
        onPress={() => append(EMPTY_EXTRA)}
      />
    </Section>
  );
}
