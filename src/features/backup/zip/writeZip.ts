import { Zip, ZipPassThrough } from 'fflate';

import { FILE_LIMITS } from '@/domain/backup/fileFormat';
import type { AppendBytes } from '@/services/files';

export class ZipLimitError extends RangeError {}

export interface ZipWriter {
  /** Await one entry before adding the next, or the later one is buffered in memory. */
  addEntry: (path: string, write: (append: AppendBytes) => void | Promise<void>) => Promise<void>;
}

/**
 * Streams a zip to `appendOutput`. Entries are stored uncompressed: JPEG does not shrink, and
 * deflate is slow on Hermes. Throws `ZipLimitError` beyond `FILE_LIMITS`.
 */
export async function writeZip(
  appendOutput: AppendBytes,
  modifiedAt: number,
  addEntries: (writer: ZipWriter) => Promise<void>,
): Promise<void> {
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    if (byteCount > FILE_LIMITS.maxBackupBytes || entryCount > FILE_LIMITS.maxEntryCount) {
      throw new ZipLimitError(`Zip exceeds its limits: ${byteCount} bytes, ${entryCount} entries`);
    }
    if (chunk.length > 0) appendOutput(chunk);
  });

  await addEntries({
    async addEntry(path, write) {
      const entry = new ZipPassThrough(path);
      entry.mtime = modifiedAt;
      entryCount += 1;
      zip.add(entry);
      await write((bytes) => entry.push(bytes));
      entry.push(new Uint8Array(), true);
    },
  });
  zip.end();
}
