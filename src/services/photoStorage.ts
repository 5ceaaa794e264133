export type PhotoVariant = 'full' | 'thumbnail';

/**
 * JPEG photos and their thumbnails, addressed by file name because the absolute path of the
 * documents directory changes between app versions. A write that rejects leaves no partial file.
 */
export interface PhotoStorage {
  /** Re-encodes the image at `sourceUri`, which drops its location, within `PHOTO_LONG_EDGE_PX`. */
  importPhoto: (sourceUri: string, fileName: string) => Promise<void>;
  /** Stores `bytes` unchanged, replacing any photo of that name. */
  writeBytes: (fileName: string, bytes: Uint8Array) => Promise<void>;
  listFileNames: () => string[];
  // The four readers return null when the file is missing.
  getUri: (fileName: string, variant: PhotoVariant) => string | null;
  /** A value for `FormData.append`. */
  getBlob: (fileName: string) => Blob | null;
  readBytes: (fileName: string) => Promise<Uint8Array | null>;
  /** A `data:image/jpeg;base64,` copy within `PHOTO_LONG_EDGE_PX.print`. */
  readDataUri: (fileName: string) => Promise<string | null>;
  /** Deletes the photo and its thumbnail. A missing file is not an error. */
  deletePhoto: (fileName: string) => void;
  deleteAllPhotos: () => void;
}
