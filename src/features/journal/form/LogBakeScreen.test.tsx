import { addBakeLogs, buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildFinishedBake } from '@test/fixtures/bakes';
import { advanceTimers, fillField, press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listBakeLogDrafts } from '@/db/bakeLogDraftRepository';
import { countBakeLogs, listRecentBakeLogs, saveBakeLog } from '@/db/bakeLogRepository';
import { saveBake } from '@/db/bakeRepository';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openForm(path = '/log-bake') {
  await renderApp(services, '/journal');
  act(() => router.navigate(path));
  await advanceTimers();
}

async function pickFromLibrary(...uris) {
  services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'picked', uris });
  await press('From library');
}

async function closeTopSheet() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await advanceTimers();
}

async function restartApp(path = '/') {
  screen.unmount();
  await renderApp(services, path);
}

const getSavedEntry = () => listRecentBakeLogs(services.database, 1)[0];

describe('saving', () => {
  it('saves a finished bake with one tap', async () => {
    saveBake(services.database, buildFinishedBake());
    await openForm('/log-bake?bakeId=bake-1');

    await press('Save to journal');

    expect(getSavedEntry()).toMatchObject({
      bakeId: 'bake-1',
      title: 'Country loaf',
      bulkMinutes: 300,
    });
    expect(screen.getByRole('button', { name: /^Country loaf, Jan 10/ })).toBeOnTheScreen();
  });

  it('saves typed values and ratings', async () => {
    await openForm();

    await fillField('Title', 'Miche');
    await fillField('Bulk hours', '5,5');
    await press('Crust: 3 of 5', 'radio');
    await press('Save to journal');

    expect(getSavedEntry()).toMatchObject({
      title: 'Miche',
      bulkMinutes: 330,
      crumbRating: null,
      crustRating: 3,
    });
  });

  it('edits the existing entry of a bake', async () => {
    saveBake(services.database, buildFinishedBake());
    saveBakeLog(services.database, buildBakeLog({ bakeId: 'bake-1' }));
    await openForm('/log-bake?bakeId=bake-1');

    await fillField('Tasting notes', 'Tangy');
    await press('Save');

    expect(listRecentBakeLogs(services.database, 2)).toEqual([
      buildBakeLog({ bakeId: 'bake-1', notes: 'Tangy' }),
    ]);
  });

  it('makes one entry on a double tap', async () => {
    await openForm();
    await fillField('Title', 'Miche');

    fireEvent.press(screen.getByRole('button', { name: 'Save to journal' }));
    await press('Save to journal');

    expect(countBakeLogs(services.database)).toBe(1);
  });

  it('leaves no draft behind', async () => {
    await openForm();
    await fillField('Title', 'Miche');

    await press('Save to journal');
    await advanceTimers(1000);

    expect(listBakeLogDrafts(services.database)).toEqual([]);
  });

  it('shows errors beside invalid fields', async () => {
    await openForm();

    await fillField('Hydration', '120');
    await press('Save to journal');

    expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
    expect(screen.getByText('Enter 50% to 100%')).toBeOnTheScreen();
    expect(countBakeLogs(services.database)).toBe(0);
  });

  it('keeps the form when the write fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await openForm();
    await fillField('Title', 'Miche');
    services.database.orm.run('PRAGMA query_only = ON');

    await press('Save to journal');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Miche')).toBeOnTheScreen();
  });
});

describe('at the free limit', () => {
  beforeEach(async () => {
    addBakeLogs(services.database, 10);
    await openForm();
    await fillField('Title', 'Miche');
    await press('Save to journal');
  });

  it('keeps the form when the paywall is closed', async () => {
    await closeTopSheet();

    expect(screen.getByDisplayValue('Miche')).toBeOnTheScreen();
    expect(countBakeLogs(services.database)).toBe(10);
  });

  it('completes the save after a purchase', async () => {
    await advanceTimers(2000);
    await press('Subscribe');
    await advanceTimers(2000);

    expect(getSavedEntry().title).toBe('Miche');
  });
});

describe('photos', () => {
  it('keeps a caption with its photo when the cover changes', async () => {
    await openForm();
    await fillField('Title', 'Miche');
    await pickFromLibrary('first', 'second');
    await fillField('Caption 2', 'The ear');

    await press('Options for photo 2');
    await press('Use as cover');
    await press('Save to journal');

    const [first, second] = services.photoStorage.listFileNames();
    expect(getSavedEntry().photos).toEqual([
      { fileName: second, caption: 'The ear' },
      { fileName: first, caption: '' },
    ]);
  });

  it('disables saving until the picker has delivered its photos', async () => {
    await openForm();
    services.photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => undefined));

    await press('From library');

    expect(screen.getByRole('button', { name: 'Save to journal' })).toBeDisabled();
  });

  it('stops at six', async () => {
    await openForm();

    await pickFromLibrary(...'abcdefg');

    expect(services.photoStorage.listFileNames()).toHaveLength(6);
    expect(screen.queryByRole('button', { name: 'From library' })).toBeNull();
  });

  it('adds the other photos when one fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await openForm();
    services.photoStorage.importPhoto.mockRejectedValueOnce(new Error('Cannot decode'));

    await pickFromLibrary('corrupt', 'valid');

    expect(screen.getByText(/^Couldn’t add a photo/)).toBeOnTheScreen();
    expect(screen.getByText('Photos · 1 of 6')).toBeOnTheScreen();
  });

  it('deletes the file of a removed unsaved photo', async () => {
    await openForm();
    await pickFromLibrary('first');

    await press('Options for photo 1');
    await press('Remove photo');

    expect(services.photoStorage.listFileNames()).toEqual([]);
  });

  it('deletes the files of a discarded form', async () => {
    await openForm();
    await pickFromLibrary('first');

    await closeTopSheet();
    await press('Discard');

    expect(services.photoStorage.listFileNames()).toEqual([]);
  });

  it('deletes a photo whose import ends after the form was discarded', async () => {
    await openForm();
    services.photoStorage.importPhoto.mockImplementationOnce(async (_, fileName) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      services.photoStorage.files.set(fileName, new Uint8Array(1));
    });
    await pickFromLibrary('slow');

    await closeTopSheet();
    await press('Discard');
    await advanceTimers(500);

    expect(services.photoStorage.listFileNames()).toEqual([]);
  });

  it('explains a denied camera and links to the settings', async () => {
    await openForm();
    services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'cameraDenied' });

    await press('Take photo');
    await press('Open settings');

    expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('after a kill', () => {
  it('reopens the form with its text, its photos and the interrupted pick', async () => {
    await openForm();
    await pickFromLibrary('first');
    await fillField('Tasting notes', 'Nutty');
    services.photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => undefined));
    await press('Take photo');
    services.photoPicker.pendingUris = ['second'];

    await restartApp();

    expect(screen.getByDisplayValue('Nutty')).toBeOnTheScreen();
    expect(screen.getByText('Photos · 2 of 6')).toBeOnTheScreen();
    expect(services.photoStorage.listFileNames()).toHaveLength(2);
  });

  it('offers the draft in the journal', async () => {
    await openForm();
    await fillField('Title', 'Miche');
    await advanceTimers(1000);
    await restartApp('/journal');

    await press(/^Miche, Not saved yet/);

    expect(screen.getByDisplayValue('Miche')).toBeOnTheScreen();
  });
});
