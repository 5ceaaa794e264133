import type { PhotoPicker } from '../photoPicker';

export function createDevicePhotoPicker(): PhotoPicker {
  return {};
}
