import { calculateFittedSize, PHOTO_LONG_EDGE_PX } from '@/domain/photos';
import type { PhotoStorage, PhotoVariant } from '@/services/photoStorage';
import { del, entries, set } from 'idb-keyval';

export interface PreviewPhotoStorage extends PhotoStorage {
  /** While true, every write rejects. */
  isDiskFull: boolean;
}

type StoredPhoto = Record<PhotoVariant, Blob>;

const KEY_PREFIX = 'photo:';
const JPEG_TYPE = 'image/jpeg';

async function drawFitted(source: Blob, maxLongEdgePx: number): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(source);
  const size = calculateFittedSize(bitmap, maxLongEdgePx);
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  return canvas;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function encodeDataUri(source: Blob, maxLongEdgePx: number): Promise<string> {
  return (await drawFitted(source, maxLongEdgePx)).toDataURL(JPEG_TYPE, 0.82);
}

async function encodeBlob(source: Blob, maxLongEdgePx: number): Promise<Blob> {
  return fetchBlob(await encodeDataUri(source, maxLongEdgePx));
}

/** Photos as blobs in IndexedDB, mirrored in memory because most of the interface is synchronous. */
export async function createPreviewPhotoStorage(): Promise<PreviewPhotoStorage> {
  const photos = new Map<string, { blob: Blob; uris: Record<PhotoVariant, string> }>();

  function registerPhoto(fileName: string, { full, thumbnail }: StoredPhoto): void {
    const uris = { full: URL.createObjectURL(full), thumbnail: URL.createObjectURL(thumbnail) };
    photos.set(fileName, { blob: full, uris });
  }

  async function storePhoto(fileName: string, full: Blob): Promise<void> {
    if (photoStorage.isDiskFull) throw new Error(`No space left to write ${fileName}`);
    // As on the device, an undecodable file is stored and serves as its own thumbnail.
    const thumbnail = await encodeBlob(full, PHOTO_LONG_EDGE_PX.thumbnail).catch(
      (error: unknown) => {
        console.warn(`Creating the thumbnail of ${fileName} failed`, error);
        return full;
      },
    );
    const photo = { full, thumbnail };
    await set(KEY_PREFIX + fileName, photo);
    registerPhoto(fileName, photo);
  }

  const photoStorage: PreviewPhotoStorage = {
    isDiskFull: false,
    importPhoto: async (sourceUri, fileName) =>
      storePhoto(fileName, await encodeBlob(await fetchBlob(sourceUri), PHOTO_LONG_EDGE_PX.full)),
    writeBytes: (fileName, bytes) =>
      storePhoto(fileName, new Blob([bytes.slice()], { type: JPEG_TYPE })),
    listFileNames: () => [...photos.keys()],
    getUri: (fileName, variant) => photos.get(fileName)?.uris[variant] ?? null,
    getBlob: (fileName) => photos.get(fileName)?.blob ?? null,
    async readBytes(fileName) {
      const blob = photoStorage.getBlob(fileName);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    async readDataUri(fileName) {
      const blob = photoStorage.getBlob(fileName);
      return blob && (await encodeDataUri(blob, PHOTO_LONG_EDGE_PX.print));
    },
    deletePhoto(fileName) {
      photos.delete(fileName);
      void del(KEY_PREFIX + fileName);
    },
    deleteAllPhotos: () => photoStorage.listFileNames().forEach(photoStorage.deletePhoto),
  };

  for (const [key, photo] of await entries<string, StoredPhoto>()) {
    if (key.startsWith(KEY_PREFIX)) registerPhoto(key.slice(KEY_PREFIX.length), photo);
  }
  return photoStorage;
}
