import { calculateTotalHydrationPct } from '@/domain/recipes/ingredients';
import { splitMethod, type RecipeContent } from '@/domain/recipes/recipe';
import { listIngredientRows } from '@/i18n/ingredientRows';
import type { Localization } from '@/i18n/localization';

import { listTimingRows } from './recipeTiming';

function joinNonEmpty(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** The recipe as plain text, in the language and units of `localization`. */
export function formatRecipeText(localization: Localization, recipe: RecipeContent): string {
  const { t, formatQuantity } = localization;
  const formatLine = (label: string, ...values: (string | null | undefined)[]): string =>
    t('recipes.share.line', { label, value: joinNonEmpty(values, ' · ') });

  const yieldText = t(`common.yield.${recipe.yieldUnit}`, { count: recipe.yieldCount });
  const ingredientLines = listIngredientRows(t, recipe).map(({ name, grams, pct, note }) =>
    formatLine(name, formatQuantity('weight', grams), formatQuantity('percent', pct), note),
  );
  const hydrationLine = formatLine(
    t('common.formula.totalHydration'),
    formatQuantity('percent', calculateTotalHydrationPct(recipe)),
  );
  const timingLines = listTimingRows(localization, recipe).map(({ title, duration, note }) =>
    formatLine(title, duration, note),
  );
  const methodLines = splitMethod(recipe.method).map((line, index) => `${index + 1}. ${line}`);

  const paragraphs = [
    [recipe.title, recipe.description, yieldText],
    [t('recipes.detail.ingredients'), ...ingredientLines, hydrationLine],
    [t('recipes.detail.timing'), ...timingLines],
    methodLines.length === 0 ? [] : [t('recipes.detail.method'), ...methodLines],
    [t('recipes.share.signature')],
  ];
  return joinNonEmpty(
    paragraphs.map((lines) => joinNonEmpty(lines, '\n')),
    '\n\n',
  );
}
