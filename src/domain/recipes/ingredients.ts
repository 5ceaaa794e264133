import type { FlourType } from '../flour';
import { calculateSum, clamp } from '../math';
import { RECIPE_RANGES, type Extra, type RecipeContent } from './recipe';

type Formula = Pick<
  RecipeContent,
  'flourG' | 'flours' | 'hydrationPct' | 'starterPct' | 'saltPct' | 'extras'
>;

export interface IngredientWeights {
  flours: { type: FlourType; pct: number; grams: number }[];
  waterG: number;
  starterG: number;
  saltG: number;
  extras: (Extra & { pct: number })[];
  /** Excludes toppings. */
  doughG: number;
}

/** Percentages are of `flourG`, which excludes the flour in the starter. */
export function calculateIngredientWeights(formula: Formula): IngredientWeights {
  const convertToGrams = (pct: number): number => (formula.flourG * pct) / 100;
  const waterG = convertToGrams(formula.hydrationPct);
  const starterG = convertToGrams(formula.starterPct);
  const saltG = convertToGrams(formula.saltPct);
  const doughExtrasG = calculateSum(
    formula.extras.filter(({ placement }) => placement === 'dough').map(({ grams }) => grams),
  );
  return {
    flours: formula.flours.map((flour) => ({ ...flour, grams: convertToGrams(flour.pct) })),
    waterG,
    starterG,
    saltG,
    extras: formula.extras.map((extra) => ({
      ...extra,
      pct: (extra.grams / formula.flourG) * 100,
    })),
    doughG: formula.flourG + waterG + starterG + saltG + doughExtrasG,
  };
}

/** Hydration with the starter's own flour and water included. */
export function calculateTotalHydrationPct(
  { hydrationPct, starterPct }: Pick<Formula, 'hydrationPct' | 'starterPct'>,
  starterHydrationPct = 100,
): number {
  const starterFlourPct = starterPct / (1 + starterHydrationPct / 100);
  const starterWaterPct = starterPct - starterFlourPct;
  return ((hydrationPct + starterWaterPct) / (100 + starterFlourPct)) * 100;
}

/** Scales the extras and the yield with the flour. Results stay within the recipe ranges. */
export function scaleRecipe<Content extends RecipeContent>(
  recipe: Content,
  flourG: number,
): Content {
  const factor = flourG / recipe.flourG;
  return {
    ...recipe,
    flourG,
    yieldCount: clamp(Math.round(recipe.yieldCount * factor), RECIPE_RANGES.yieldCount),
    extras: recipe.extras.map((extra) => ({
      ...extra,
      grams: clamp(extra.grams * factor, RECIPE_RANGES.extraGrams),
    })),
  };
}
