import { FILE_LIMITS } from '@/domain/backup/fileFormat';
import { parseJsonFile, type JsonFile } from '@/domain/backup/parseJsonFile';
import { scaleProgress, type ReportProgress } from '@/domain/backup/progress';
import { FileRejectedError } from '@/domain/backup/rejection';
import type { InputFile } from '@/services/files';

import { openBackup, type BackupPhotos } from './openBackup';
import { isZip, readChunks, readZipEntry } from '../zip/readZip';

/** `photos` is null for a plain JSON file. */
export type ImportFile = JsonFile & { photos: BackupPhotos | null };

const DECODING_SHARE = 0.2;

async function readJson(
  chunks: Iterable<Uint8Array>,
  byteCount: number,
  report: ReportProgress,
): Promise<JsonFile> {
  if (byteCount > FILE_LIMITS.maxEntryBytes)
    throw new FileRejectedError({ reason: 'jsonTooLarge' });
  // The decoder drops a byte-order mark. `fatal` keeps another encoding from being misread.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  let decodedCount = 0;
  for (const chunk of chunks) {
    try {
      text += decoder.decode(chunk, { stream: true });
    } catch (cause) {
      throw new FileRejectedError({ reason: 'notText' }, { cause });
    }
    decodedCount += chunk.length;
    await report((DECODING_SHARE * decodedCount) / byteCount);
  }
  return parseJsonFile(text, scaleProgress(report, DECODING_SHARE, 1));
}

/** Reads and validates `file` by its content, whatever its name. Throws `FileRejectedError`. */
export async function readImportFile(file: InputFile, report: ReportProgress): Promise<ImportFile> {
  if (!isZip(file)) {
    const chunks = readChunks(file, 0, file.byteCount);
    return { ...(await readJson(chunks, file.byteCount, report)), photos: null };
  }
  const { dataEntry, photos } = openBackup(file);
  return { ...(await readJson(readZipEntry(file, dataEntry), dataEntry.size, report)), photos };
}
