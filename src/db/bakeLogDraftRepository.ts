import { z } from 'zod';

import { bakeLogDraftSchema, type BakeLogDraft } from '@/domain/journal/bakeLogForm';
import type { Database } from '@/services/database';

import { findStoredValue, saveStoredValue, type StoredValueKey } from './storedValueRepository';

const DRAFTS_KEY: StoredValueKey<BakeLogDraft[]> = {
  name: 'bakeLogDrafts',
  schema: z.array(bakeLogDraftSchema),
};

export function listBakeLogDrafts(database: Database): BakeLogDraft[] {
  return findStoredValue(database, DRAFTS_KEY) ?? [];
}

export function findBakeLogDraft(database: Database, path: string): BakeLogDraft | null {
  return listBakeLogDrafts(database).find((draft) => draft.path === path) ?? null;
}

export function listDraftsOfEntry(database: Database, bakeLogId: string): BakeLogDraft[] {
  return listBakeLogDrafts(database).filter(({ values }) => values.id === bakeLogId);
}

function listOtherDrafts(database: Database, path: string): BakeLogDraft[] {
  return listBakeLogDrafts(database).filter((draft) => draft.path !== path);
}

export function saveBakeLogDraft(database: Database, draft: BakeLogDraft): void {
  saveStoredValue(database, DRAFTS_KEY, [draft, ...listOtherDrafts(database, draft.path)]);
}

export function deleteBakeLogDraft(database: Database, path: string): void {
  if (findBakeLogDraft(database, path)) {
    saveStoredValue(database, DRAFTS_KEY, listOtherDrafts(database, path));
  }
}
