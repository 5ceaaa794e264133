import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@/domain/recipes/recipe';
import { estimateTotalMinutes } from '@/domain/recipes/recipeDuration';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { TouchableCard } from '@/ui/Card';
import { Icon, type Glyph } from '@/ui/Icon';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';

const TILE_SIZES = { narrow: 64, regular: 88 };

function RecipeFigure({ icon, value }: { icon: Glyph; value: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={15} />
      <Text variant="numberSmall" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </Row>
  );
}

interface RecipeRowProps {
  recipe: Recipe;
  /** Pass a stable function, so that the row does not render again with its list. */
  onPress: (recipe: Recipe) => void;
}

export const RecipeRow = memo(function RecipeRow({ recipe, onPress }: RecipeRowProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const tileSize = useIsNarrow() ? TILE_SIZES.narrow : TILE_SIZES.regular;
  const hydration = formatQuantity('percent', recipe.hydrationPct);
  const duration = formatQuantity('hours', Math.round(estimateTotalMinutes(recipe) / 60));
  const difficulty = t(`recipes.difficulty.${recipe.difficulty}`);
  const summary = t('recipes.rowSummary', { hydration, duration, difficulty });
  return (
    <TouchableCard
      label={recipe.title}
      accessibilityHint={`${recipe.description}\n${summary}`.trim()}
      onPress={() => onPress(recipe)}
      style={styles.card}
    >
      <BreadTile appearance={recipe.appearance} size={tileSize} />
      <Column gap="xs" fills>
        <Column gap="none">
          <Text variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {recipe.title}
          </Text>
          {recipe.description !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {recipe.description}
            </Text>
          )}
        </Column>
        <Row wraps style={styles.figures}>
          <RecipeFigure icon={Droplet} value={hydration} />
          <RecipeFigure icon={Clock} value={duration} />
          {recipe.difficulty === 'easy' && <Badge label={difficulty} tint="positive" />}
        </Row>
      </Column>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  figures: { columnGap: spacing.md, rowGap: spacing.xs },
});
