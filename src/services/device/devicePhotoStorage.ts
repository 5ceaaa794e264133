import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { photoFileNameSchema } from '@/domain/journal/bakeLog';
import { calculateFittedSize, PHOTO_LONG_EDGE_PX } from '@/domain/photos';

import type { PhotoStorage, PhotoVariant } from '../photoStorage';

const JPEG_QUALITY = 0.82;

// Thumbnails are inside the photo directory, so that one backup rule excludes both.
const DIRECTORY_PATHS = { full: 'photos', thumbnail: 'photos/thumbnails' };

function getDirectory(variant: PhotoVariant): Directory {
  return new Directory(Paths.document, DIRECTORY_PATHS[variant]);
}

function getFile(fileName: string, variant: PhotoVariant): File {
  return new File(getDirectory(variant), photoFileNameSchema.parse(fileName));
}

function findFile(fileName: string, variant: PhotoVariant): File | null {
  const file = getFile(fileName, variant);
  return file.exists ? file : null;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes a JPEG copy to the cache. The picker can report a width of 0, so this measures it. */
async function encodeJpeg(sourceUri: string, maxLongEdgePx: number): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded 48-megapixel photo takes 190 MB, which must not wait for garbage collection.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context
      .resize(calculateFittedSize(original, maxLongEdgePx))
      .renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

async function createThumbnail(fileName: string): Promise<void> {
  const thumbnail = await encodeJpeg(getFile(fileName, 'full').uri, PHOTO_LONG_EDGE_PX.thumbnail);
  await thumbnail.move(getFile(fileName, 'thumbnail'));
}

/** Moves a complete file from the cache into storage. */
async function storeCachedPhoto(photo: File, fileName: string): Promise<void> {
  getDirectory('thumbnail').create({ intermediates: true, idempotent: true });
  await photo.move(getFile(fileName, 'full'), { overwrite: true });
  deleteIfPresent(getFile(fileName, 'thumbnail'));
  // `getUri` falls back to the photo, so one undecodable file must not fail a whole restore.
  await createThumbnail(fileName).catch((error: unknown) => {
    console.warn(`Creating the thumbnail of ${fileName} failed`, error);
  });
}

export function createDevicePhotoStorage(): PhotoStorage {
  return {
    async importPhoto(sourceUri, fileName) {
      await storeCachedPhoto(await encodeJpeg(sourceUri, PHOTO_LONG_EDGE_PX.full), fileName);
    },

    async writeBytes(fileName, bytes) {
      const getStagedFile = (): File => new File(Paths.cache, photoFileNameSchema.parse(fileName));
      try {
        getStagedFile().create({ overwrite: true });
        getStagedFile().write(bytes);
        await storeCachedPhoto(getStagedFile(), fileName);
      } finally {
        // `move` repoints the instance that it is called on, so this needs a new one.
        deleteIfPresent(getStagedFile());
      }
    },

    listFileNames() {
      const directory = getDirectory('full');
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(({ name }) => name);
    },

    getUri: (fileName, variant) =>
      (findFile(fileName, variant) ?? findFile(fileName, 'full'))?.uri ?? null,
    getBlob: (fileName) => findFile(fileName, 'full'),
    readBytes: async (fileName) => (await findFile(fileName, 'full')?.bytes()) ?? null,

    async readDataUri(fileName) {
      const photo = findFile(fileName, 'full');
      if (!photo) return null;
      const copy = await encodeJpeg(photo.uri, PHOTO_LONG_EDGE_PX.print);
      try {
        return `data:image/jpeg;base64,${await copy.base64()}`;
      } finally {
        copy.delete();
      }
    },

    deletePhoto(fileName) {
      deleteIfPresent(getFile(fileName, 'thumbnail'));
      deleteIfPresent(getFile(fileName, 'full'));
    },

    deleteAllPhotos: () => deleteIfPresent(getDirectory('full')),
  };
}
