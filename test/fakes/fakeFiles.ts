import type { AppendBytes, InputFile } from '@/services/files';

import { createMemoryFile } from '../../dev/services/memoryFile';

/** The picker is cancelled unless a test calls `selectFile`. */
export function createFakeFiles() {
  const files = {
    /** The content of the file in the output directory. */
    output: null as Buffer | null,
    pickFile: jest.fn(async (): Promise<InputFile | null> => null),

    selectFile(content: string | Uint8Array, name = 'selected.json') {
      const file = createMemoryFile(name, new Uint8Array(Buffer.from(content)));
      files.pickFile.mockResolvedValueOnce(file);
      return file;
    },

    async writeOutputFile(name: string, write: (append: AppendBytes) => void | Promise<void>) {
      const chunks: Buffer[] = [];
      files.output = null;
      await write((bytes) => chunks.push(Buffer.from(bytes)));
      files.output = Buffer.concat(chunks);
      return { name, uri: `file:///cache/exports/${name}` };
    },

    deleteOutputFiles() {
      files.output = null;
    },
  };
  return files;
}
