import type { PreviewServices } from '../devServices';
import type { DevMenuSection } from './devCommand';

export function createPhotoSection({ photoPicker, photoStorage }: PreviewServices): DevMenuSection {
  return {
    title: 'Photos',
    commands: [
      {
        label: 'Camera denied',
        run: () => (photoPicker.isCameraDenied = !photoPicker.isCameraDenied),
        isSelected: () => photoPicker.isCameraDenied,
      },
      {
        label: 'No space for photos',
        run: () => (photoStorage.isDiskFull = !photoStorage.isDiskFull),
        isSelected: () => photoStorage.isDiskFull,
      },
      { label: 'Delete photo files', run: photoStorage.deleteAllPhotos },
    ],
  };
}
