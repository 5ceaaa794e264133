import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../photoPicker';

function convertResult(result: ImagePickerResult, maxCount: number): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  // Android's fallback document picker ignores `selectionLimit`.
  return { status: 'picked', uris: result.assets.slice(0, maxCount).map(({ uri }) => uri) };
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      // The library treats a `selectionLimit` of 0 as unlimited.
      if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
      if (source === 'library') {
        const result = await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          orderedSelection: true,
          selectionLimit: maxCount,
        });
        return convertResult(result, maxCount);
      }
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'cameraDenied' };
      return convertResult(await launchCameraAsync({ mediaTypes: 'images' }), maxCount);
    },

    async takePendingUris() {
      const result = await getPendingResultAsync();
      if (result === null) return [];
      if ('code' in result) {
        throw new Error(`Pending photo pick failed with ${result.code}: ${result.message}`);
      }
      return result.assets?.map(({ uri }) => uri) ?? [];
    },
  };
}
