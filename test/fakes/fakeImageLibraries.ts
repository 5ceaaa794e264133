// Mocks of expo-file-system and expo-image-manipulator over a temporary directory. An "image" is
// a JSON file with a width and a height. Like the real classes, these throw on a missing path, do
// not overwrite or create parents by default, and repoint a moved file.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const Paths = { document: '', cache: '' };

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(bytes) {
    fs.writeFileSync(this.uri, bytes);
  }

  async bytes() {
    return Uint8Array.from(fs.readFileSync(this.uri));
  }

  async base64() {
    return fs.readFileSync(this.uri, 'base64');
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(sourceUri) {
    let requestedSize = null;
    const context = {
      release: () => undefined,
      resize(size) {
        requestedSize = size;
        return context;
      },
      async renderAsync() {
        const { width, height } = requestedSize ?? JSON.parse(fs.readFileSync(sourceUri, 'utf8'));
        async function saveAsync({ format }) {
          const uri = path.join(Paths.cache, `${randomUUID()}.jpg`);
          fs.writeFileSync(uri, JSON.stringify({ width, height, format }));
          return { uri };
        }
        return { width, height, saveAsync, release: () => undefined };
      },
    };
    return context;
  },
};
