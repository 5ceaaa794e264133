import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

import { getStoredSettings } from '@/db/settingsRepository';

it('stores a changed unit', async () => {
  const { database } = await renderApp(createTestServices(), '/settings');

  await press('Ounces', 'radio');

  expect(getStoredSettings(database)).toEqual({ units: 'imperial' });
});

it('takes the first-launch units from the system', async () => {
  const services = createTestServices();
  Object.assign(services.system.preferences, { units: 'imperial', tempScale: 'fahrenheit' });

  await renderApp(services, '/settings');

  expect(screen.getByRole('radio', { name: 'Ounces' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

it('translates the screen when the language changes', async () => {
  await renderApp(createTestServices(), '/settings');

  await press('Language, System');
  await press('繁體中文', 'radio');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('applies the theme to native views', async () => {
  const { system } = await renderApp(createTestServices(), '/settings');

  await press('Dark', 'radio');

  expect(system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('plays no haptic while haptics are off', async () => {
  const { haptics } = await renderApp(createTestServices(), '/settings');
  await press('Haptics', 'switch');
  haptics.play.mockClear();

  await press('Ounces', 'radio');

  expect(haptics.play).not.toHaveBeenCalled();
});

it('reports a failed write and keeps the setting', async () => {
  const { database } = await renderApp(createTestServices(), '/settings');
  jest.spyOn(console, 'error').mockImplementation();
  database.orm.run('PRAGMA query_only = ON');

  await press('Ounces', 'radio');

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Grams' })).toBeChecked();
});
