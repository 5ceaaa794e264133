import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeValues } from '@/domain/planner/planValues';
import { calculateIngredientWeights } from '@/domain/recipes/ingredients';
import type { RecipeContent } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Column } from '@/ui/layout';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import { RecipePicker } from './RecipePicker';
import type { UpdatePlanValues } from './usePlanForm';

interface RecipeCardProps {
  recipe: RecipeContent;
  updateValues: UpdatePlanValues;
}

export function RecipeCard({ recipe, updateValues }: RecipeCardProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const summary = t('planner.recipe.summary', {
    yield: t(`common.yield.${recipe.yieldUnit}`, { count: recipe.yieldCount }),
    weight: formatQuantity('weight', calculateIngredientWeights(recipe).doughG),
  });

  async function chooseRecipe(): Promise<void> {
    const recipeValues = await showDialog<RecipeValues>(
      t('planner.recipe.choose'),
      (close) => <RecipePicker onSelect={close} />,
      { isList: true },
    );
    if (recipeValues) updateValues(recipeValues);
  }

  return (
    <TouchableCard
      label={`${t('planner.recipe.label', { title: recipe.title })}, ${summary}`}
      accessibilityHint={t('planner.recipe.choose')}
      onPress={() => runAction(chooseRecipe)}
      style={styles.card}
    >
      <BreadTile appearance={recipe.appearance} size={48} />
      <Column gap="none" fills>
        <Text isBold numberOfLines={2}>
          {recipe.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Column>
      <Icon icon={ChevronRight} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
});
