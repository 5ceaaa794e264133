import {
  deleteBakeLogDraft,
  findBakeLogDraft,
  listDraftsOfEntry,
  saveBakeLogDraft,
} from '@/db/bakeLogDraftRepository';
import {
  deleteBakeLog,
  findBakeLog,
  saveBakeLog,
  saveBakeLogWithinLimit,
} from '@/db/bakeLogRepository';
import { addDeletionCandidates } from '@/db/photoDeletionRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { listPhotoFileNames, type BakeLog } from '@/domain/journal/bakeLog';
import type { RatingField } from '@/domain/journal/comparison';
import { deleteUnusedPhotos } from '@/features/photos/photoFiles';
import type { Services } from '@/services/services';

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

/** Also rates a draft of the entry, which would otherwise revert the rating when it is saved. */
export function rateBakeLog(
  { database }: Services,
  bakeLog: BakeLog,
  field: RatingField,
  rating: number | null,
): void {
  database.write([bakeLogs], () => {
    saveBakeLog(database, { ...bakeLog, [field]: rating });
    for (const { path, values } of listDraftsOfEntry(database, bakeLog.id)) {
      saveBakeLogDraft(database, { path, values: { ...values, [field]: rating } });
    }
  });
}

export interface PendingDeletion {
  undo: () => void;
  deletePhotos: () => void;
}

/** Deletes the entry and its drafts at once. The photos stay until `deletePhotos` or the next launch. */
export function removeBakeLog(services: Services, bakeLog: BakeLog): PendingDeletion {
  const { database } = services;
  const drafts = listDraftsOfEntry(database, bakeLog.id);
  const fileNames = [bakeLog, ...drafts.map(({ values }) => values)].flatMap(listPhotoFileNames);
  database.write([bakeLogs], () => {
    deleteBakeLog(database, bakeLog.id);
    for (const { path } of drafts) deleteBakeLogDraft(database, path);
    addDeletionCandidates(database, fileNames);
  });
  return {
    undo: () =>
      database.write([bakeLogs], () => {
        saveBakeLog(database, bakeLog);
        for (const draft of drafts) saveBakeLogDraft(database, draft);
      }),
    deletePhotos: () => deleteUnusedPhotos(services, fileNames),
  };
}
