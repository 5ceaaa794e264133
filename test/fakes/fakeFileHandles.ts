// The mock of expo-file-system, with file handles. Like the real ones, they need an existing file
// and throw once closed.
import fs from 'node:fs';

import { File as BaseFile } from './fakeImageLibraries';

export { Directory, Paths } from './fakeImageLibraries';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

export class File extends BaseFile {
  get size() {
    return fs.statSync(this.uri).size;
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.uri, mode);
    const handle = {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const readCount = fs.readSync(descriptor, bytes, 0, length, handle.offset);
        handle.offset += readCount;
        return bytes.subarray(0, readCount);
      },
      writeBytes(bytes: Uint8Array) {
        handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}
