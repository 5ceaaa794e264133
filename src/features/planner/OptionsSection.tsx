import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { PlanValues } from '@/domain/planner/planValues';
import type { RecipeContent } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Icon } from '@/ui/Icon';
import { ListCard, ListRow } from '@/ui/ListRow';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';

import { AdvancedFields } from './FormulaFields';
import { LoafScalingForm } from './LoafScalingForm';
import type { PlanSectionProps } from './planSection';

/** The advanced fields open once and stay open, so that an invalid value is never hidden. */
export function OptionsSection({
  control,
  plan,
  values,
  updateValues,
}: PlanSectionProps & { control: Control<PlanValues> }): ReactNode {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);

  async function scaleByLoaves(): Promise<void> {
    const scaledRecipe = await showDialog<RecipeContent>(t('planner.loaves.title'), (close) => (
      <LoafScalingForm recipe={plan.bakePlan.recipe} onScale={close} />
    ));
    if (!scaledRecipe) return;
    const { flourG, yieldCount, extras } = scaledRecipe;
    updateValues({ flourG, baseRecipe: { ...values.baseRecipe, flourG, yieldCount, extras } });
  }

  return (
    <>
      {isExpanded && <AdvancedFields control={control} values={values} />}
      <ListCard>
        {!isExpanded && (
          <ListRow
            icon={SlidersHorizontal}
            title={t('planner.more.title')}
            subtitle={t('planner.more.hint')}
            accessory={<Icon icon={ChevronDown} color="textMuted" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <ListRow
          icon={Scale}
          title={t('planner.loaves.title')}
          subtitle={t('planner.loaves.hint')}
          onPress={() => runAction(scaleByLoaves)}
        />
      </ListCard>
    </>
  );
}
