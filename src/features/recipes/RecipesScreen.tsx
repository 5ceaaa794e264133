import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCuratedRecipes } from '@/domain/recipes/curatedRecipes';
import type { Recipe } from '@/domain/recipes/recipe';
import type { RecipeFilter } from '@/domain/recipes/recipeSearch';
import { FREE_LIMITS } from '@/domain/tier';
import { useLocalization } from '@/i18n/localization';
import { useIsPro } from '@/state/entitlementStore';
import { spacing } from '@/theme/tokens';
import { Column } from '@/ui/layout';
import { useBodyPadding } from '@/ui/screen/ScrollBody';
import { TabHeader, TabScreen } from '@/ui/screen/TabScreen';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { CategoryFilter } from './CategoryFilter';
import { NoMatchingRecipes, NoUserRecipes, UserRecipesFooter } from './RecipeListStates';
import { openRecipe, openRecipeEditor } from './recipeNavigation';
import { RecipeRow } from './RecipeRow';
import { RecipeSearchBox } from './RecipeSearchBox';
import { useRecipeSearch, useUserRecipeCount, useUserRecipes } from './useRecipes';

const EMPTY_FILTER: RecipeFilter = { query: '', category: null };

function renderRecipe({ item }: ListRenderItemInfo<Recipe>): ReactElement {
  return <RecipeRow recipe={item} onPress={openRecipe} />;
}

function getRecipeKey({ id }: Recipe): string {
  return id;
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function RecipesScreen(): ReactNode {
  const { t, language, formatNumber } = useLocalization();
  const isPro = useIsPro();
  const bodyPadding = useBodyPadding();
  const [source, setSource] = useState<Recipe['source']>('curated');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const userRecipeCount = useUserRecipeCount();
  const curatedMatches = useRecipeSearch(listCuratedRecipes(language), filter);
  // Curated needs the user's recipes only when it has no match, to offer theirs.
  const userRecipes = useUserRecipes({
    isEnabled: source === 'user' || curatedMatches.length === 0,
  });
  const matches = { curated: curatedMatches, user: useRecipeSearch(userRecipes, filter) };
  const otherSource = source === 'curated' ? 'user' : 'curated';
  const isCollectionEmpty = source === 'user' && userRecipeCount === 0;

  function addRecipe(): void {
    // The new recipe has to be visible when the editor closes.
    setSource('user');
    setFilter(EMPTY_FILTER);
    openRecipeEditor();
  }

  const userSourceLabel = t(isPro ? 'recipes.list.mineWithCount' : 'recipes.list.mineWithLimit', {
    total: formatNumber(userRecipeCount),
    limit: FREE_LIMITS.recipes,
  });

  const header = (
    <Column style={styles.header}>
      <TabHeader
        title={t('common.tabs.recipes')}
        overline={t('recipes.list.count', { count: matches[source].length })}
        addAction={{ label: t('recipes.list.add'), onPress: addRecipe }}
      />
      <SegmentedControl
        label={t('recipes.list.source')}
        options={[
          { value: 'curated', label: t('recipes.list.curated') },
          { value: 'user', label: userSourceLabel },
        ]}
        value={source}
        onChange={setSource}
      />
      {!isCollectionEmpty && (
        <>
          <RecipeSearchBox
            query={filter.query}
            onChange={(query) => setFilter({ ...filter, query })}
          />
          <CategoryFilter
            category={filter.category}
            onChange={(category) => setFilter({ ...filter, category })}
          />
        </>
      )}
    </Column>
  );

  const emptyState = isCollectionEmpty ? (
    <NoUserRecipes onAdd={addRecipe} />
  ) : (
    <NoMatchingRecipes
      otherSource={otherSource}
      otherMatchCount={matches[otherSource].length}
      onShowOtherSource={() => setSource(otherSource)}
      onClearFilter={() => setFilter(EMPTY_FILTER)}
    />
  );

  return (
    <TabScreen>
      <FlashList
        data={matches[source]}
        renderItem={renderRecipe}
        keyExtractor={getRecipeKey}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          source === 'user' && !isCollectionEmpty ? (
            <UserRecipesFooter recipeCount={userRecipeCount} />
          ) : null
        }
        // Anchoring to a row would scroll the search box away as the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={bodyPadding}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
