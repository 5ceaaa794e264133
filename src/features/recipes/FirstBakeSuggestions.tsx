import { useMemo, type ReactNode } from 'react';

import { findCuratedRecipes } from '@/domain/recipes/curatedRecipes';
import { useLocalization } from '@/i18n/localization';
import { Section } from '@/ui/Section';

import { openRecipe } from './recipeNavigation';
import { RecipeRow } from './RecipeRow';

const FIRST_BAKE_RECIPE_IDS = ['country-loaf', 'same-day-focaccia'];

export function FirstBakeSuggestions(): ReactNode {
  const { t, language } = useLocalization();
  const recipes = useMemo(() => findCuratedRecipes(language, FIRST_BAKE_RECIPE_IDS), [language]);
  return (
    <Section title={t('recipes.firstBakes')}>
      {recipes.map((recipe) => (
        <RecipeRow key={recipe.id} recipe={recipe} onPress={openRecipe} />
      ))}
    </Section>
  );
}
