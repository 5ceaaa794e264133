import { BACKUP_PATHS, FILE_LIMITS } from '@/domain/backup/fileFormat';
import { FileRejectedError } from '@/domain/backup/rejection';
import { photoFileNameSchema } from '@/domain/journal/bakeLog';
import { calculateSum } from '@/domain/math';
import type { InputFile } from '@/services/files';

import { listZipEntries, readZipEntry, type ZipEntry } from '../zip/readZip';

/** The photos that came with a file. */
export interface BackupPhotos {
  hasPhoto: (fileName: string) => boolean;
  /** Null when the photo is absent or damaged. */
  readPhoto: (fileName: string) => Uint8Array | null;
}

// A backup that was unzipped and zipped again gains these, and often a top-level directory.
const ARCHIVER_PATH = /^__MACOSX\/|\/$|(?:^|\/)(?:\.DS_Store|Thumbs\.db)$/;
const UNSAFE_PATH = /^\/|\\|:|(?:^|\/)\.\.(?:\/|$)/;

function findDataEntry(entries: ZipEntry[]): ZipEntry {
  const dataEntry = entries.find(({ path }) => path.split('/').at(-1) === BACKUP_PATHS.data);
  if (!dataEntry) throw new FileRejectedError({ reason: 'foreign' });
  return dataEntry;
}

function indexPhotoEntries(entries: ZipEntry[], dataEntry: ZipEntry): Map<string, ZipEntry> {
  const rootDirectory = dataEntry.path.slice(0, -BACKUP_PATHS.data.length);
  const photoDirectory = rootDirectory + BACKUP_PATHS.photoDirectory;
  const photoEntries = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const { path } = entry;
    const fileName = path.startsWith(photoDirectory) ? path.slice(photoDirectory.length) : null;
    const photoFileName = photoFileNameSchema.safeParse(fileName).data;
    if (UNSAFE_PATH.test(path) || (fileName === null && entry !== dataEntry)) {
      throw new FileRejectedError({ reason: 'unexpectedPath', path });
    }
    if (photoFileName) photoEntries.set(photoFileName, entry);
  }
  return photoEntries;
}

function readPhotoEntry(file: InputFile, entry: ZipEntry | undefined): Uint8Array | null {
  if (!entry || entry.size > FILE_LIMITS.maxEntryBytes) return null;
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  try {
    for (const chunk of readZipEntry(file, entry)) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  } catch (error) {
    if (error instanceof FileRejectedError) return null;
    throw error;
  }
}

/** Checks a zip's directory against the limits and the layout of a backup. It reads no entry. */
export function openBackup(file: InputFile): { dataEntry: ZipEntry; photos: BackupPhotos } {
  const assertWithinLimit = (byteCount: number): void => {
    if (byteCount > FILE_LIMITS.maxBackupBytes) {
      throw new FileRejectedError({ reason: 'backupTooLarge' });
    }
  };
  assertWithinLimit(file.byteCount);
  const entries = listZipEntries(file).filter(({ path }) => !ARCHIVER_PATH.test(path));
  assertWithinLimit(calculateSum(entries.map(({ size }) => size)));

  const dataEntry = findDataEntry(entries);
  const photoEntries = indexPhotoEntries(entries, dataEntry);
  return {
    dataEntry,
    photos: {
      hasPhoto: (fileName) => photoEntries.has(fileName),
      readPhoto: (fileName) => readPhotoEntry(file, photoEntries.get(fileName)),
    },
  };
}
