import { z } from 'zod';

import { loadFormulaFiles, TEXT_FILE_LOADERS } from '@/data/recipes/recipeFiles';

import type { Language } from '../settings';
import { splitMethod } from './recipe';

const methodStageSchema = z.enum([
  'mix',
  'autolyse',
  // Preparation of extras: quoted at the autolyse, or at the mix in a bake without one.
  'prepare',
  'starter',
  'fold',
  'firstFold',
  'secondFold',
  'thirdFold',
  'lastFold',
  'bulk',
  // Signs of bulk that replace the target rise for the room temperature.
  'bulkWithOwnRise',
  'shape',
  'proof',
  'retard',
  'preheat',
  'load',
  'bake',
  'finish',
  // Quoted at no step, because it adds nothing to the generic text: "Fold as scheduled."
  'methodOnly',
]);

export type MethodStage = z.infer<typeof methodStageSchema>;

/** The sentences of a curated method line that describe one stage of a bake. */
export interface MethodPassage {
  stage: MethodStage;
  text: string;
}

export interface MethodMatch {
  passages: MethodPassage[];
  /** True if the method has a line that is in no curated method of the language. */
  hasUnknownLines: boolean;
}

interface CuratedLine {
  texts: string[];
  unparsedStages: unknown[];
}

const PASSAGE_SEPARATORS: Record<Language, string> = { en: ' ', 'zh-Hans': '', 'zh-Hant': '' };

const lineIndexByLanguage = new Map<Language, Map<string, CuratedLine>>();

/** Returns the method line as the baker reads it and as a bake stores it. */
export function joinPassages(language: Language, texts: string[]): string {
  return texts.join(PASSAGE_SEPARATORS[language]);
}

/** Today needs the index at launch, so nothing is validated until a line is matched. */
function buildLineIndex(language: Language): Map<string, CuratedLine> {
  const { categories } = TEXT_FILE_LOADERS[language]();
  const textsById = new Map(categories.flatMap((texts) => Object.entries(texts)));
  const lineIndex = new Map<string, CuratedLine>();
  for (const { id, methodStages } of loadFormulaFiles().flat()) {
    textsById.get(id)?.method.forEach((texts, index) => {
      const unparsedStages = methodStages[index] ?? [];
      lineIndex.set(joinPassages(language, texts), { texts, unparsedStages });
    });
  }
  return lineIndex;
}

function findCuratedLine(language: Language, line: string): CuratedLine | null {
  const lineIndex = lineIndexByLanguage.get(language) ?? buildLineIndex(language);
  lineIndexByLanguage.set(language, lineIndex);
  return lineIndex.get(line) ?? null;
}

function parsePassages({ texts, unparsedStages }: CuratedLine): MethodPassage[] {
  return texts.map((text, index) => ({
    stage: methodStageSchema.parse(unparsedStages[index]),
    text,
  }));
}

/** Matches lines by their text, so that an edited copy of a recipe keeps its unchanged lines. */
export function matchCuratedPassages(language: Language, method: string): MethodMatch {
  const lines = splitMethod(method).map((line) => findCuratedLine(language, line));
  return {
    passages: lines.flatMap((line) => (line ? parsePassages(line) : [])),
    hasUnknownLines: lines.includes(null),
  };
}
