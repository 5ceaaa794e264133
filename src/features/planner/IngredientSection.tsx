import Droplet from 'lucide-react-native/icons/droplet';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { calculateWaterTemperature } from '@/domain/planner/waterTemperature';
import type { RecipeContent } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { IngredientList } from '@/ui/IngredientList';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';
import { Section } from '@/ui/Section';

import { LoafScalingForm } from './LoafScalingForm';
import type { PlanSectionProps } from './planSection';

export function IngredientSection({ plan, values, updateValues }: PlanSectionProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const { recipe } = plan.bakePlan;
  const doughTempC = values.doughTempC ?? values.roomTempC;
  const { waterTempC, isLimited } = calculateWaterTemperature(values.roomTempC, doughTempC);

  async function scaleByLoaves(): Promise<void> {
    const scaledRecipe = await showDialog<RecipeContent>(t('planner.loaves.title'), (close) => (
      <LoafScalingForm recipe={recipe} onScale={close} />
    ));
    if (scaledRecipe) updateValues({ baseRecipe: scaledRecipe, flourG: scaledRecipe.flourG });
  }

  return (
    <Section title={t('planner.ingredients.title')}>
      <IngredientList
        recipe={recipe}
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
      <Button
        icon={Scale}
        label={t('planner.loaves.title')}
        onPress={() => runAction(scaleByLoaves)}
      />
    </Section>
  );
}
