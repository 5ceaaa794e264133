import { getLoafBatch, scaleRecipeToBatch } from './loafScaling';
import { DEFAULT_RECIPE_CONTENT } from '../recipes/recipe';

const BASELINE = { ...DEFAULT_RECIPE_CONTENT, title: 'Country loaf' };

it('describes the baseline as one loaf of 985 g', () => {
  expect(getLoafBatch(BASELINE)).toEqual({ yieldCount: 1, loafWeightG: 985 });
});

it('finds the flour for a number of loaves of one weight', () => {
  expect(scaleRecipeToBatch(BASELINE, { yieldCount: 3, loafWeightG: 600 })).toMatchObject({
    flourG: 914,
    yieldCount: 3,
  });
});

it('counts extras in the loaf weight and scales them', () => {
  const recipe = { ...BASELINE, extras: [{ name: 'Walnuts', grams: 115, placement: 'dough' }] };
  expect(scaleRecipeToBatch(recipe, { yieldCount: 2, loafWeightG: 1100 })).toMatchObject({
    flourG: 1000,
    extras: [{ grams: 230 }],
  });
});
