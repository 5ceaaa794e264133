import { z } from 'zod';

import { FORMAT_NAMES, FORMAT_VERSION } from './fileFormat';
import type { ReportProgress } from './progress';
import { parseRecipeFile } from './recipeFile';
import { FileRejectedError } from './rejection';
import { parseExportFile, type ExportFile } from './snapshot';
import type { Recipe } from '../recipes/recipe';

export type JsonFile =
  { type: 'export'; exportFile: ExportFile } | { type: 'recipe'; recipe: Recipe };

const envelopeSchema = z
  .object({ format: z.enum([FORMAT_NAMES.export, FORMAT_NAMES.recipe]) })
  .passthrough();

const versionSchema = z.number().int().positive();

// SQLite ends a text at U+0000, which could store an empty title that no longer passes its schema.
function removeNullCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new FileRejectedError({ reason: 'empty' });
  try {
    // A reviver makes parsing several times slower.
    return JSON.parse(text, text.includes('\\u0000') ? removeNullCharacters : undefined);
  } catch (cause) {
    const namesFormat = Object.values(FORMAT_NAMES).some((name) => text.includes(name));
    throw new FileRejectedError({ reason: namesFormat ? 'invalidJson' : 'foreign' }, { cause });
  }
}

/** Recognises an export or a recipe by its content. Anything else throws `FileRejectedError`. */
export async function parseJsonFile(text: string, report: ReportProgress): Promise<JsonFile> {
  const content = envelopeSchema.safeParse(parseJson(text)).data;
  if (!content) throw new FileRejectedError({ reason: 'foreign' });

  const version = versionSchema.safeParse(content.version).data;
  if (!version) throw new FileRejectedError({ reason: 'invalidSection', key: 'version' });
  if (version > FORMAT_VERSION) throw new FileRejectedError({ reason: 'newerVersion' });

  return content.format === FORMAT_NAMES.recipe
    ? { type: 'recipe', recipe: parseRecipeFile(content) }
    : { type: 'export', exportFile: await parseExportFile(content, report) };
}
