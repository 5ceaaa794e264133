import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

import migrations from '@/db/migrations/statements.json';
import { getStoredSettings, updateSettings } from '@/db/settingsRepository';

async function renderWithUnsupportedDatabase() {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  updateSettings(services.database, { units: 'imperial' });
  services.database.orm.run('PRAGMA user_version = 999');
  return renderApp(services, '/settings');
}

it('explains a database that fails to open, and keeps its data', async () => {
  const { database } = await renderWithUnsupportedDatabase();

  expect(screen.getByRole('heading', { name: 'Your bakes didn’t load' })).toBeOnTheScreen();
  expect(getStoredSettings(database)).toEqual({ units: 'imperial' });
});

it('starts the app when a retry succeeds', async () => {
  const { database } = await renderWithUnsupportedDatabase();
  database.orm.run(`PRAGMA user_version = ${migrations.length}`);

  await press('Try again');

  expect(screen.getByRole('radio', { name: 'Ounces' })).toBeChecked();
});

it('shows the error screen when rendering throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  services.system.setColorScheme.mockImplementation(() => {
    throw new Error('setColorScheme failed');
  });

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'This screen fell flat' })).toBeOnTheScreen();
});

it('leads from an unknown route to Today', async () => {
  await renderApp(createTestServices(), '/no-such-route');

  await press('Take me back');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
