import { strToU8 } from 'fflate';

import { readSnapshot } from '@/db/backupRepository';
import { BACKUP_PATHS } from '@/domain/backup/fileFormat';
import { createDatedFileName } from '@/domain/backup/fileNames';
import { scaleProgress, type ReportProgress } from '@/domain/backup/progress';
import { listRecordPhotos } from '@/domain/backup/records';
import { serializeExportFile, type ExportFile } from '@/domain/backup/snapshot';
import type { AppendBytes, OutputFile } from '@/services/files';
import type { Services } from '@/services/services';

import { writeZip } from '../zip/writeZip';

export interface Backup {
  file: OutputFile;
  /** Photos that a record names and that are no longer on this phone. */
  missingPhotoCount: number;
}

async function readExportFile(
  { clock, database }: Services,
  report: ReportProgress,
): Promise<ExportFile> {
  return { exportedAt: clock.getNow(), ...(await readSnapshot(database, report)) };
}

function appendJson(
  append: AppendBytes,
  content: ExportFile,
  report: ReportProgress,
): Promise<void> {
  return serializeExportFile(content, (text) => append(strToU8(text)), report);
}

export async function writeJsonExport(
  services: Services,
  report: ReportProgress,
): Promise<OutputFile> {
  const content = await readExportFile(services, scaleProgress(report, 0, 0.8));
  return services.files.writeOutputFile(
    createDatedFileName('export', content.exportedAt, 'json'),
    (append) => appendJson(append, content, scaleProgress(report, 0.8, 1)),
  );
}

/** Holds one photo in memory at a time. */
export async function writeBackup(services: Services, report: ReportProgress): Promise<Backup> {
  const content = await readExportFile(services, scaleProgress(report, 0, 0.08));
  const fileNames = listRecordPhotos(content.records);
  const reportPhotos = scaleProgress(report, 0.1, 1);
  let missingPhotoCount = 0;

  const name = createDatedFileName('backup', content.exportedAt, 'zip');
  const file = await services.files.writeOutputFile(name, (appendOutput) =>
    writeZip(appendOutput, content.exportedAt, async ({ addEntry }) => {
      await addEntry(BACKUP_PATHS.data, (append) =>
        appendJson(append, content, scaleProgress(report, 0.08, 0.1)),
      );
      for (const [index, fileName] of fileNames.entries()) {
        const bytes = await services.photoStorage.readBytes(fileName);
        if (bytes)
          await addEntry(BACKUP_PATHS.photoDirectory + fileName, (append) => append(bytes));
        else missingPhotoCount += 1;
        await reportPhotos((index + 1) / fileNames.length);
      }
    }),
  );
  return { file, missingPhotoCount };
}
