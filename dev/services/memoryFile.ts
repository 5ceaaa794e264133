import type { InputFile } from '@/services/files';

export function createMemoryFile(name: string, bytes: Uint8Array): InputFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
    close: () => undefined,
  };
}
