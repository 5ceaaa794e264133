import { z } from 'zod';

import { loadFormulaFiles, TEXT_FILE_LOADERS } from '@/data/recipes/recipeFiles';

import type { Language } from '../settings';
import { joinPassages } from './methodPassages';
import { extraSchema, recipeSchema, type Recipe } from './recipe';

/** Curated recipes are never edited on the device, so they share one timestamp. */
const CURATED_UPDATED_AT = Date.UTC(2027, 0, 1);

const formulaSchema = recipeSchema
  .omit({ title: true, description: true, method: true, source: true, updatedAt: true })
  .extend({ extras: z.array(extraSchema.omit({ name: true }).extend({ key: z.string() })) });

const recipeTextSchema = z.object({
  title: z.string(),
  description: z.string(),
  method: z.array(z.array(z.string())),
});

// These two schemas check only enough to find a recipe by its id, so that loading one recipe does
// not validate the others.
const formulaFilesSchema = z.array(z.array(z.object({ id: z.string() }).passthrough()));

const textFilesSchema = z.object({
  extraNames: z.record(z.string()),
  categories: z.array(z.record(z.unknown())),
});

type UnparsedFormula = z.infer<typeof formulaFilesSchema>[number][number];

const recipesByLanguage = new Map<Language, Recipe[]>();

/** Returns the first formula of every category, then the second of every category, and so on. */
function loadInterleavedFormulas(): UnparsedFormula[] {
  const categories = formulaFilesSchema.parse(loadFormulaFiles());
  const rowCount = Math.max(...categories.map((formulas) => formulas.length));
  return Array.from({ length: rowCount }).flatMap((_, index) =>
    categories.flatMap((formulas) => formulas[index] ?? []),
  );
}

function parseRecipes(language: Language, formulas: UnparsedFormula[]): Recipe[] {
  const { extraNames, categories } = textFilesSchema.parse(TEXT_FILE_LOADERS[language]());
  const textsById = new Map(categories.flatMap((texts) => Object.entries(texts)));

  return formulas.map((unparsedFormula) => {
    const formula = formulaSchema.parse(unparsedFormula);
    const text = recipeTextSchema.parse(textsById.get(formula.id), {
      path: [language, formula.id],
    });
    const extras = formula.extras.map(({ key, grams, placement }) => {
      const name = extraNames[key];
      if (!name) throw new Error(`Extra "${key}" has no name in language "${language}"`);
      return { name, grams, placement };
    });
    return {
      ...formula,
      ...text,
      extras,
      method: text.method.map((passages) => joinPassages(language, passages)).join('\n'),
      source: 'curated',
      updatedAt: CURATED_UPDATED_AT,
    };
  });
}

/** Loads `language` on first use. Later calls return the same array, which must not be mutated. */
export function listCuratedRecipes(language: Language): Recipe[] {
  const recipes =
    recipesByLanguage.get(language) ?? parseRecipes(language, loadInterleavedFormulas());
  recipesByLanguage.set(language, recipes);
  return recipes;
}

/** Parses only the recipes with these ids, in list order. Use it where launch time matters. */
export function findCuratedRecipes(language: Language, ids: readonly string[]): Recipe[] {
  const formulas = loadInterleavedFormulas().filter(({ id }) => ids.includes(id));
  return parseRecipes(language, formulas);
}

export function findCuratedRecipe(language: Language, id: string): Recipe | null {
  return listCuratedRecipes(language).find((recipe) => recipe.id === id) ?? null;
}
