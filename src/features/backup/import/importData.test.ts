import {
  buildSnapshot,
  createPhotoBytes,
  exportBackup,
  exportJson,
  importContent,
  prepareContent,
  readAllData,
  storeSnapshot,
} from '@test/fixtures/backup';
import { buildBakeLog } from '@test/fixtures/bakeLogs';
import { addRecipes } from '@test/fixtures/recipes';
import { buildFeeding, buildStarter, insertStarter } from '@test/fixtures/starters';
import { createTestServices, TEST_NOW } from '@test/testServices';

import { findEntitlement, saveEntitlement } from '@/db/entitlementRepository';
import { listDeletionCandidates } from '@/db/photoDeletionRepository';
import { countUserRecipes } from '@/db/recipeRepository';
import { getStoredSettings, updateSettings } from '@/db/settingsRepository';
import { findStarter, saveStarter } from '@/db/starterRepository';
import { exceedsFreeLimit } from '@/domain/backup/importPlan';
import { deleteUnusedPhotos } from '@/features/photos/photoFiles';

import { applyImport } from './importData';

const createSource = () => storeSnapshot(createTestServices());

/** Has its own versions of the source's starter and entry, and one feeding of its own. */
function createDivergedTarget() {
  const snapshot = buildSnapshot({
    starters: [buildStarter({ name: 'Renamed' })],
    feedings: [buildFeeding({ id: 'own-feeding' })],
    recipes: [],
    doughChecks: [],
    bakeLogs: [buildBakeLog({ photos: [{ fileName: 'own.jpg', caption: '' }] })],
  });
  return storeSnapshot(createTestServices(), { ...snapshot, settings: { theme: 'light' } });
}

describe('a backup', () => {
  it('restores every record, setting and photo on an empty install', async () => {
    const source = createSource();
    const target = createTestServices();

    await importContent(target, await exportBackup(source));

    expect(await readAllData(target)).toEqual(await readAllData(source));
    expect(target.photoStorage.files.get('crumb.jpg')).toEqual(createPhotoBytes('crumb.jpg'));
  });

  it('does not carry the entitlement', async () => {
    const source = createSource();
    saveEntitlement(source.database, { isPro: true, checkedAt: TEST_NOW, lastUsedAt: TEST_NOW });
    const target = createTestServices();

    await importContent(target, await exportBackup(source));

    expect(await exportJson(source)).not.toContain('isPro');
    expect(findEntitlement(target.database)).toBeNull();
  });

  it('restores the photos of records that are stored already', async () => {
    const services = createSource();
    const backup = await exportBackup(services);
    services.photoStorage.files.delete('crumb.jpg');

    await importContent(services, backup);

    expect(services.photoStorage.writeBytes.mock.calls).toEqual([
      ['crumb.jpg', createPhotoBytes('crumb.jpg')],
    ]);
  });

  it('reports a damaged photo and restores the rest', async () => {
    const backup = await exportBackup(createSource());
    backup[backup.indexOf('pixels of crumb.jpg')] ^= 1;
    const target = createTestServices();

    const result = await importContent(target, backup);

    expect(result).toEqual({ missingPhotoCount: 1 });
    expect(target.photoStorage.files.has('crumb.jpg')).toBe(false);
    expect(target.photoStorage.files.has('crust.jpg')).toBe(true);
  });

  it('restores a photo whose bytes contain zip signatures', async () => {
    const source = createSource();
    const photo = new Uint8Array(
      Buffer.from('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06 e'),
    );
    source.photoStorage.files.set('crust.jpg', photo);
    const target = createTestServices();

    await importContent(target, await exportBackup(source));

    expect(target.photoStorage.files.get('crust.jpg')).toEqual(photo);
  });
});

describe('merging', () => {
  it('plans without writing', async () => {
    const target = createDivergedTarget();
    const dataBefore = await readAllData(target);

    const { plan } = await prepareContent(target, await exportBackup(createSource()));

    expect(plan.added.records.feedings.map(({ id }) => id)).toEqual(['feeding-1']);
    expect(plan.conflicting.records.starters.map(({ name }) => name)).toEqual(['老面']);
    expect(plan.conflicting.records.bakes).toEqual([]);
    expect(await readAllData(target)).toEqual(dataBefore);
  });

  it.each([
    ['keep', 'Renamed'],
    ['replace', '老面'],
  ])('with the policy %s, a differing starter is named %s', async (policy, expectedName) => {
    const target = createDivergedTarget();

    await importContent(target, await exportJson(createSource()), policy);

    expect(findStarter(target.database, 'starter-1').name).toBe(expectedName);
  });

  it.each([
    ['keep', { theme: 'light', hapticsOn: false, units: 'imperial' }],
    ['replace', { theme: 'dark', hapticsOn: false, units: 'imperial' }],
  ])('with the policy %s, merges the settings one by one', async (policy, expectedSettings) => {
    const target = createDivergedTarget();
    updateSettings(target.database, { units: 'imperial' });

    await importContent(target, await exportJson(createSource()), policy);

    expect(getStoredSettings(target.database)).toEqual(expectedSettings);
  });

  it('keeps the feedings of a starter that it replaces', async () => {
    const target = createDivergedTarget();

    await importContent(target, await exportJson(createSource()), 'replace');

    const { feedings } = (await readAllData(target)).records;
    expect(feedings.map(({ id }) => id)).toEqual(['own-feeding', 'feeding-1']);
  });

  it.each([
    ['keep', 'own.jpg', 'crust.jpg'],
    ['replace', 'crust.jpg', 'own.jpg'],
  ])('with the policy %s, stores %s and not %s', async (policy, usedPhoto, unusedPhoto) => {
    const target = createDivergedTarget();

    await importContent(target, await exportBackup(createSource()), policy);

    expect(target.photoStorage.files.has(usedPhoto)).toBe(true);
    expect(target.photoStorage.files.has(unusedPhoto)).toBe(false);
  });

  it('restores records beyond the free limit', async () => {
    const source = createTestServices();
    addRecipes(source.database, 250);
    const target = createTestServices();

    await importContent(target, await exportJson(source));

    expect(countUserRecipes(target.database)).toBe(250);
  });

  it.each([
    [5, false],
    [6, true],
  ])('with %i recipes, exceedsFreeLimit is %s', async (recipeCount, isExceeded) => {
    const source = createTestServices();
    addRecipes(source.database, recipeCount);
    insertStarter(source.database);
    saveStarter(source.database, buildStarter({ id: 'starter-2', archived: true }));

    const { plan } = await prepareContent(createTestServices(), await exportJson(source));

    expect(exceedsFreeLimit(plan)).toBe(isExceeded);
  });
});

/** Makes the write with the 1-based `faultNumber` fail, counting photo files and SQL inserts. */
function injectFault({ database, photoStorage }, faultNumber) {
  let writeCount = 0;
  const failOnFault =
    (write) =>
    (...parameters) => {
      writeCount += 1;
      if (writeCount === faultNumber) throw new Error('ENOSPC');
      return write(...parameters);
    };
  photoStorage.writeBytes = failOnFault(photoStorage.writeBytes);
  database.orm.insert = failOnFault(database.orm.insert.bind(database.orm));
  return { getWriteCount: () => writeCount };
}

describe('a failure', () => {
  it('at any write leaves the old data whole', async () => {
    const backup = await exportBackup(createSource());
    const reference = createDivergedTarget();
    const { getWriteCount } = injectFault(reference, Infinity);
    await importContent(reference, backup);
    // The last write tidies the deletion candidates, after the commit.
    const uncommittedWriteCount = getWriteCount() - 1;
    expect(uncommittedWriteCount).toBeGreaterThanOrEqual(10);

    for (let faultNumber = 1; faultNumber <= uncommittedWriteCount; faultNumber += 1) {
      const target = createDivergedTarget();
      const dataBefore = await readAllData(target);
      injectFault(target, faultNumber);

      await expect(importContent(target, backup)).rejects.toThrow('ENOSPC');

      expect(await readAllData(target)).toEqual(dataBefore);
      expect(listDeletionCandidates(target.database)).toEqual([]);
    }
  });

  it('through a cancel removes the photos written so far', async () => {
    const target = createTestServices();
    const prepared = await prepareContent(target, await exportBackup(createSource()));
    const cancelAtEnd = async (fraction) => {
      if (fraction === 1) throw new Error('cancelled');
    };

    await expect(applyImport(target, prepared, 'keep', cancelAtEnd)).rejects.toThrow('cancelled');

    expect(target.photoStorage.writeBytes).toHaveBeenCalled();
    expect(await readAllData(target)).toEqual(await readAllData(createTestServices()));
  });

  it('through a kill leaves photos that the next launch deletes', async () => {
    const target = createTestServices();
    const prepared = await prepareContent(target, await exportBackup(createSource()));
    await new Promise((markKilled) => {
      const stopAtEnd = async (fraction) => fraction === 1 && new Promise(() => markKilled());
      void applyImport(target, prepared, 'keep', stopAtEnd);
    });
    expect(target.photoStorage.files.has('crust.jpg')).toBe(true);

    deleteUnusedPhotos(target);

    expect(target.photoStorage.listFileNames()).toEqual([]);
  });
});
