import { z } from 'zod';

import { photoFileNameSchema } from '@/domain/journal/bakeLog';
import type { Database } from '@/services/database';

import { findStoredValue, saveStoredValue, type StoredValueKey } from './storedValueRepository';

const CANDIDATES_KEY: StoredValueKey<string[]> = {
  name: 'photoDeletionCandidates',
  schema: z.array(photoFileNameSchema),
};

/** The names of photos that may not belong to any record or draft. */
export function listDeletionCandidates(database: Database): string[] {
  return findStoredValue(database, CANDIDATES_KEY) ?? [];
}

export function addDeletionCandidates(database: Database, fileNames: readonly string[]): void {
  if (fileNames.length === 0) return;
  const candidates = new Set([...listDeletionCandidates(database), ...fileNames]);
  saveStoredValue(database, CANDIDATES_KEY, [...candidates]);
}

export function removeDeletionCandidates(database: Database, fileNames: readonly string[]): void {
  if (fileNames.length === 0) return;
  const removedNames = new Set(fileNames);
  const candidates = listDeletionCandidates(database).filter((name) => !removedNames.has(name));
  saveStoredValue(database, CANDIDATES_KEY, candidates);
}
