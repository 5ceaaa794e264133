import { addBakeLogs, buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildBake } from '@test/fixtures/bakes';
import { buildDoughCheck } from '@test/fixtures/doughChecks';
import { createTestServices } from '@test/testServices';

import { listBakeLogDrafts, saveBakeLogDraft } from '@/db/bakeLogDraftRepository';
import { findBakeLog, saveBakeLog } from '@/db/bakeLogRepository';
import { saveBake } from '@/db/bakeRepository';
import { saveDoughCheck } from '@/db/doughCheckRepository';
import { listDeletionCandidates } from '@/db/photoDeletionRepository';
import { convertToFormValues } from '@/domain/journal/bakeLogForm';
import { deleteUnusedPhotos, importPickedPhoto } from '@/features/photos/photoFiles';

import { discardDraft, rateBakeLog, removeBakeLog, submitBakeLog } from './bakeLogActions';

const PATH = '/log-bake';

let services;

beforeEach(() => {
  services = createTestServices();
});

const listFiles = () => services.photoStorage.listFileNames();
const submit = (bakeLog) => submitBakeLog(services, { path: PATH, bakeLog, isPro: false });

async function createDraftWithPhoto() {
  const fileName = await importPickedPhoto(services, 'file:///picked.heic');
  const bakeLog = buildBakeLog({ id: 'draft', photos: [{ fileName, caption: '' }] });
  saveBakeLogDraft(services.database, { path: PATH, values: convertToFormValues(bakeLog) });
  return { bakeLog, fileName };
}

async function createEntryWithPhoto() {
  const draft = await createDraftWithPhoto();
  submit(draft.bakeLog);
  return draft;
}

it('leaves no draft or deletion candidate after a save', async () => {
  await createEntryWithPhoto();

  expect(listBakeLogDrafts(services.database)).toEqual([]);
  expect(listDeletionCandidates(services.database)).toEqual([]);
});

it('keeps a draft that holds invalid input', () => {
  const values = {
    ...convertToFormValues(buildBakeLog()),
    title: '',
    hydrationPct: 120,
    roomTempC: NaN,
  };

  saveBakeLogDraft(services.database, { path: PATH, values });

  expect(listBakeLogDrafts(services.database)[0].values).toEqual({ ...values, roomTempC: null });
});

it('deletes the photos of a discarded draft', async () => {
  await createDraftWithPhoto();

  discardDraft(services, PATH);

  expect(listFiles()).toEqual([]);
});

it('keeps the saved photos when an edit is discarded', async () => {
  const { bakeLog, fileName } = await createEntryWithPhoto();
  saveBakeLogDraft(services.database, { path: PATH, values: convertToFormValues(bakeLog) });

  discardDraft(services, PATH);

  expect(listFiles()).toEqual([fileName]);
});

it('copies a later rating into the draft of an interrupted edit', () => {
  const bakeLog = buildBakeLog({ crumbRating: null });
  saveBakeLogDraft(services.database, { path: PATH, values: convertToFormValues(bakeLog) });

  rateBakeLog(services, bakeLog, 'crumbRating', 5);

  expect(listBakeLogDrafts(services.database)[0].values.crumbRating).toBe(5);
});

it('deletes a photo that an edit removes', async () => {
  const { bakeLog } = await createEntryWithPhoto();

  submit({ ...bakeLog, photos: [] });

  expect(listFiles()).toEqual([]);
});

it('keeps the draft and its photo when the limit blocks the save', async () => {
  addBakeLogs(services.database, 10);
  const { bakeLog, fileName } = await createDraftWithPhoto();

  expect(() => submit(bakeLog)).toThrow('free limit');

  expect(listBakeLogDrafts(services.database)).toHaveLength(1);
  expect(listFiles()).toEqual([fileName]);
});

it('rolls an edit back when a later write of the save fails', async () => {
  const { bakeLog, fileName } = await createEntryWithPhoto();
  services.database.orm.run(
    "CREATE TRIGGER disk_full BEFORE UPDATE ON stored_values BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  expect(() => submit({ ...bakeLog, photos: [] })).toThrow();

  expect(findBakeLog(services.database, bakeLog.id)).toEqual(bakeLog);
  expect(listFiles()).toEqual([fileName]);
});

it('keeps a photo that another entry also uses', async () => {
  const { bakeLog, fileName } = await createEntryWithPhoto();
  saveBakeLog(services.database, { ...bakeLog, id: 'copy' });

  removeBakeLog(services, bakeLog).deletePhotos();

  expect(listFiles()).toEqual([fileName]);
});

it('deletes only its own photos when Undo expires', async () => {
  const { bakeLog } = await createEntryWithPhoto();
  const deletion = removeBakeLog(services, bakeLog);
  const importingFileName = await importPickedPhoto(services, 'file:///other.heic');

  deletion.deletePhotos();

  expect(listFiles()).toEqual([importingFileName]);
});

describe('deleting an entry with an interrupted edit', () => {
  async function deleteEditedEntry() {
    const { bakeLog } = await createEntryWithPhoto();
    await createDraftWithPhoto();
    return removeBakeLog(services, bakeLog);
  }

  it('deletes the draft', async () => {
    await deleteEditedEntry();

    expect(listBakeLogDrafts(services.database)).toEqual([]);
  });

  it('deletes the photos of both when Undo expires', async () => {
    (await deleteEditedEntry()).deletePhotos();

    expect(listFiles()).toEqual([]);
  });

  it('restores the draft on Undo', async () => {
    (await deleteEditedEntry()).undo();

    expect(listBakeLogDrafts(services.database)).toMatchObject([{ path: PATH }]);
  });
});

describe('at launch', () => {
  it('deletes the photos of an entry whose Undo was interrupted by a kill', async () => {
    removeBakeLog(services, (await createEntryWithPhoto()).bakeLog);

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([]);
  });

  it('keeps the photos of an entry that Undo restored', async () => {
    const { bakeLog, fileName } = await createEntryWithPhoto();
    removeBakeLog(services, bakeLog).undo();

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([fileName]);
  });

  it('deletes a photo that never reached a draft', async () => {
    await importPickedPhoto(services, 'file:///picked.heic');

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([]);
  });

  it('keeps the photos of a draft', async () => {
    const { fileName } = await createDraftWithPhoto();

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([fileName]);
  });

  it('keeps the photo of a dough check', async () => {
    const photoFileName = await importPickedPhoto(services, 'file:///dough.heic');
    saveBake(services.database, buildBake());
    saveDoughCheck(services.database, buildDoughCheck({ photoFileName }));

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([photoFileName]);
  });

  it('keeps a photo that was never a deletion candidate', async () => {
    await services.photoStorage.writeBytes('untracked.jpg', new Uint8Array(1));

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual(['untracked.jpg']);
  });

  it('retries a deletion that failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { bakeLog } = await createEntryWithPhoto();
    services.photoStorage.deletePhoto.mockImplementationOnce(() => {
      throw new Error('File is locked');
    });
    removeBakeLog(services, bakeLog).deletePhotos();

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([]);
  });
});
