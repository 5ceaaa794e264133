import { addBakeLogs, buildBakeLog } from '@test/fixtures/bakeLogs';
import { createTestServices } from '@test/testServices';

import { listBakeLogDrafts, saveBakeLogDraft } from '@/db/bakeLogDraftRepository';
import { findBakeLog, saveBakeLog } from '@/db/bakeLogRepository';
import { listDeletionCandidates } from '@/db/photoDeletionRepository';
import { convertToFormValues } from '@/domain/journal/bakeLogForm';

import { discardDraft, importJournalPhoto, removeBakeLog, submitBakeLog } from './bakeLogActions';
import { deleteUnusedPhotos } from './photoCleanup';

const PATH = '/log-bake';

let services;

beforeEach(() => {
  services = createTestServices();
});

const listFiles = () => services.photoStorage.listFileNames();
const submit = (bakeLog) => submitBakeLog(services, { path: PATH, bakeLog, isPro: false });

async function createDraftWithPhoto() {
  const fileName = await importJournalPhoto(services, 'file:///picked.heic');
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
  const importingFileName = await importJournalPhoto(services, 'file:///other.heic');

  deletion.deletePhotos();

  expect(listFiles()).toEqual([importingFileName]);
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
    await importJournalPhoto(services, 'file:///picked.heic');

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([]);
  });

  it('keeps the photos of a draft', async () => {
    const { fileName } = await createDraftWithPhoto();

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual([fileName]);
  });

  it('keeps photos that a dough check or an import wrote', async () => {
    await services.photoStorage.importPhoto('file:///dough.heic', 'dough.jpg');
    await services.photoStorage.writeBytes('imported.jpg', new Uint8Array(1));

    deleteUnusedPhotos(services);

    expect(listFiles()).toEqual(['dough.jpg', 'imported.jpg']);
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
