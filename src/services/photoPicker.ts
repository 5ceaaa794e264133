export type PhotoSource = 'camera' | 'library';

/** `uris` point to temporary files. Pass each to `PhotoStorage.importPhoto` to keep it. */
export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'cameraDenied' };

export interface PhotoPicker {
  /** The camera returns one photo, and the library up to `maxCount`, which is at least 1. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoPickResult>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  takePendingUris: () => Promise<string[]>;
}
