import type { TFunction } from 'i18next';

import { calculateIngredientWeights } from '@/domain/recipes/ingredients';
import type { RecipeContent } from '@/domain/recipes/recipe';

export interface IngredientRow {
  name: string;
  note?: string;
  pct: number;
  grams: number;
}

export function listIngredientRows(t: TFunction, recipe: RecipeContent): IngredientRow[] {
  const weights = calculateIngredientWeights(recipe);
  return [
    ...weights.flours.map(({ type, pct, grams }) => ({
      name: t(`common.flour.${type}`),
      pct,
      grams,
    })),
    { name: t('common.formula.water'), pct: recipe.hydrationPct, grams: weights.waterG },
    { name: t('common.formula.starter'), pct: recipe.starterPct, grams: weights.starterG },
    { name: t('common.formula.salt'), pct: recipe.saltPct, grams: weights.saltG },
    ...weights.extras.map(({ placement, ...extra }) => ({
      ...extra,
      // The 'topping' placement also covers fillings and the fat for a tin.
      note: placement === 'topping' ? t('common.formula.notInDough') : undefined,
    })),
  ];
}
