// fflate's `Unzip` finds the end of a streamed entry by scanning for a 4-byte signature, which
// JPEG data contains by chance about once in 1.4 GB, and it verifies no checksum. The central
// directory gives exact offsets, and lets a bad archive be refused before any entry is read.
// Offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { FileRejectedError } from '@/domain/backup/rejection';
import type { InputFile } from '@/services/files';

const SIGNATURES = { localHeader: 0x04034b50, directoryEntry: 0x02014b50, end: 0x06054b50 };
const HEADER_LENGTHS = { localHeader: 30, directoryEntry: 46, end: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const METHODS = { stored: 0, deflated: 8 };

// Deflate expands by at most about 1,000 times, so a chunk yields at most 16 MB.
const DEFLATED_CHUNK_LENGTH = 16 * 1024;
const STORED_CHUNK_LENGTH = 256 * 1024;

export interface ZipEntry {
  path: string;
  method: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

function assertIntact(condition: boolean): void {
  if (!condition) throw new FileRejectedError({ reason: 'damaged' });
}

function readView(file: InputFile, offset: number, length: number): DataView {
  assertIntact(offset + length <= file.byteCount);
  const bytes = file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readHeader(file: InputFile, offset: number, type: keyof typeof SIGNATURES): DataView {
  const header = readView(file, offset, HEADER_LENGTHS[type]);
  assertIntact(header.getUint32(0, true) === SIGNATURES[type]);
  return header;
}

export function isZip(file: InputFile): boolean {
  return file.byteCount >= 4 && readView(file, 0, 4).getUint32(0, true) === SIGNATURES.localHeader;
}

function readEndRecord(file: InputFile): DataView {
  const tailOffset = Math.max(0, file.byteCount - HEADER_LENGTHS.end - MAX_COMMENT_LENGTH);
  const tail = readView(file, tailOffset, file.byteCount - tailOffset);
  let index = tail.byteLength - HEADER_LENGTHS.end;
  while (index >= 0 && tail.getUint32(index, true) !== SIGNATURES.end) index -= 1;
  assertIntact(index >= 0);
  return readHeader(file, tailOffset + index, 'end');
}

export function listZipEntries(file: InputFile): ZipEntry[] {
  const endRecord = readEndRecord(file);
  let offset = endRecord.getUint32(16, true);
  return Array.from({ length: endRecord.getUint16(10, true) }, () => {
    const header = readHeader(file, offset, 'directoryEntry');
    const pathOffset = offset + HEADER_LENGTHS.directoryEntry;
    const pathLength = header.getUint16(28, true);
    offset = pathOffset + pathLength + header.getUint16(30, true) + header.getUint16(32, true);
    return {
      path: strFromU8(file.readBytes(pathOffset, pathLength)),
      method: header.getUint16(10, true),
      crc: header.getUint32(16, true),
      compressedSize: header.getUint32(20, true),
      size: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
  });
}

export function* readChunks(
  file: InputFile,
  offset: number,
  length: number,
  chunkLength = STORED_CHUNK_LENGTH,
): Generator<Uint8Array> {
  for (let position = 0; position < length; position += chunkLength) {
    yield file.readBytes(offset + position, Math.min(chunkLength, length - position));
  }
}

function* inflateChunks(chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => output.push(chunk));
  for (const chunk of chunks) {
    try {
      inflate.push(chunk);
    } catch (cause) {
      throw new FileRejectedError({ reason: 'damaged' }, { cause });
    }
    yield* output.splice(0);
  }
}

/** Yields the entry's content. Throws `FileRejectedError` if its size or checksum is wrong. */
export function* readZipEntry(file: InputFile, entry: ZipEntry): Generator<Uint8Array> {
  assertIntact(Object.values(METHODS).includes(entry.method));
  const header = readHeader(file, entry.headerOffset, 'localHeader');
  const headerLength = header.byteLength + header.getUint16(26, true) + header.getUint16(28, true);
  const offset = entry.headerOffset + headerLength;
  assertIntact(offset + entry.compressedSize <= file.byteCount);
  const chunks =
    entry.method === METHODS.stored
      ? readChunks(file, offset, entry.compressedSize)
      : inflateChunks(readChunks(file, offset, entry.compressedSize, DEFLATED_CHUNK_LENGTH));

  // fflate exposes its CRC-32 only through this class.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => undefined;
  for (const chunk of chunks) {
    checksum.push(chunk);
    assertIntact(checksum.size <= entry.size);
    yield chunk;
  }
  checksum.push(new Uint8Array(), true);
  assertIntact(checksum.size === entry.size && checksum.crc >>> 0 === entry.crc);
}
