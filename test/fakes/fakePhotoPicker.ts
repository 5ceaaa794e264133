import type { PhotoPicker } from '@/services/photoPicker';

export function createFakePhotoPicker(): PhotoPicker {
  return {};
}
