import { calculateSum } from '../math';
import { calculateSchedule, calculateTotalMinutes } from '../schedule/schedule';
import { languageSchema } from '../settings';
import { findCuratedRecipe, findCuratedRecipes, listCuratedRecipes } from './curatedRecipes';
import { DEFAULT_RECIPE_CONTENT, recipeCategorySchema, recipeSchema } from './recipe';

const ROOM_CONDITIONS = { roomTempC: 24, strength: 'normal' };
const WEIGHT_OR_TEMPERATURE =
  /\d|[°℃℉]|\b(grams?|ounces?|pounds?|degrees?)\b|[一二两兩三四五六七八九十百半](公?克|公?斤|盎司|度)/i;

const englishRecipes = listCuratedRecipes('en');

function listSteps(recipe) {
  return recipe.method.split('\n');
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listIds(recipes) {
  return recipes.map(({ id }) => id);
}

describe.each(languageSchema.options)('the text in %s', (language) => {
  const recipes = listCuratedRecipes(language);

  it('produces recipes that pass recipeSchema unchanged', () => {
    expect(recipeSchema.array().parse(recipes)).toEqual(recipes);
  });

  it('has unique titles', () => {
    expect(listDuplicates(recipes.map(({ title }) => title))).toEqual([]);
  });

  it('has descriptions of 1 to 40 characters', () => {
    expect(listIds(recipes.filter(({ description }) => !/^.{1,40}$/.test(description)))).toEqual(
      [],
    );
  });

  it('names no extra twice in a recipe', () => {
    expect(recipes.flatMap(({ extras }) => listDuplicates(extras.map(({ name }) => name)))).toEqual(
      [],
    );
  });

  it('repeats no method step', () => {
    expect(listDuplicates(recipes.flatMap(listSteps))).toEqual([]);
  });

  it('has no weight or temperature in a method', () => {
    expect(recipes.flatMap(listSteps).filter((step) => WEIGHT_OR_TEMPERATURE.test(step))).toEqual(
      [],
    );
  });
});

describe.each(['zh-Hans', 'zh-Hant'])('the translation into %s', (language) => {
  const recipes = listCuratedRecipes(language);

  it('has the same recipes and step counts as English', () => {
    const countSteps = (recipe) => [recipe.id, listSteps(recipe).length];

    expect(recipes.map(countSteps)).toEqual(englishRecipes.map(countSteps));
  });

  it('contains no Latin letters', () => {
    const texts = recipes.flatMap((recipe) => [
      recipe.title,
      recipe.description,
      ...recipe.extras.map(({ name }) => name),
      ...listSteps(recipe),
    ]);

    expect(texts.filter((text) => /[a-z]/i.test(text))).toEqual([]);
  });
});

describe.each(englishRecipes)('$id', (recipe) => {
  it('has flours that sum to 100%', () => {
    expect(calculateSum(recipe.flours.map(({ pct }) => pct))).toBe(100);
  });

  it('yields a schedule that contains every fold', () => {
    const steps = calculateSchedule({ ...recipe, ...ROOM_CONDITIONS }, 0);

    expect(steps.filter(({ kind }) => kind === 'fold')).toHaveLength(recipe.foldSets);
  });

  it('has a room proof or a retard', () => {
    expect(recipe.proofMinutes + recipe.retardHours).toBeGreaterThan(0);
  });

  it('has 6 to 9 method steps', () => {
    expect([6, 7, 8, 9]).toContain(listSteps(recipe).length);
  });
});

describe('listCuratedRecipes', () => {
  it('returns unique ids', () => {
    expect(listDuplicates(listIds(englishRecipes))).toEqual([]);
  });

  it('starts with the country loaf, which has the default formula', () => {
    expect(englishRecipes[0]).toMatchObject({
      ...DEFAULT_RECIPE_CONTENT,
      id: 'country-loaf',
      source: 'curated',
      title: 'Country loaf',
      description: 'An open, mild everyday bread',
      method: expect.any(String),
    });
  });

  it.each(recipeCategorySchema.options)('returns 12 recipes in the %s category', (category) => {
    expect(englishRecipes.filter((recipe) => recipe.category === category)).toHaveLength(12);
  });

  it('interleaves the categories', () => {
    expect(englishRecipes.slice(0, 6).map(({ category }) => category)).toEqual([
      'country',
      'focaccia',
      'rye',
      'baguette',
      'seasonal',
      'country',
    ]);
  });

  it.each(['shape', 'crust', 'topping'])('gives adjacent recipes a different %s', (property) => {
    const matchingRecipes = englishRecipes.filter(
      ({ appearance }, index) =>
        appearance[property] === englishRecipes[index - 1]?.appearance[property],
    );

    expect(listIds(matchingRecipes)).toEqual([]);
  });

  it('gives every recipe a unique appearance', () => {
    expect(
      listDuplicates(englishRecipes.map(({ appearance }) => JSON.stringify(appearance))),
    ).toEqual([]);
  });

  it('returns the cached array on a second call', () => {
    expect(listCuratedRecipes('en')).toBe(englishRecipes);
  });
});

describe('findCuratedRecipe', () => {
  it('returns the recipe in the requested language', () => {
    expect(findCuratedRecipe('zh-Hant', 'country-loaf').title).toBe('鄉村麵包');
  });

  it('returns a same-day focaccia that is easy and takes about 8 hours', () => {
    const recipe = findCuratedRecipe('en', 'same-day-focaccia');

    expect(recipe.difficulty).toBe('easy');
    expect(calculateTotalMinutes({ ...recipe, ...ROOM_CONDITIONS })).toBe(470);
  });

  it('returns null for an unknown id', () => {
    expect(findCuratedRecipe('en', 'unknown')).toBeNull();
  });
});

describe('findCuratedRecipes', () => {
  it('returns the same recipes as the list', () => {
    expect(findCuratedRecipes('en', ['same-day-focaccia', 'country-loaf'])).toEqual([
      findCuratedRecipe('en', 'country-loaf'),
      findCuratedRecipe('en', 'same-day-focaccia'),
    ]);
  });

  it('does not validate the other recipes', () => {
    const path = '@/data/recipes/formulas/rye.json';
    jest.resetModules();
    jest.doMock(path, () => [{ id: 'invalid-formula' }]);
    const curatedRecipes = jest.requireActual('./curatedRecipes');

    const recipes = curatedRecipes.findCuratedRecipes('en', ['country-loaf']);
    jest.dontMock(path);

    expect(listIds(recipes)).toEqual(['country-loaf']);
  });
});

describe('lazy loading', () => {
  const FILE_NAMES = ['extraNames', ...recipeCategorySchema.options];
  let loadedLanguages;

  beforeEach(() => {
    jest.resetModules();
    loadedLanguages = new Set();
    for (const language of languageSchema.options) {
      for (const fileName of FILE_NAMES) {
        const path = `@/data/recipes/${language}/${fileName}.json`;
        jest.doMock(path, () => {
          loadedLanguages.add(language);
          return jest.requireActual(path);
        });
      }
    }
  });

  it('loads no language on import', () => {
    jest.requireActual('./curatedRecipes');

    expect([...loadedLanguages]).toEqual([]);
  });

  it.each(languageSchema.options)('loads only %s when it is requested', (language) => {
    jest.requireActual('./curatedRecipes').listCuratedRecipes(language);

    expect([...loadedLanguages]).toEqual([language]);
  });
});
