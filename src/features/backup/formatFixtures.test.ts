import fs from 'node:fs';

import { importContent, readAllData } from '@test/fixtures/backup';
import { createTestDatabase } from '@test/testDatabase';
import { createTestServices } from '@test/testServices';

import { findEntitlement } from '@/db/entitlementRepository';

const readFixture = (name) => fs.readFileSync(`test/fixtures/format-1/${name}`);

const { format, version, exportedAt, settings, ...records } = JSON.parse(
  readFixture('export.json'),
);

describe('format 1', () => {
  it('has a fixture record of every kind', () => {
    const kinds = Object.keys(records).filter((kind) => records[kind].length > 0);

    expect(kinds).toEqual(['starters', 'feedings', 'recipes', 'bakes', 'bakeLogs', 'doughChecks']);
  });

  it('imports an export with every value', async () => {
    const services = createTestServices();

    await importContent(services, readFixture('export.json'));

    expect(await readAllData(services)).toMatchObject({ settings, records });
  });

  it('opens a database file with every value', async () => {
    const database = createTestDatabase(readFixture('database.sqlite'));

    const data = await readAllData({ ...createTestServices(), database });

    expect(data).toMatchObject({ settings, records });
    expect(findEntitlement(database).isPro).toBe(true);
  });
});
