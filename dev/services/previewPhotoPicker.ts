import type { PhotoPicker } from '@/services/photoPicker';

export type PreviewPhotoPicker = PhotoPicker;

export function createPreviewPhotoPicker(): PreviewPhotoPicker {
  return {};
}
