import * as imagePicker from 'expo-image-picker';

import { createDevicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const photoPicker = createDevicePhotoPicker();
const buildResult = (...uris) => ({
  canceled: false,
  assets: uris.map((uri) => ({ uri, width: 0 })),
});

beforeEach(jest.resetAllMocks);

it('opens the library without asking for a permission', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a'));

  expect(await photoPicker.pickPhotos('library', 6)).toEqual({ status: 'picked', uris: ['a'] });
  expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('drops photos beyond maxCount', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a', 'b', 'c'));

  expect((await photoPicker.pickPhotos('library', 2)).uris).toEqual(['a', 'b']);
});

it('rejects a maxCount of 0, which the library reads as unlimited', async () => {
  await expect(photoPicker.pickPhotos('library', 0)).rejects.toThrow(RangeError);
});

it('reports a denied camera', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'cameraDenied' });
});

it('reports a cancelled pick', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'cancelled' });
});

it.each([
  ['a result', buildResult('a'), ['a']],
  ['a cancellation', { canceled: true, assets: null }, []],
  ['nothing', null, []],
])('returns the pending URIs when Android kept %s', async (_, result, expected) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.takePendingUris()).toEqual(expected);
});

it('rejects with the code of a failed pending pick', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue({ code: 'E_READ', message: 'Cannot read' });

  await expect(photoPicker.takePendingUris()).rejects.toThrow('E_READ');
});
