import type { PhotoPicker, PhotoPickResult } from '@/services/photoPicker';

export interface PreviewPhotoPicker extends PhotoPicker {
  isCameraDenied: boolean;
}

function chooseImageFiles(maxCount: number): Promise<PhotoPickResult> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const files = Array.from(input.files ?? []).slice(0, maxCount);
      resolve({ status: 'picked', uris: files.map((file) => URL.createObjectURL(file)) });
    };
    input.click();
  });
}

/** The browser's file chooser stands in for both the camera and the library. */
export function createPreviewPhotoPicker(): PreviewPhotoPicker {
  const photoPicker: PreviewPhotoPicker = {
    isCameraDenied: false,
    pickPhotos(source, maxCount) {
      if (source === 'library') return chooseImageFiles(maxCount);
      if (photoPicker.isCameraDenied) return Promise.resolve({ status: 'cameraDenied' });
      return chooseImageFiles(1);
    },
    takePendingUris: () => Promise.resolve([]),
  };
  return photoPicker;
}
