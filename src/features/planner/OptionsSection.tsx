import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { buildPlannedRecipe, type PlanValues } from '@/domain/planner/planValues';
import type { RecipeContent } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Icon } from '@/ui/Icon';
import { ListCard, ListRow } from '@/ui/ListRow';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';

import { AdvancedFields } from './FormulaFields';
import { LoafScalingForm } from './LoafScalingForm';
import type { UpdatePlanValues } from './usePlanForm';

interface OptionsSectionProps {
  control: Control<PlanValues>;
  isProofMain: boolean;
  getValues: () => PlanValues;
  updateValues: UpdatePlanValues;
}

/** The advanced fields open once and stay open, so that an invalid value is never hidden. */
export const OptionsSection = memo(function OptionsSection({
  control,
  isProofMain,
  getValues,
  updateValues,
}: OptionsSectionProps): ReactNode {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);

  async function scaleByLoaves(): Promise<void> {
    const values = getValues();
    const scaledRecipe = await showDialog<RecipeContent>(t('planner.loaves.title'), (close) => (
      <LoafScalingForm recipe={buildPlannedRecipe(values)} onScale={close} />
    ));
    if (!scaledRecipe) return;
    const { flourG, yieldCount, extras } = scaledRecipe;
    updateValues({ flourG, baseRecipe: { ...values.baseRecipe, flourG, yieldCount, extras } });
  }

  return (
    <>
      {isExpanded && <AdvancedFields control={control} isProofMain={isProofMain} />}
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
});
