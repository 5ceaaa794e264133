import { listBakeLogDrafts } from '@/db/bakeLogDraftRepository';
import { listBakeLogPhotos } from '@/db/bakeLogRepository';
import { listDoughCheckPhotos } from '@/db/doughCheckRepository';
import {
  addDeletionCandidates,
  listDeletionCandidates,
  removeDeletionCandidates,
} from '@/db/photoDeletionRepository';
import { listPhotoFileNames } from '@/domain/journal/bakeLog';
import { createPhotoFileName } from '@/domain/photos';
import type { Services } from '@/services/services';

/** Copies a picked photo into storage. Until a record or a draft names it, a launch deletes it. */
export async function importPickedPhoto(services: Services, sourceUri: string): Promise<string> {
  const fileName = createPhotoFileName(services.createId());
  addDeletionCandidates(services.database, [fileName]);
  await services.photoStorage.importPhoto(sourceUri, fileName);
  return fileName;
}

/**
 * Deletes the files of deletion candidates that no entry, dough check or draft uses.
 *
 * A photo becomes a candidate before its file is written, and in the transaction that takes it
 * out of a record, so a kill at any point leaves no untracked file. The directory is never
 * scanned, so an empty or restored database cannot cause a deletion.
 *
 * Omit `fileNames` only at launch, when no Undo or pick is pending. A failure is logged, and the
 * next launch retries.
 */
export function deleteUnusedPhotos(
  { database, photoStorage }: Services,
  fileNames?: readonly string[],
): void {
  try {
    const requestedNames = fileNames && new Set(fileNames);
    const draftFileNames = listBakeLogDrafts(database).flatMap(({ values }) =>
      listPhotoFileNames(values),
    );
    const candidates = listDeletionCandidates(database)
      .filter((fileName) => requestedNames?.has(fileName) ?? true)
      .filter((fileName) => !draftFileNames.includes(fileName));
    if (candidates.length === 0) return;
    const usedNames = new Set([...listBakeLogPhotos(database), ...listDoughCheckPhotos(database)]);
    for (const fileName of candidates) {
      if (!usedNames.has(fileName)) photoStorage.deletePhoto(fileName);
    }
    removeDeletionCandidates(database, candidates);
  } catch (error) {
    console.warn('Deleting unused photos failed', error);
  }
}
