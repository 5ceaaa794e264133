import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { PlanValues } from '@/domain/planner/planValues';
import type { Plan } from '@/domain/planner/resolvePlan';
import { calculateWaterTemperature, DOUGH_TEMP_RANGE_C } from '@/domain/planner/waterTemperature';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { NumberField } from '@/ui/form/NumberField';
import { IngredientList } from '@/ui/IngredientList';
import { Section } from '@/ui/Section';

interface IngredientSectionProps {
  control: Control<PlanValues>;
  plan: Plan;
  values: PlanValues;
}

export function IngredientSection({ control, plan, values }: IngredientSectionProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const doughTempC = values.doughTempC ?? values.roomTempC;
  const { waterTempC, isLimited } = calculateWaterTemperature(values.roomTempC, doughTempC);
  return (
    <Section title={t('planner.ingredients.title')}>
      <IngredientList
        recipe={plan.bakePlan.recipe}
        starterHydrationPct={plan.starterOption?.starter.hydrationPct}
      />
      <Banner
        tint={isLimited ? 'notice' : 'positive'}
        icon={Droplet}
        title={t('planner.ingredients.water', { water: formatQuantity('temperature', waterTempC) })}
        message={t(
          isLimited ? 'planner.ingredients.waterLimited' : 'planner.ingredients.waterHint',
          {
            dough: formatQuantity('temperature', doughTempC),
          },
        )}
      />
      <NumberField
        control={control}
        name="doughTempC"
        label={t('planner.ingredients.doughTemperature')}
        placeholder={t('planner.ingredients.roomTemperature')}
        quantity="temperature"
        range={DOUGH_TEMP_RANGE_C}
      />
    </Section>
  );
}
