import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Paths } from '@test/fakes/fakeFileHandles';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDeviceFiles } from './deviceFiles';
import { createDevicePrinter } from './devicePrinter';
import { createDeviceSharing } from './deviceSharing';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeFileHandles'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

const files = createDeviceFiles();

beforeEach(() => {
  jest.resetAllMocks();
  Paths.cache = fs.mkdtempSync(path.join(os.tmpdir(), 'device-files-'));
});

afterEach(() => fs.rmSync(Paths.cache, { recursive: true }));

const listCache = () => fs.readdirSync(Paths.cache, { recursive: true });

function writeCacheFile(name, content) {
  const uri = path.join(Paths.cache, name);
  fs.writeFileSync(uri, content);
  return uri;
}

function pickFile(content) {
  const asset = { name: 'data.bin', uri: writeCacheFile('copy', content) };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return files.pickFile();
}

describe('a picked file', () => {
  it('is null after a cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('is read at any offset, in any order', async () => {
    const file = await pickFile('0123456789');

    const chunks = [file.readBytes(8, 5), file.readBytes(1, 2)];
    file.close();

    expect(file.byteCount).toBe(10);
    expect(chunks.map((chunk) => String(Buffer.from(chunk)))).toEqual(['89', '12']);
  });

  it('leaves no copy in the cache after it is closed', async () => {
    (await pickFile('text')).close();

    expect(listCache()).toEqual([]);
  });
});

describe('an output file', () => {
  it('holds the appended chunks', async () => {
    const { uri } = await files.writeOutputFile('a.json', async (append) => {
      append(Buffer.from('first '));
      append(Buffer.from('second'));
    });

    expect(fs.readFileSync(uri, 'utf8')).toBe('first second');
  });

  it('replaces the previous one', async () => {
    await files.writeOutputFile('a.json', () => undefined);
    await files.writeOutputFile('b.json', () => undefined);

    expect(listCache()).toEqual(['exports', path.join('exports', 'b.json')]);
  });

  it('is deleted when writing fails part-way', async () => {
    const writing = files.writeOutputFile('a.zip', async (append) => {
      append(Buffer.from('partial'));
      throw new Error('ENOSPC');
    });

    await expect(writing).rejects.toThrow('ENOSPC');
    expect(listCache()).toEqual([]);
  });

  it('need not exist to be deleted', () => {
    expect(files.deleteOutputFiles).not.toThrow();
  });
});

describe('the printer', () => {
  it('gives the PDF its name', async () => {
    printToFileAsync.mockResolvedValue({ uri: writeCacheFile('3F2A.pdf', '%PDF') });

    const page = { width: 595, height: 842, margin: 34 };
    const { uri } = await createDevicePrinter().printToFile('老面.pdf', '<p>', page);

    expect(path.basename(uri)).toBe('老面.pdf');
    expect(fs.readFileSync(uri, 'utf8')).toBe('%PDF');
  });
});

describe('sharing', () => {
  const file = { name: 'a.csv', uri: 'file:///a.csv' };

  it('declares the media type of a file', async () => {
    await createDeviceSharing().shareFile(file);

    expect(shareAsync).toHaveBeenCalledWith(
      file.uri,
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('sends text through React Native, as expo-sharing takes only files', async () => {
    await createDeviceSharing().shareText('500 g flour');

    expect(Share.share).toHaveBeenCalledWith({ message: '500 g flour' });
  });

  it('ignores a second call while the sheet is open', async () => {
    const sharing = createDeviceSharing();

    await Promise.all([sharing.shareFile(file), sharing.shareFile(file)]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('opens again after a failure', async () => {
    const sharing = createDeviceSharing();
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(sharing.shareFile(file)).rejects.toThrow('No activity');

    await sharing.shareFile(file);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});
