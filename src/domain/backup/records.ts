import type { z } from 'zod';

import { bakeSchema, type Bake } from '../bakes/bake';
import { doughCheckSchema, type DoughCheck } from '../doughCheck/doughCheck';
import { bakeLogSchema, listPhotoFileNames, type BakeLog } from '../journal/bakeLog';
import { recipeSchema, type Recipe } from '../recipes/recipe';
import { feedingSchema, type Feeding } from '../starters/feeding';
import { starterSchema, type Starter } from '../starters/starter';

/** A kind comes after the kinds that it references. */
export const RECORD_KINDS = [
  'starters',
  'feedings',
  'recipes',
  'bakes',
  'bakeLogs',
  'doughChecks',
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export interface RecordTypes {
  starters: Starter;
  feedings: Feeding;
  recipes: Omit<Recipe, 'source'>;
  bakes: Bake;
  bakeLogs: BakeLog;
  doughChecks: DoughCheck;
}

export type Records = { [Kind in RecordKind]: RecordTypes[Kind][] };

export const RECORD_SCHEMAS: {
  [Kind in RecordKind]: z.ZodType<RecordTypes[Kind], z.ZodTypeDef, unknown>;
} = {
  starters: starterSchema,
  feedings: feedingSchema,
  // Only the baker's own recipes are stored, so the source is implied.
  recipes: recipeSchema.omit({ source: true }),
  bakes: bakeSchema,
  bakeLogs: bakeLogSchema,
  doughChecks: doughCheckSchema,
};

export function createRecords(
  listRecords: <Kind extends RecordKind>(kind: Kind) => RecordTypes[Kind][] = () => [],
): Records {
  return {
    starters: listRecords('starters'),
    feedings: listRecords('feedings'),
    recipes: listRecords('recipes'),
    bakes: listRecords('bakes'),
    bakeLogs: listRecords('bakeLogs'),
    doughChecks: listRecords('doughChecks'),
  };
}

export function countRecords(records: Records): number {
  return RECORD_KINDS.reduce((total, kind) => total + records[kind].length, 0);
}

/** The distinct photo file names that `records` refer to. */
export function listRecordPhotos({ bakeLogs, doughChecks }: Records): string[] {
  const doughPhotos = doughChecks.map(({ photoFileName }) => photoFileName);
  return [...new Set([...bakeLogs.flatMap(listPhotoFileNames), ...doughPhotos])];
}
