import type { FlourType } from '../flour';
import type { Recipe, RecipeCategory } from './recipe';

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

// Unicode decomposition leaves these letters as they are.
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', ł: 'l' };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const TERM_SEPARATORS = /[\s,、]+/;

export interface RecipeFilter {
  query: string;
  /** Null matches every category. */
  category: RecipeCategory | null;
}

export type RecipeSearchIndex = { recipe: Recipe; title: string; fullText: string }[];

/** Removes differences of case, accent and character width. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function createRecipeSearchIndex(
  recipes: readonly Recipe[],
  flourNames: Record<FlourType, string>,
): RecipeSearchIndex {
  return recipes.map((recipe) => {
    const ingredientNames = [
      ...recipe.flours.map(({ type }) => flourNames[type]),
      ...recipe.extras.map(({ name }) => name),
    ];
    const title = normalizeText(recipe.title);
    return { recipe, title, fullText: `${title}\n${normalizeText(ingredientNames.join('\n'))}` };
  });
}

/**
 * Returns the recipes whose title or ingredients contain every term of `query`, title matches
 * first. Terms match as substrings, because Chinese has no spaces between words.
 */
export function searchRecipes(
  searchIndex: RecipeSearchIndex,
  { query, category }: RecipeFilter,
): Recipe[] {
  const terms = normalizeText(query).split(TERM_SEPARATORS);
  const containsTerms = (text: string): boolean => terms.every((term) => text.includes(term));
  const titleMatches: Recipe[] = [];
  const ingredientMatches: Recipe[] = [];
  for (const { recipe, title, fullText } of searchIndex) {
    if (category !== null && recipe.category !== category) continue;
    if (containsTerms(title)) titleMatches.push(recipe);
    else if (containsTerms(fullText)) ingredientMatches.push(recipe);
  }
  return [...titleMatches, ...ingredientMatches];
}
