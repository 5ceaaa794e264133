import type { PhotoStorage } from '@/services/photoStorage';

export function createFakePhotoStorage(): PhotoStorage {
  return {};
}
