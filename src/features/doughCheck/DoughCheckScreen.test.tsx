import { getSaturdayAt, getStep } from '@test/fixtures/bakes';
import { grantPro } from '@test/fixtures/entitlement';
import {
  createServicesInBulk,
  listChecks,
  openDoughCheck,
  submitPhoto,
} from '@test/openDoughCheck';
import { advanceTimers, press, renderApp, setClock } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { findBake } from '@/db/bakeRepository';
import { saveStoredValue } from '@/db/storedValueRepository';
import { PENDING_PICK_KEY } from '@/features/photos/pickPhotos';

function getShapeStep({ database }) {
  return getStep(findBake(database, 'bake-1'), 'shape');
}

it('retries after a restart with the values from when the photo was taken', async () => {
  const services = await openDoughCheck();
  services.network.isConnected = false;
  await press('50%', 'radio');
  await submitPhoto();
  screen.unmount();
  services.network.isConnected = true;
  await renderApp(services, '/bakes/bake-1');
  await setClock(services, '2027-01-09T19:05');

  await press(/^Not analysed yet/);
  await press('Retry');

  const [{ fields }] = services.doughCheckClient.analyzePhoto.mock.lastCall;
  expect(fields).toMatchObject({ stage: 'bulk', progressRatio: 0.9, risePct: 50 });
});

it('opens the paywall for a free baker', async () => {
  await renderApp(createServicesInBulk(), '/bakes/bake-1');

  await press('Check dough');

  expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
});

it('uploads nothing when the baker declines the consent', async () => {
  const services = await openDoughCheck({ hasConsent: false });
  await press('Take photo');

  await press('Cancel');

  expect(services.doughCheckClient.analyzePhoto).not.toHaveBeenCalled();
});

it('uploads after the baker consents', async () => {
  const services = await openDoughCheck({ hasConsent: false });
  await press('Take photo');

  await press('Agree and continue');

  expect(services.doughCheckClient.analyzePhoto).toHaveBeenCalledTimes(1);
});

it('shows the spinner for 30 s and then reports a timeout', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openDoughCheck({ mode: 'timeout' });
  await press('Take photo');

  await advanceTimers(29_900);
  expect(screen.getByText('Looking at your dough…')).toBeOnTheScreen();
  await advanceTimers(100);

  expect(screen.getByText("Couldn't analyse, try again")).toBeOnTheScreen();
});

it('reports a server failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openDoughCheck({ mode: 'failure' });

  await submitPhoto();

  expect(screen.getByText("Couldn't analyse, try again")).toBeOnTheScreen();
});

it('gives the retake advice for a rejected photo', async () => {
  await openDoughCheck({ mode: 'tooDark' });

  await submitPhoto();

  expect(screen.getByText(/The photo is too dark/)).toBeOnTheScreen();
});

it('keeps the photo when a retake is abandoned', async () => {
  const services = await openDoughCheck();
  services.network.isConnected = false;
  await submitPhoto();
  await press('New photo');

  await press('Close');

  expect(services.photoStorage.listFileNames()).toEqual([listChecks(services)[0].photoFileName]);
});

it('replaces a rejected photo with its retake', async () => {
  const services = await openDoughCheck({ mode: 'tooDark' });
  await submitPhoto();
  services.doughCheckClient.mode = 'perfect';
  await press('New photo');

  await submitPhoto();

  const checks = listChecks(services);
  expect(checks).toMatchObject([{ result: { verdict: 'perfect' } }]);
  expect(services.photoStorage.listFileNames()).toEqual([checks[0].photoFileName]);
});

it('advises freeing space when the photo cannot be stored', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await openDoughCheck();
  services.photoStorage.importPhoto.mockRejectedValueOnce(new Error('No space left on device'));

  await submitPhoto();

  expect(screen.getByText(/^Couldn’t add a photo/)).toBeOnTheScreen();
});

it('deletes a check with its photo', async () => {
  const services = await openDoughCheck();
  await submitPhoto();

  await press('Delete this check');
  await press('Delete');

  expect(listChecks(services)).toEqual([]);
  expect(services.photoStorage.listFileNames()).toEqual([]);
});

it.each([
  ['perfect', 'Shape now', '18:40'],
  ['under', 'Delay 30 min', '19:40'],
])('after a verdict of %s, %s moves shaping to %s', async (mode, buttonName, expectedTime) => {
  const services = await openDoughCheck({ mode });
  await submitPhoto();

  await press(buttonName);

  expect(getShapeStep(services).startAt).toBe(getSaturdayAt(expectedTime));
});

it('submits a photo and its answer after Android kills the app during the pick', async () => {
  const services = grantPro(createServicesInBulk());
  saveStoredValue(services.database, PENDING_PICK_KEY, '/dough-check?bakeId=bake-1&risePct=75');
  services.photoPicker.pendingUris.push('file:///cache/recovered.jpg');

  await renderApp(services);
  await advanceTimers(1000);

  expect(listChecks(services)).toMatchObject([
    { fields: { risePct: 75 }, result: { verdict: 'perfect' } },
  ]);
});
