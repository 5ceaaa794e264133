import { buildBake } from '@test/fixtures/bakes';
import { addRecipes, buildRecipe } from '@test/fixtures/recipes';
import { createTestDatabase } from '@test/testDatabase';

import { FreeLimitError } from '@/domain/tier';

import { findBake, saveBake } from './bakeRepository';
import {
  countUserRecipes,
  deleteRecipe,
  findRecipe,
  findUserRecipe,
  listUserRecipes,
  saveRecipeWithinLimit,
} from './recipeRepository';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

it('reads back a saved recipe unchanged', () => {
  const recipe = buildRecipe({
    title: '桂圓核桃',
    flours: [
      { type: 'bread', pct: 87.5 },
      { type: 'rye', pct: 12.5 },
    ],
    extras: [{ name: 'Walnuts', grams: 80.5, placement: 'dough' }],
    method: 'Mix.\nBake.',
  });
  saveRecipeWithinLimit(database, recipe, false);
  expect(findRecipe(database, 'en', 'recipe-1')).toEqual(recipe);
});

it('finds a curated recipe in the requested language', () => {
  expect(findRecipe(database, 'zh-Hant', 'same-day-focaccia').title).toBe('當日佛卡夏');
});

it('returns null for an unknown id', () => {
  expect(findRecipe(database, 'en', 'unknown')).toBeNull();
});

it('lists the most recently updated recipe first', () => {
  saveRecipeWithinLimit(database, buildRecipe({ id: 'older', updatedAt: 1000 }), false);
  saveRecipeWithinLimit(database, buildRecipe({ id: 'recent', updatedAt: 2000 }), false);
  expect(listUserRecipes(database).map(({ id }) => id)).toEqual(['recent', 'older']);
});

it.each([
  ['title', '  '],
  ['title', 'a'.repeat(61)],
  ['flourG', 49],
  ['flourG', 5001],
  ['hydrationPct', 120],
  ['hydrationPct', NaN],
  ['starterPct', 4],
  ['saltPct', 4.1],
  ['bakeMinutes', 9],
  ['flours', [{ type: 'bread', pct: 90 }]],
  ['source', 'curated'],
])('rejects %s = %j and stores nothing', (field, value) => {
  expect(() => saveRecipeWithinLimit(database, buildRecipe({ [field]: value }), true)).toThrow(
    field,
  );
  expect(countUserRecipes(database)).toBe(0);
});

it('rejects a sixth recipe on the free tier', () => {
  addRecipes(database, 5);
  expect(() => saveRecipeWithinLimit(database, buildRecipe({ id: 'sixth' }), false)).toThrow(
    FreeLimitError,
  );
  expect(countUserRecipes(database)).toBe(5);
});

it('accepts a sixth recipe with Pro', () => {
  addRecipes(database, 5);
  saveRecipeWithinLimit(database, buildRecipe({ id: 'sixth' }), true);
  expect(countUserRecipes(database)).toBe(6);
});

it('accepts a new recipe at the limit after a deletion', () => {
  addRecipes(database, 5);
  deleteRecipe(database, 'recipe-3');
  saveRecipeWithinLimit(database, buildRecipe({ id: 'sixth' }), false);
  expect(countUserRecipes(database)).toBe(5);
});

it('updates an existing recipe beyond the free limit', () => {
  addRecipes(database, 7);
  saveRecipeWithinLimit(database, buildRecipe({ id: 'recipe-7', title: 'Renamed' }), false);
  expect(findUserRecipe(database, 'recipe-7').title).toBe('Renamed');
});

it.each([
  [
    'edited',
    () => saveRecipeWithinLimit(database, buildRecipe({ title: 'Renamed', saltPct: 3 }), false),
  ],
  ['deleted', () => deleteRecipe(database, 'recipe-1')],
])('leaves a bake unchanged when its recipe is %s', (_description, changeRecipe) => {
  const [recipe] = addRecipes(database, 1);
  saveBake(database, buildBake({ recipeId: recipe.id, recipe }));
  changeRecipe();
  expect(findBake(database, 'bake-1').recipe).toMatchObject({ title: 'Recipe 1', saltPct: 2 });
});
