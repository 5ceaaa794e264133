import type { PhotoStorage } from '@/services/photoStorage';

export type PreviewPhotoStorage = PhotoStorage;

export function createPreviewPhotoStorage(): Promise<PreviewPhotoStorage> {
  return Promise.resolve({});
}
