import type { PhotoStorage } from '../photoStorage';

export function createDevicePhotoStorage(): PhotoStorage {
  return {};
}
