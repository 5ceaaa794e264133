import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ROOM_TEMP_RANGE_C } from '@/domain/bakes/bake';
import {
  BULK_EXTRA_MINUTES_RANGE,
  LOGGED_BULK_HOURS_RANGE,
  type BakeLogFormValues,
} from '@/domain/journal/bakeLogForm';
import { RECIPE_RANGES } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { NumberField } from '@/ui/form/NumberField';
import { Row } from '@/ui/layout';

const FIELDS = [
  {
    name: 'hydrationPct',
    labelKey: 'common.formula.hydration',
    quantity: 'percent',
    range: RECIPE_RANGES.hydrationPct,
  },
  {
    name: 'roomTempC',
    labelKey: 'common.formula.room',
    quantity: 'temperature',
    range: ROOM_TEMP_RANGE_C,
  },
  {
    name: 'bulkHours',
    labelKey: 'journal.form.bulkHours',
    quantity: 'hours',
    range: LOGGED_BULK_HOURS_RANGE,
  },
  {
    name: 'bulkExtraMinutes',
    labelKey: 'journal.form.bulkMinutes',
    quantity: 'minutes',
    range: BULK_EXTRA_MINUTES_RANGE,
  },
] as const;

export function ConditionFields({ control }: { control: Control<BakeLogFormValues> }): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap="md" align="flex-start" wraps>
      {FIELDS.map(({ labelKey, ...field }) => (
        <View key={field.name} style={styles.cell}>
          <NumberField
            control={control}
            label={t(labelKey)}
            placeholder={t('common.field.optional')}
            {...field}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '40%' } });
