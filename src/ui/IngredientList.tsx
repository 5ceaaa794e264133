import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  calculateIngredientWeights,
  calculateTotalHydrationPct,
} from '@/domain/recipes/ingredients';
import type { RecipeContent } from '@/domain/recipes/recipe';
import { listIngredientRows, type IngredientRow } from '@/i18n/ingredientRows';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';

import { Column, Row } from './layout';
import { ListCard } from './ListRow';
import { StatTile } from './StatTile';
import { Text } from './Text';

const IngredientListRow = memo(function IngredientListRow({
  name,
  note,
  pct,
  grams,
}: IngredientRow): ReactNode {
  const { formatQuantity } = useLocalization();
  return (
    <Row accessible gap="md" style={styles.row}>
      <Column gap="none" fills>
        <Text isBold>{name}</Text>
        <Text variant="caption" color="textMuted">
          {[formatQuantity('percent', pct), note].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Text variant="number">{formatQuantity('weight', grams)}</Text>
    </Row>
  );
});

interface IngredientListProps {
  recipe: RecipeContent;
  starterHydrationPct?: number;
}

/** Weights and baker's percentages, followed by the dough weight and the total hydration. */
export function IngredientList({ recipe, starterHydrationPct }: IngredientListProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const weights = calculateIngredientWeights(recipe);
  return (
    <Column>
      <ListCard>
        {listIngredientRows(t, recipe).map((row, index) => (
          <IngredientListRow key={index} {...row} />
        ))}
      </ListCard>
      <Row align="stretch">
        <StatTile
          label={t('common.formula.totalDough')}
          value={formatQuantity('weight', weights.doughG)}
        />
        <StatTile
          label={t('common.formula.totalHydration')}
          value={formatQuantity('percent', calculateTotalHydrationPct(recipe, starterHydrationPct))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
