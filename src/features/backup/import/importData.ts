import { mergeSnapshot, readSnapshot } from '@/db/backupRepository';
import { addDeletionCandidates, removeDeletionCandidates } from '@/db/photoDeletionRepository';
import {
  mergeRecords,
  planImport,
  selectChanges,
  type ConflictPolicy,
  type ImportPlan,
} from '@/domain/backup/importPlan';
import { scaleProgress, type ReportProgress } from '@/domain/backup/progress';
import { listRecordPhotos } from '@/domain/backup/records';
import type { ExportFile } from '@/domain/backup/snapshot';
import { deleteUnusedPhotos } from '@/features/photos/photoFiles';
import type { Services } from '@/services/services';

import type { BackupPhotos } from './openBackup';

export interface PreparedImport {
  exportedAt: number;
  plan: ImportPlan;
  photos: BackupPhotos | null;
  /** Photos that the file's records name and this phone lacks, whether or not the file has them. */
  absentPhotos: string[];
}

export interface ImportResult {
  /** Photos that the backup's records name but that it lacks, or holds damaged. */
  missingPhotoCount: number;
}

/** Compares the file with the database, and writes nothing. */
export async function prepareImport(
  { database, photoStorage }: Services,
  exportFile: ExportFile,
  photos: BackupPhotos | null,
  report: ReportProgress,
): Promise<PreparedImport> {
  const stored = await readSnapshot(database, scaleProgress(report, 0, 0.7));
  const plan = await planImport(stored, exportFile, scaleProgress(report, 0.7, 1));
  const storedPhotos = new Set(photoStorage.listFileNames());
  const absentPhotos = listRecordPhotos(exportFile.records).filter(
    (name) => !storedPhotos.has(name),
  );
  return { exportedAt: exportFile.exportedAt, plan, photos, absentPhotos };
}

export function countRestorablePhotos({ photos, absentPhotos }: PreparedImport): number {
  return absentPhotos.filter((fileName) => photos?.hasPhoto(fileName)).length;
}

/**
 * Writes the photos one at a time, then the records in one transaction. If it rejects, including
 * through `report`, the records and photos are as before. Until the commit the new photos are
 * deletion candidates, so that the next launch removes them if the app is killed.
 */
export async function applyImport(
  services: Services,
  { plan, photos, absentPhotos }: PreparedImport,
  policy: ConflictPolicy,
  report: ReportProgress,
): Promise<ImportResult> {
  const { database, photoStorage } = services;
  const usedPhotos = new Set(listRecordPhotos(mergeRecords(plan, policy)));
  const neededPhotos = photos ? absentPhotos.filter((name) => usedPhotos.has(name)) : [];
  const replacedPhotos = listRecordPhotos(plan.stored.records).filter(
    (name) => !usedPhotos.has(name),
  );
  const writtenPhotos: string[] = [];

  addDeletionCandidates(database, neededPhotos);
  try {
    for (const [index, fileName] of neededPhotos.entries()) {
      await report(index / neededPhotos.length);
      const bytes = photos?.readPhoto(fileName);
      if (!bytes) continue;
      await photoStorage.writeBytes(fileName, bytes);
      writtenPhotos.push(fileName);
    }
    await report(1);
    database.write([], () => {
      mergeSnapshot(database, selectChanges(plan, policy));
      removeDeletionCandidates(database, neededPhotos);
      addDeletionCandidates(database, replacedPhotos);
    });
  } catch (error) {
    for (const fileName of writtenPhotos) photoStorage.deletePhoto(fileName);
    removeDeletionCandidates(database, neededPhotos);
    throw error;
  }
  deleteUnusedPhotos(services, replacedPhotos);
  return { missingPhotoCount: neededPhotos.length - writtenPhotos.length };
}
