import { z } from 'zod';

import { loadFormulaFiles, TEXT_FILE_LOADERS } from '@/data/recipes/recipeFiles';

import type { Language } from '../settings';
import { extraSchema, recipeSchema, type Recipe } from './recipe';

/** Curated recipes are never edited on the device, so they share one timestamp. */
const CURATED_UPDATED_AT = Date.UTC(2027, 0, 1);

const formulaSchema = recipeSchema
  .omit({ title: true, description: true, method: true, source: true, updatedAt: true })
  .extend({ extras: z.array(extraSchema.omit({ name: true }).extend({ key: z.string() })) });

const recipeTextSchema = z.object({
  title: z.string(),
  description: z.string(),
  method: z.array(z.string()),
});

const textFilesSchema = z.object({
  extraNames: z.record(z.string()),
  categories: z.array(z.record(recipeTextSchema)),
});

type Formula = z.infer<typeof formulaSchema>;

const recipesByLanguage = new Map<Language, Recipe[]>();

/** Returns the first formula of every category, then the second of every category, and so on. */
function loadInterleavedFormulas(): Formula[] {
  const categories = z.array(z.array(formulaSchema)).parse(loadFormulaFiles());
  const rowCount = Math.max(...categories.map((formulas) => formulas.length));
  return Array.from({ length: rowCount }).flatMap((_, index) =>
    categories.flatMap((formulas) => formulas[index] ?? []),
  );
}

function loadRecipes(language: Language): Recipe[] {
  const { extraNames, categories } = textFilesSchema.parse(TEXT_FILE_LOADERS[language]());
  const textsById = new Map(categories.flatMap((texts) => Object.entries(texts)));

  return loadInterleavedFormulas().map((formula) => {
    const text = textsById.get(formula.id);
    if (!text) throw new Error(`Recipe "${formula.id}" has no text in language "${language}"`);
    const extras = formula.extras.map(({ key, grams, placement }) => {
      const name = extraNames[key];
      if (!name) throw new Error(`Extra "${key}" has no name in language "${language}"`);
      return { name, grams, placement };
    });
    return {
      ...formula,
      ...text,
      extras,
      method: text.method.join('\n'),
      source: 'curated',
      updatedAt: CURATED_UPDATED_AT,
    };
  });
}

/** Loads `language` on first use. Later calls return the same array, which must not be mutated. */
export function listCuratedRecipes(language: Language): Recipe[] {
  const recipes = recipesByLanguage.get(language) ?? loadRecipes(language);
  recipesByLanguage.set(language, recipes);
  return recipes;
}

export function findCuratedRecipe(language: Language, id: string): Recipe | null {
  return listCuratedRecipes(language).find((recipe) => recipe.id === id) ?? null;
}
