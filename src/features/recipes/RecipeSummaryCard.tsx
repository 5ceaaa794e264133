import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import type { RecipeContent } from '@/domain/recipes/recipe';
import { estimateTotalMinutes } from '@/domain/recipes/recipeDuration';
import { useLocalization } from '@/i18n/localization';
import { useTheme } from '@/theme/theme';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

const ILLUSTRATION_SIZE = 184;

export function RecipeSummaryCard({ recipe }: { recipe: RecipeContent }): ReactNode {
  const { t, formatDuration } = useLocalization();
  // In the dark theme a tile has too little contrast with the secondary colour.
  const tone = useTheme().isDark ? 'surface' : 'secondary';
  return (
    <Card tone={tone}>
      <BreadTile
        appearance={recipe.appearance}
        size={ILLUSTRATION_SIZE}
        style={{ height: ILLUSTRATION_SIZE }}
      />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {recipe.title}
        </Text>
        {recipe.description !== '' && <Text variant="bodyLarge">{recipe.description}</Text>}
      </Column>
      <Row wraps>
        <Badge tint="positive" icon={Clock} label={formatDuration(estimateTotalMinutes(recipe))} />
        <Badge
          tint="positive"
          icon={Wheat}
          label={t(`common.yield.${recipe.yieldUnit}`, { count: recipe.yieldCount })}
        />
        <Badge
          tint="positive"
          icon={ChefHat}
          label={t(`recipes.difficulty.${recipe.difficulty}`)}
        />
      </Row>
    </Card>
  );
}
