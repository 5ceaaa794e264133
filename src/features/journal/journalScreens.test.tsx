import { addBakeLogs, buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildFinishedBake } from '@test/fixtures/bakes';
import { buildDoughCheck } from '@test/fixtures/doughChecks';
import { grantPro } from '@test/fixtures/entitlement';
import { advanceTimers, press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from 'expo-router/testing-library';

import { findBakeLog, saveBakeLog } from '@/db/bakeLogRepository';
import { saveBake } from '@/db/bakeRepository';
import { saveDoughCheck } from '@/db/doughCheckRepository';

const PHOTOS = [
  { fileName: 'crumb.jpg', caption: 'The crumb' },
  { fileName: 'ear.jpg', caption: 'The ear' },
];

function createServicesWithEntries(...bakeLogs) {
  const services = createTestServices();
  for (const bakeLog of bakeLogs) {
    saveBakeLog(services.database, bakeLog);
    for (const { fileName } of bakeLog.photos)
      services.photoStorage.files.set(fileName, new Uint8Array(1));
  }
  return services;
}

async function deleteEntryWithPhotos() {
  const services = await renderApp(
    createServicesWithEntries(buildBakeLog({ photos: PHOTOS })),
    '/journal',
  );
  await press(/^Country loaf/);
  await press('More actions');
  await press('Delete entry');
  return services;
}

describe('the journal', () => {
  it('opens Log bake from its empty state', async () => {
    await renderApp(createTestServices(), '/journal');

    await press('Log your first bake');

    expect(screen.getByRole('heading', { name: 'Log bake' })).toBeOnTheScreen();
  });

  it('shows each month with its count and average', async () => {
    const services = createServicesWithEntries(
      buildBakeLog(),
      buildBakeLog({ id: 'log-2', crumbRating: 5 }),
    );

    await renderApp(services, '/journal');

    expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
    expect(screen.getByText('2 bakes · average 4.5')).toBeOnTheScreen();
  });

  it('pages the chart back to earlier months', async () => {
    const may = buildBakeLog({
      id: 'may',
      bakedAt: Date.parse('2026-05-09T09:00'),
      crumbRating: 2,
    });
    await renderApp(createServicesWithEntries(may, buildBakeLog()), '/journal');

    await press('Earlier months');

    expect(screen.getByRole('img', { name: /May 2026: 1 bake · average 2/ })).toBeOnTheScreen();
  });

  it('replaces the first selected entry with a third', async () => {
    const services = createTestServices();
    addBakeLogs(services.database, 3);
    await renderApp(services, '/journal');
    await press('Compare');

    for (const name of [/^Loaf 1/, /^Loaf 2/, /^Loaf 3/]) await press(name, 'checkbox');

    expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName(/^Loaf 1/);
  });

  it('ends the selection when the baker leaves the tab', async () => {
    await renderApp(
      createServicesWithEntries(buildBakeLog(), buildBakeLog({ id: 'log-2' })),
      '/journal',
    );
    await press('Compare');

    await press('Today', 'tab');
    await press('Journal', 'tab');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('offers a finished bake that has no entry', async () => {
    const services = createTestServices();
    saveBake(services.database, buildFinishedBake({ startAt: Date.parse('2027-01-08T13:10') }));
    await renderApp(services, '/journal');

    await press(/^Country loaf, Out of the oven 4 h ago/);

    expect(screen.getByDisplayValue('Country loaf')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  it('saves a rating given later', async () => {
    const services = createServicesWithEntries(buildBakeLog({ crumbRating: null }));
    await renderApp(services, '/journal/log-1');

    await press('Crumb: 5 of 5', 'radio');

    expect(findBakeLog(services.database, 'log-1').crumbRating).toBe(5);
  });

  it('pages through its photos in the viewer', async () => {
    await renderApp(createServicesWithEntries(buildBakeLog({ photos: PHOTOS })), '/journal/log-1');

    await press(/^View photo 1/);
    await press('Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('shows a placeholder for a missing photo', async () => {
    const services = createServicesWithEntries(buildBakeLog({ photos: PHOTOS }));
    services.photoStorage.deletePhoto('ear.jpg');

    await renderApp(services, '/journal/log-1');

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });

  it('shows a dough check of its bake', async () => {
    const services = createTestServices();
    saveBake(services.database, buildFinishedBake());
    saveDoughCheck(services.database, buildDoughCheck());
    saveBakeLog(services.database, buildBakeLog({ bakeId: 'bake-1' }));
    await renderApp(services, '/journal/log-1');

    await press(/^Perfect, .* 60% confidence$/);

    expect(screen.getByText('Some bubbles.')).toBeOnTheScreen();
  });

  it('is shared as a PDF from its menu', async () => {
    const services = grantPro(
      createServicesWithEntries(buildBakeLog({ notes: 'Nutty and sweet' })),
    );
    await renderApp(services, '/journal/log-1');

    await press('More actions');
    await press('Export PDF');
    await advanceTimers(100);

    expect(services.printer.printToFile.mock.lastCall[1]).toContain('Nutty and sweet');
    expect(services.sharing.shareFile.mock.lastCall[0].name).toBe('Country loaf.pdf');
  });

  it('opens the paywall when a free baker exports a PDF', async () => {
    await renderApp(createServicesWithEntries(buildBakeLog()), '/journal/log-1');

    await press('More actions');
    await press('Export PDF');

    expect(screen).toHavePathnameWithParams('/paywall?reason=pdfExport');
  });

  it('opens Plan on Bake again', async () => {
    await renderApp(
      createServicesWithEntries(buildBakeLog({ notes: 'More steam' })),
      '/journal/log-1',
    );

    await press('Bake again');

    expect(screen).toHavePathnameWithParams('/plan?bakeLogId=log-1');
  });

  it('is restored with its photos by Undo', async () => {
    const services = await deleteEntryWithPhotos();

    await press('Undo');
    await advanceTimers(10_000);

    expect(screen.getByRole('button', { name: /^Country loaf/ })).toBeOnTheScreen();
    expect(services.photoStorage.listFileNames()).toEqual(['crumb.jpg', 'ear.jpg']);
  });

  it('has its photos deleted once Undo has expired', async () => {
    const services = await deleteEntryWithPhotos();

    await advanceTimers(10_000);

    expect(services.photoStorage.listFileNames()).toEqual([]);
  });

  it('has its photos deleted at the next launch after a kill during Undo', async () => {
    const services = await deleteEntryWithPhotos();
    screen.unmount();

    await renderApp(services);

    expect(services.photoStorage.listFileNames()).toEqual([]);
  });

  it('shows the missing state for an unknown id', async () => {
    await renderApp(createTestServices(), '/journal/log-1');

    expect(screen.getByRole('heading', { name: 'This entry is gone' })).toBeOnTheScreen();
  });
});
