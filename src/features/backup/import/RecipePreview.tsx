import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Recipe } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Column, Row } from '@/ui/layout';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

export type RecipeChoice = 'add' | 'replace';

interface RecipePreviewProps {
  recipe: Recipe;
  /** The baker's own version of the same recipe. */
  storedRecipe: Recipe | null;
  onChoose: (choice: RecipeChoice) => void;
}

export function RecipePreview({ recipe, storedRecipe, onChoose }: RecipePreviewProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const isStoredNewer = storedRecipe !== null && storedRecipe.updatedAt > recipe.updatedAt;
  return (
    <>
      <Card>
        <Row gap="md">
          <BreadTile appearance={recipe.appearance} size={80} />
          <Column gap="xs" fills>
            <Text variant="heading">{recipe.title}</Text>
            <Text variant="caption" color="textMuted">
              {recipe.description || t(`recipes.category.${recipe.category}`)}
            </Text>
          </Column>
        </Row>
      </Card>
      <Row wraps align="stretch">
        <StatTile
          label={t('common.formula.flour')}
          value={formatQuantity('weight', recipe.flourG)}
        />
        <StatTile
          label={t('common.formula.hydration')}
          value={formatQuantity('percent', recipe.hydrationPct)}
        />
        <StatTile
          label={t('common.formula.starter')}
          value={formatQuantity('percent', recipe.starterPct)}
        />
      </Row>
      {storedRecipe && (
        <Banner
          tint="warning"
          icon={TriangleAlert}
          title={t(isStoredNewer ? 'backup.recipe.newerTitle' : 'backup.recipe.conflictTitle')}
          message={t('backup.recipe.conflictMessage', { title: storedRecipe.title })}
        />
      )}
      <Button
        variant="primary"
        label={t(storedRecipe ? 'backup.recipe.keepBoth' : 'backup.recipe.add')}
        onPress={() => onChoose('add')}
      />
      {storedRecipe && (
        <Button label={t('backup.recipe.replace')} onPress={() => onChoose('replace')} />
      )}
    </>
  );
}
