import { storeSnapshot } from '@test/fixtures/backup';
import { grantPro } from '@test/fixtures/entitlement';
import { advanceTimers, press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from 'expo-router/testing-library';

const createSource = () => storeSnapshot(createTestServices());
const openSettings = (services = createTestServices()) => renderApp(services, '/settings');

describe('exporting', () => {
  it('shares the JSON export with a free baker', async () => {
    const services = await openSettings(createSource());

    await press(/^Export JSON/);

    expect(services.sharing.shareFile.mock.calls[0][0].name).toBe(
      'ovenward-export-2027-01-09.json',
    );
  });

  it('shares the chosen CSV file', async () => {
    const services = await openSettings(createSource());

    await press(/^Export CSV/);
    await press('Feedings, 1 row');

    expect(String(services.files.output)).toContain('Smells of apples');
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a missing photo and still shares the backup', async () => {
    const services = await openSettings(createSource());
    services.photoStorage.files.delete('crust.jpg');

    await press(/^Back up with photos/);
    expect(screen.getByRole('heading', { name: '1 photo is missing' })).toBeOnTheScreen();
    await press('Save backup');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('shows progress for a slow backup, and shares nothing after Cancel', async () => {
    const services = await openSettings(createSource());
    services.photoStorage.readBytes = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, new Uint8Array(1)));
    await press(/^Back up with photos/);
    await advanceTimers(1100);
    expect(screen.getByRole('progressbar', { name: 'Packing your backup' })).toBeOnTheScreen();

    await press('Cancel');
    await advanceTimers(1100);

    expect(screen.getByText('Cancelled. Nothing changed.')).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    expect(services.system.isScreenKeptOn).toBe(false);
  });

  it('advises on free space when the file cannot be written', async () => {
    const services = await openSettings();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    services.files.writeOutputFile = () => Promise.reject(new Error('ENOSPC'));

    await press(/^Export JSON/);

    expect(screen.getByText(/Check your phone has free space/)).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  it('opens the paywall for a free baker', async () => {
    const services = await openSettings(createSource());

    await press(/^Export PDF/);

    expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
    expect(services.printer.printToFile).not.toHaveBeenCalled();
    await press('Close');
  });

  it('shares the chosen bake without its missing photo', async () => {
    const services = await openSettings(grantPro(createSource()));
    services.photoStorage.files.delete('crumb.jpg');

    await press(/^Export PDF/);
    await press(/^Country loaf/);

    const [name, html] = services.printer.printToFile.mock.calls[0];
    expect(name).toBe('Country loaf.pdf');
    expect(html.match(/<figure/g)).toHaveLength(1);
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('shares the chosen starter', async () => {
    const services = await openSettings(grantPro(createSource()));

    await press(/^Export PDF/);
    await press('Starters', 'radio');
    await press(/^老面/);

    expect(services.sharing.shareFile.mock.calls[0][0].name).toBe('老面.pdf');
  });
});
