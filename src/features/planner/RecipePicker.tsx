import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import Wheat from 'lucide-react-native/icons/wheat';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRecipeValues, type RecipeValues } from '@/domain/planner/planValues';
import { listCuratedRecipes } from '@/domain/recipes/curatedRecipes';
import type { Recipe } from '@/domain/recipes/recipe';
import { RecipeRow } from '@/features/recipes/RecipeRow';
import { RecipeSearchBox } from '@/features/recipes/RecipeSearchBox';
import { useRecipeSearch, useUserRecipes } from '@/features/recipes/useRecipes';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Column } from '@/ui/layout';
import { ListCard, ListRow } from '@/ui/ListRow';
import { useBodyPadding } from '@/ui/screen/ScrollBody';

import { createPlainLoafValues } from './planDefaults';

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** Lists the baker's own recipes, then the curated ones. */
export function RecipePicker({
  onSelect,
}: {
  onSelect: (values: RecipeValues) => void;
}): ReactNode {
  const { t, language } = useLocalization();
  const [query, setQuery] = useState('');
  const userRecipes = useUserRecipes();
  const allRecipes = useMemo(
    () => [...userRecipes, ...listCuratedRecipes(language)],
    [userRecipes, language],
  );
  const matches = useRecipeSearch(allRecipes, { query, category: null });
  const selectRecipe = useCallback(
    (recipe: Recipe) => onSelect(createRecipeValues(recipe, recipe.id)),
    [onSelect],
  );

  const plainLoafRow = (
    <View style={styles.header}>
      <ListCard>
        <ListRow
          icon={Wheat}
          title={t('planner.recipe.none')}
          subtitle={t('planner.recipe.noneHint')}
          accessory={null}
          onPress={() => onSelect(createPlainLoafValues())}
        />
      </ListCard>
    </View>
  );

  return (
    <Column gap="sm" fills>
      <View style={styles.search}>
        <RecipeSearchBox query={query} onChange={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RecipeRow recipe={item} onPress={selectRecipe} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={query === '' ? plainLoafRow : null}
        ListEmptyComponent={<Banner icon={Search} message={t('planner.recipe.noMatch')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useBodyPadding()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
