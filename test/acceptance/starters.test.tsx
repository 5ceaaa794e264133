import { getSaturdayAt } from '@test/fixtures/bakes';
import { insertStarter } from '@test/fixtures/starters';
import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

it('acceptance check 1: Starters is empty on first launch', async () => {
  await renderApp(createTestServices(), '/starters');

  expect(screen.getByText('No starters yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a starter' })).toBeOnTheScreen();
});

it('acceptance check 5: deleting a feeding updates the starter', async () => {
  const services = createTestServices();
  insertStarter(services.database, {}, [
    { fedAt: getSaturdayAt('08:10'), riseRatio: 2 },
    { fedAt: getSaturdayAt('08:10') - DAY_MS, riseRatio: 1.2 },
  ]);
  await renderApp(services, '/starters/starter-1');
  expect(screen.getByRole('img', { name: /^Health score 80 / })).toBeOnTheScreen();

  await press(/^Yesterday 08:10/);
  await press('Delete feeding');
  await press('Delete');

  expect(screen.getAllByRole('button', { name: /1:2:2/ })).toHaveLength(1);
  expect(screen.getByRole('img', { name: /^Health score 100 / })).toBeOnTheScreen();
});

it('acceptance check 7: the starter limit opens the paywall', async () => {
  const services = createTestServices();
  insertStarter(services.database);
  await renderApp(services, '/starters');

  await press('Add');

  expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
});
