import { calculateIngredientWeights, calculateTotalHydrationPct, scaleRecipe } from './ingredients';
import { DEFAULT_RECIPE_CONTENT as baseline } from './recipe';

const extras = [
  { name: 'Walnuts', grams: 100, placement: 'dough' },
  { name: 'Sesame', grams: 20, placement: 'topping' },
];

it('takes percentages of the entered flour', () => {
  expect(calculateIngredientWeights(baseline)).toMatchObject({
    waterG: 375,
    starterG: 100,
    saltG: 10,
    doughG: 985,
  });
});

it('excludes toppings from the dough weight', () => {
  expect(calculateIngredientWeights({ ...baseline, extras }).doughG).toBe(1085);
});

it('includes a 100% starter in the total hydration', () => {
  expect(calculateTotalHydrationPct(baseline)).toBeCloseTo(77.3, 1);
});

it('scales the extras and the yield with the flour', () => {
  expect(scaleRecipe({ ...baseline, extras }, 1000)).toMatchObject({
    yieldCount: 2,
    extras: [{ grams: 200 }, { grams: 40 }],
  });
});
