import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { File, Paths } from '@test/fakes/fakeImageLibraries';

import { createDevicePhotoStorage } from './devicePhotoStorage';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeImageLibraries'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/fakes/fakeImageLibraries'));

const photoStorage = createDevicePhotoStorage();
let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'photo-storage-'));
  Paths.document = fs.mkdtempSync(path.join(rootDirectory, 'documents-'));
  Paths.cache = fs.mkdtempSync(path.join(rootDirectory, 'cache-'));
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(rootDirectory, { recursive: true });
});

const encodeImage = (image) => Uint8Array.from(Buffer.from(JSON.stringify(image)));
const readImage = (variant) =>
  JSON.parse(fs.readFileSync(photoStorage.getUri('a.jpg', variant), 'utf8'));
const listFiles = (directory) =>
  fs.readdirSync(directory, { recursive: true }).filter((name) => name.endsWith('.jpg'));

async function importImage(image = { width: 4032, height: 3024 }) {
  const sourceUri = path.join(rootDirectory, 'picked.heic');
  fs.writeFileSync(sourceUri, encodeImage(image));
  await photoStorage.importPhoto(sourceUri, 'a.jpg');
  fs.rmSync(sourceUri);
}

it('stores a JPEG with a long edge of 2048 px', async () => {
  await importImage();

  expect(readImage('full')).toEqual({ width: 2048, height: 1536, format: 'jpeg' });
});

it('stores a thumbnail', async () => {
  await importImage();

  expect(readImage('thumbnail')).toMatchObject({ width: 640, height: 480 });
});

it('re-encodes a small photo without its location and without enlarging it', async () => {
  await importImage({ width: 300, height: 400, gps: '52.5,13.4' });

  expect(readImage('full')).toEqual({ width: 300, height: 400, format: 'jpeg' });
});

it('loads photos after the documents directory moves', async () => {
  await importImage();
  const movedDirectory = path.join(rootDirectory, 'updated-container');

  fs.renameSync(Paths.document, movedDirectory);
  Paths.document = movedDirectory;

  expect(readImage('full').width).toBe(2048);
  expect(readImage('thumbnail').width).toBe(640);
});

it('leaves no file when moving the photo into storage fails', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'));

  await expect(importImage()).rejects.toThrow('No space left');

  expect(listFiles(Paths.document)).toEqual([]);
});

it('stores bytes unchanged, with a thumbnail', async () => {
  const bytes = encodeImage({ width: 1280, height: 1280, marker: 1 });

  await photoStorage.writeBytes('a.jpg', bytes);

  expect(await photoStorage.readBytes('a.jpg')).toEqual(bytes);
  expect(readImage('thumbnail').width).toBe(640);
});

it('stores bytes that cannot be decoded without a thumbnail', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  await photoStorage.writeBytes('a.jpg', new Uint8Array(3));

  expect(listFiles(Paths.document)).toEqual(['photos/a.jpg']);
});

it('replaces the thumbnail with the photo', async () => {
  await importImage();

  await photoStorage.writeBytes('a.jpg', encodeImage({ width: 100, height: 100 }));

  expect(readImage('thumbnail').width).toBe(100);
});

it('rejects a name outside the photo directory', async () => {
  await expect(
    photoStorage.writeBytes('../a.jpg', encodeImage({ width: 1, height: 1 })),
  ).rejects.toThrow();

  expect(listFiles(rootDirectory)).toEqual([]);
});

it('returns a 1000 px data URI', async () => {
  await importImage();

  const [prefix, base64] = (await photoStorage.readDataUri('a.jpg')).split(',');

  expect(prefix).toBe('data:image/jpeg;base64');
  expect(JSON.parse(atob(base64)).width).toBe(1000);
});

it('lists photos without their thumbnails', async () => {
  await importImage();

  expect(photoStorage.listFileNames()).toEqual(['a.jpg']);
});

it('falls back to the photo when its thumbnail is missing', async () => {
  await importImage();

  fs.rmSync(photoStorage.getUri('a.jpg', 'thumbnail'));

  expect(readImage('thumbnail').width).toBe(2048);
});

it.each(['getUri', 'getBlob', 'readBytes', 'readDataUri'])(
  '%s returns null for a missing photo',
  async (reader) => {
    expect(await photoStorage[reader]('a.jpg', 'full')).toBeNull();
  },
);

it.each(['deletePhoto', 'deleteAllPhotos'])(
  '%s removes both files and can be repeated',
  async (remover) => {
    await importImage();

    photoStorage[remover]('a.jpg');
    photoStorage[remover]('a.jpg');

    expect(listFiles(Paths.document)).toEqual([]);
  },
);
