import { buildRecipe } from '@test/fixtures/recipes';
import { createTestLocalization } from '@test/testLocalization';

import { findCuratedRecipe } from '@/domain/recipes/curatedRecipes';

import { formatRecipeText } from './recipeText';

function formatText(recipe, settings = {}) {
  const localization = createTestLocalization(settings);
  return formatRecipeText(localization, recipe);
}

it('lists the ingredients, the timing and the numbered method', () => {
  const recipe = buildRecipe({
    description: 'For toast & jam',
    extras: [{ name: 'Sesame', grams: 20, placement: 'topping' }],
    method: 'Mix.\n\nBake.',
  });
  expect(formatText(recipe)).toBe(`Weekend loaf
For toast & jam
1 loaf

Ingredients
Bread flour: 500 g · 100%
Water: 375 g · 75%
Starter: 100 g · 20%
Salt: 10 g · 2%
Sesame: 20 g · 4% · Not in the dough
Total hydration: 77.3%

Timing
Autolyse: 45 min
Bulk fermentation: 5 h · 24 °C · 4 sets of folds
Cold retard: 12 h
Bake: 45 min · 245 °C

Method
1. Mix.
2. Bake.

Shared from Ovenward`);
});

it('omits the heading of an empty method', () => {
  expect(formatText(buildRecipe())).not.toContain('Method');
});

it('converts weights to ounces', () => {
  expect(formatText(buildRecipe(), { units: 'imperial' })).toContain('Bread flour: 17.6 oz');
});

it('converts temperatures to Fahrenheit', () => {
  expect(formatText(buildRecipe(), { tempScale: 'fahrenheit' })).toContain('45 min · 473 °F');
});

it('says when a dough is not folded', () => {
  expect(formatText(buildRecipe({ foldSets: 0 }))).toContain('5 h · 24 °C · No folds');
});

it('uses Chinese labels, units and punctuation', () => {
  const recipe = findCuratedRecipe('zh-Hant', 'country-loaf');
  expect(formatText(recipe, { language: 'zh-Hant' })).toContain('水：375 克 · 75%');
});
