import { deleteBakeLogDraft, findBakeLogDraft } from '@/db/bakeLogDraftRepository';
import {
  deleteBakeLog,
  findBakeLog,
  saveBakeLog,
  saveBakeLogWithinLimit,
} from '@/db/bakeLogRepository';
import { addDeletionCandidates } from '@/db/photoDeletionRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { listPhotoFileNames, type BakeLog } from '@/domain/journal/bakeLog';
import { createPhotoFileName } from '@/domain/photos';
import type { Services } from '@/services/services';

import { deleteUnusedPhotos } from './photoCleanup';

/** Copies a picked photo into storage. Until a draft or an entry names it, a launch deletes it. */
export async function importJournalPhoto(services: Services, sourceUri: string): Promise<string> {
  const fileName = createPhotoFileName(services.createId());
  addDeletionCandidates(services.database, [fileName]);
  await services.photoStorage.importPhoto(sourceUri, fileName);
  return fileName;
}

export function discardDraft(services: Services, path: string): void {
  const draft = findBakeLogDraft(services.database, path);
  if (!draft) return;
  deleteBakeLogDraft(services.database, path);
  deleteUnusedPhotos(services, listPhotoFileNames(draft.values));
}

/** Replaces the draft at `path` with the entry. If this throws, the draft and its photos remain. */
export function submitBakeLog(
  services: Services,
  { path, bakeLog, isPro }: { path: string; bakeLog: BakeLog; isPro: boolean },
): void {
  const { database } = services;
  const previous = findBakeLog(database, bakeLog.id);
  const previousFileNames = previous ? listPhotoFileNames(previous) : [];
  database.write([bakeLogs], () => {
    saveBakeLogWithinLimit(database, bakeLog, isPro);
    addDeletionCandidates(database, previousFileNames);
    deleteBakeLogDraft(database, path);
  });
  deleteUnusedPhotos(services, [...previousFileNames, ...listPhotoFileNames(bakeLog)]);
}

export interface PendingDeletion {
  undo: () => void;
  deletePhotos: () => void;
}

/** Deletes the entry at once. Its photos stay until `deletePhotos` or the next launch. */
export function removeBakeLog(services: Services, bakeLog: BakeLog): PendingDeletion {
  const { database } = services;
  const fileNames = listPhotoFileNames(bakeLog);
  database.write([bakeLogs], () => {
    deleteBakeLog(database, bakeLog.id);
    addDeletionCandidates(database, fileNames);
  });
  return {
    undo: () => saveBakeLog(database, bakeLog),
    deletePhotos: () => deleteUnusedPhotos(services, fileNames),
  };
}
