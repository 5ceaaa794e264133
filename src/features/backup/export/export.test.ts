import { buildSnapshot, exportJson, storeSnapshot, ignoreProgress } from '@test/fixtures/backup';
import { insertStarter } from '@test/fixtures/starters';
import { createTestServices } from '@test/testServices';
import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { createTitledFileName } from '@/domain/backup/fileNames';
import { loadSettings } from '@/state/settingsStore';

import { writeCsvArchive, writeCsvFile } from './writeCsv';
import { writeBackup } from './writeExport';

async function exportCsv(services, kind, settings = {}) {
  loadSettings(services.system.getPreferences(), settings);
  await writeCsvFile(services, kind, ignoreProgress);
  const text = services.files.output.toString();
  return { text, rows: parse(text, { header: true, skipEmptyLines: true }).data };
}

describe('CSV', () => {
  it('keeps a Chinese name, and a note with a comma, quote, newline and = as text in one cell', async () => {
    const services = createTestServices();
    insertStarter(services.database, { name: '老面' }, [{ note: '=1+1, "sour"\nsecond line' }]);

    const { rows } = await exportCsv(services, 'feedings');

    expect(rows).toEqual([
      {
        Starter: '老面',
        Time: '2027-01-09 08:10',
        'Starter (g)': '25',
        'Flour (g)': '50',
        'Water (g)': '50',
        'Flour type': 'Bread flour',
        'Temperature (°C)': '24',
        Storage: 'Room',
        'Peak rise (×)': '2',
        'Time to peak (h)': '5',
        Note: '\'=1+1, "sour"\nsecond line',
        ID: 'starter-1-feeding-1',
      },
    ]);
  });

  it.each(['+', '-', '@'])('escapes text that starts with %s', async (character) => {
    const services = createTestServices();
    insertStarter(services.database, { name: `${character}rye` }, [{}]);

    expect((await exportCsv(services, 'feedings')).rows[0].Starter).toBe(`'${character}rye`);
  });

  it('has a byte-order mark and a header without any record', async () => {
    const { text } = await exportCsv(createTestServices(), 'bakeLogs');

    expect(text).toMatch(/^\uFEFFTitle,Baked on,Hydration \(%\),[^\n]*ID\r\n$/);
  });

  it('converts values to the units in its headers', async () => {
    const settings = { units: 'imperial', tempScale: 'fahrenheit' };

    const { rows } = await exportCsv(storeSnapshot(createTestServices()), 'bakes', settings);

    expect(rows[0]).toMatchObject({
      'Flour (oz)': '17.6',
      'Room temperature (°F)': '75',
      'Bulk time (min)': '300',
      'Out of the oven': '2027-01-10 09:00',
    });
  });

  it('lists every row oldest first, across batches', async () => {
    const services = createTestServices();
    const feedings = Array.from({ length: 250 }, (_, index) => ({
      fedAt: 1e12 - index * 1e6,
      seedG: 250 - index,
    }));
    insertStarter(services.database, {}, feedings);

    const { rows } = await exportCsv(services, 'feedings');

    expect(rows.map((row) => Number(row['Starter (g)']))).toEqual(
      Array.from({ length: 250 }, (_, index) => index + 1),
    );
  });

  it('packs the four files into one zip', async () => {
    const services = storeSnapshot(createTestServices());

    await writeCsvArchive(services, ignoreProgress);

    const entries = unzipSync(services.files.output);
    expect(Object.keys(entries)).toEqual([
      'ovenward-feedings-2027-01-09.csv',
      'ovenward-bakes-2027-01-09.csv',
      'ovenward-journal-2027-01-09.csv',
      'ovenward-recipes-2027-01-09.csv',
    ]);
    expect(strFromU8(entries['ovenward-recipes-2027-01-09.csv'])).toContain('Weekend loaf');
  });
});

describe('JSON', () => {
  it('has the format, the version, the time, the settings and the records', async () => {
    const { settings, records } = buildSnapshot();

    const content = JSON.parse(await exportJson(storeSnapshot(createTestServices())));

    expect(content).toEqual({
      format: 'ovenward-export',
      version: 1,
      exportedAt: Date.parse('2027-01-09T13:10'),
      settings,
      ...records,
    });
  });
});

describe('a backup', () => {
  it('holds the JSON export', async () => {
    const services = storeSnapshot(createTestServices());
    const json = await exportJson(services);

    const { file } = await writeBackup(services, ignoreProgress);

    expect(file.name).toBe('ovenward-backup-2027-01-09.zip');
    expect(strFromU8(unzipSync(services.files.output)['ovenward.json'])).toBe(json);
  });

  it('leaves out a photo that no record names', async () => {
    const services = storeSnapshot(createTestServices());
    services.photoStorage.files.set('draft.jpg', new Uint8Array(1));

    await writeBackup(services, ignoreProgress);

    expect(Object.keys(unzipSync(services.files.output))).not.toContain('photos/draft.jpg');
  });

  it('counts a missing photo and holds the others', async () => {
    const services = storeSnapshot(createTestServices());
    services.photoStorage.files.delete('crust.jpg');

    const { missingPhotoCount } = await writeBackup(services, ignoreProgress);

    expect(missingPhotoCount).toBe(1);
    expect(Object.keys(unzipSync(services.files.output))).toContain('photos/crumb.jpg');
  });

  it('writes each photo before it reads the next', async () => {
    const services = storeSnapshot(createTestServices());
    const events = [];
    const { readBytes } = services.photoStorage;
    services.photoStorage.readBytes = (fileName) => (
      events.push(`read ${fileName}`),
      readBytes(fileName)
    );
    services.files.writeOutputFile = (_name, write) =>
      write((bytes) => events.push(strFromU8(bytes)));

    await writeBackup(services, ignoreProgress);

    expect(events.filter((event) => /^(read|pixels)/.test(event)).slice(0, 3)).toEqual([
      'read crust.jpg',
      'pixels of crust.jpg',
      'read crumb.jpg',
    ]);
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];

    await writeBackup(
      storeSnapshot(createTestServices()),
      async (value) => void fractions.push(value),
    );

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});

it.each([
  ['50/50 rye: "the best?"', '50 50 rye the best.json'],
  ['黑芝麻欧包', '黑芝麻欧包.json'],
  ['../..', 'Ovenward.json'],
  ['🍞'.repeat(60), `${'🍞'.repeat(50)}.json`],
])('names the file of the title %s %s', (title, expectedName) => {
  expect(createTitledFileName(title, 'json')).toBe(expectedName);
});
