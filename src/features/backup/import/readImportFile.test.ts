import {
  buildSnapshot,
  createPhotoBytes,
  exportBackup,
  exportJson,
  readContent,
  storeSnapshot,
  ignoreProgress,
} from '@test/fixtures/backup';
import { buildRecipe } from '@test/fixtures/recipes';
import { createTestLocalization } from '@test/testLocalization';
import { createTestServices } from '@test/testServices';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { serializeRecipeFile } from '@/domain/backup/recipeFile';

import { readImportFile } from './readImportFile';
import { describeRejection } from './rejectionText';

let json;
let backup;

beforeEach(async () => {
  const services = storeSnapshot(createTestServices());
  json = await exportJson(services);
  backup = await exportBackup(services);
});

function editExport(edit) {
  const content = JSON.parse(json);
  edit(content);
  return JSON.stringify(content);
}

function getRejection(content) {
  return readContent(content).then(
    () => null,
    (error) => error.rejection,
  );
}

async function getMessage(content, settings = {}) {
  const localization = createTestLocalization(settings);
  return describeRejection(localization, await getRejection(content));
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('an export', () => {
  it.each([
    ['a byte-order mark', () => `\uFEFF${json}`],
    ['CRLF line endings', () => json.replaceAll('\n', '\r\n')],
    ['reordered keys', () => JSON.stringify(JSON.parse(json), reverseKeys)],
    [
      'unknown keys',
      () => editExport((content) => (content.comment = content.starters[0].colour = 'x')),
    ],
  ])('is read with %s', async (_name, createContent) => {
    const { exportFile } = await readContent(createContent());

    expect(exportFile).toEqual({ ...buildSnapshot(), exportedAt: Date.parse('2027-01-09T13:10') });
  });

  it('is read with a character that spans two chunks', async () => {
    const paddingLength = 256 * 1024 - Buffer.from(json).indexOf('老') - 1;

    const { exportFile } = await readContent(' '.repeat(paddingLength) + json);

    expect(exportFile.records.starters[0].name).toBe('老面');
  });

  it.each([
    ['empty', () => ''],
    ['foreign', () => '{"name": "another app"}'],
    ['foreign', () => '[1, 2]'],
    ['foreign', () => 'Title,Flour\r\nRye,500'],
    ['notText', () => Buffer.from(`\uFEFF${json}`, 'utf16le')],
    ['invalidJson', () => json.slice(0, 900)],
    ['newerVersion', () => '{"format": "ovenward-export", "version": 2}'],
  ])('is rejected as %s (case %#)', async (reason, createContent) => {
    expect(await getRejection(createContent())).toEqual({ reason });
  });

  it('over 50 MB is refused without being read', async () => {
    const file = { byteCount: 50_000_001, readBytes: jest.fn(() => strToU8('{"fo')) };

    await expect(readImportFile(file, ignoreProgress)).rejects.toMatchObject({
      rejection: { reason: 'jsonTooLarge' },
    });
    expect(file.readBytes.mock.calls).toEqual([[0, 4]]);
  });
});

describe('a rejection', () => {
  it.each([
    [
      'Recipe 1 (“Weekend loaf”): Hydration can be at most 100%.',
      (content) => (content.recipes[0].hydrationPct = 120),
    ],
    [
      'Journal entry 1 (“Country loaf”): Baked on has a value that Ovenward can’t use.',
      (content) => (content.bakeLogs[0].bakedAt /= 1000),
    ],
    [
      'Bake 1 (“Country loaf”): Flour must be at least 50 g.',
      (content) => (content.bakes[0].recipe.flourG = 5),
    ],
    [
      'Bake 1 (“Country loaf”): Steps has a value that Ovenward can’t use.',
      (content) => (content.bakes[0].steps[0].durationMin = 1e15),
    ],
    [
      'Bake 1 (“Country loaf”): Steps has a value that Ovenward can’t use.',
      (content) => content.bakes[0].steps.pop(),
    ],
    ['Feeding 1: Water is missing.', (content) => delete content.feedings[0].waterG],
    ['Feeding 1: Temperature must be a number.', (content) => (content.feedings[0].tempC = 'warm')],
    [
      'Feeding 1: Time has a value that Ovenward can’t use.',
      (content) => (content.feedings[0].fedAt = -1),
    ],
    ['Recipe 1: Title can’t be empty.', (content) => (content.recipes[0].title = '\0')],
    ['Starter 1: Name can’t be empty.', (content) => (content.starters[0].name = ' ')],
    [
      'Recipe 1 (“Weekend loaf”): Flour blend must add up to 100%.',
      (content) => (content.recipes[0].flours[0].pct = 90),
    ],
    [
      'Journal entry 1 (“Country loaf”): Photos has a value that Ovenward can’t use.',
      (content) => (content.bakeLogs[0].photos[0].fileName = '../a.jpg'),
    ],
    ['Settings: Theme can’t be “sepia”.', (content) => (content.settings.theme = 'sepia')],
    [
      'Dough check 1 belongs to a bake that isn’t in the file.',
      (content) => (content.doughChecks[0].bakeId = 'other'),
    ],
    ['Starter 2 is missing or unreadable.', (content) => content.starters.push(null)],
    [
      'Starter 2 (“老面”) has the same ID as an earlier one.',
      (content) => content.starters.push(content.starters[0]),
    ],
    [
      'Feeding 1 belongs to a starter that isn’t in the file.',
      (content) => (content.starters = []),
    ],
    [
      'Journal entry 1 (“Country loaf”) belongs to a bake that isn’t in the file.',
      (content) => (content.bakes = []),
    ],
    ['The file’s “feedings” part is missing or unreadable.', (content) => delete content.feedings],
  ])('reads: %s', async (expectedMessage, edit) => {
    expect(await getMessage(editExport(edit))).toBe(expectedMessage);
  });

  it('covers a recipe file with a time in epoch seconds', async () => {
    const content = serializeRecipeFile(buildRecipe({ updatedAt: 1_798_880_400 }));

    expect((await getRejection(content)).issue.path).toEqual(['updatedAt']);
  });

  it('gives a limit in the baker’s units and language', async () => {
    const content = serializeRecipeFile(buildRecipe({ title: '黑麦', ovenTempC: 400 }));

    const message = await getMessage(content, { tempScale: 'fahrenheit', language: 'zh-Hans' });

    expect(message).toBe('食谱（黑麦）：“烤箱温度”不能超过 572 °F。');
  });
});

describe('a backup', () => {
  const addEntry = (path) => zipSync({ ...unzipSync(backup), [path]: strToU8('x') });

  it('is read after it was unzipped and compressed again on a Mac', async () => {
    const rezipped = zipSync({
      'My backup': { ...unzipSync(backup), '.DS_Store': strToU8('x') },
      '__MACOSX/My backup/._ovenward.json': strToU8('x'),
    });

    const { exportFile, photos } = await readContent(rezipped);

    expect(exportFile.records).toEqual(buildSnapshot().records);
    expect(photos.readPhoto('crumb.jpg')).toEqual(createPhotoBytes('crumb.jpg'));
  });

  it.each(['../a.jpg', 'photos/../../a.jpg', '/a.jpg', 'photos\\..\\a.jpg', 'SQLite/app.db'])(
    'is rejected for the path %s',
    async (path) => {
      expect(await getRejection(addEntry(path))).toEqual({ reason: 'unexpectedPath', path });
    },
  );

  it('is rejected as foreign without the data entry', async () => {
    expect(await getRejection(zipSync({ 'a.txt': strToU8('x') }))).toEqual({ reason: 'foreign' });
  });

  function declareDataSize(zip, size) {
    const bytes = Buffer.from(zip);
    bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
    return bytes;
  }

  it.each([
    [4_000_000_001, 'backupTooLarge'],
    [50_000_001, 'jsonTooLarge'],
    [100, 'damaged'],
  ])('whose data entry declares %i bytes is rejected as %s', async (size, reason) => {
    const zip = zipSync({ 'ovenward.json': strToU8(json) });

    expect(await getRejection(declareDataSize(zip, size))).toEqual({ reason });
  });
});
