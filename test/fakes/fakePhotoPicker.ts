/** Returns one photo by default. Choose a result with `pickPhotos.mockResolvedValueOnce`. */
export function createFakePhotoPicker() {
  const photoPicker = {
    pendingUris: [],
    pickPhotos: jest.fn(async () => ({ status: 'picked', uris: ['file:///cache/picked.heic'] })),
    takePendingUris: async () => photoPicker.pendingUris.splice(0),
  };
  return photoPicker;
}
