/**
 * Keeps photos in `files`. An imported photo's bytes are its source URI. Inject a failure with
 * `importPhoto.mockRejectedValueOnce` or `writeBytes.mockRejectedValueOnce`.
 */
export function createFakePhotoStorage() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    importPhoto: jest.fn(async (sourceUri, fileName) => {
      files.set(fileName, Uint8Array.from(Buffer.from(sourceUri)));
    }),
    writeBytes: jest.fn(async (fileName, bytes) => {
      files.set(fileName, bytes);
    }),
    listFileNames: () => [...files.keys()],
    getUri: (fileName, variant) => (files.has(fileName) ? `file:///${variant}/${fileName}` : null),
    getBlob: (fileName) =>
      files.has(fileName) ? new Blob([files.get(fileName)], { type: 'image/jpeg' }) : null,
    readBytes: async (fileName) => files.get(fileName) ?? null,
    readDataUri: async (fileName) =>
      files.has(fileName)
        ? `data:image/jpeg;base64,${Buffer.from(files.get(fileName)).toString('base64')}`
        : null,
    deletePhoto: jest.fn((fileName) => void files.delete(fileName)),
    deleteAllPhotos: jest.fn(() => files.clear()),
  };
}
