import { buildBake, getSaturdayAt } from '@test/fixtures/bakes';
import { press } from '@test/renderApp';
import { renderWithBakes } from '@test/renderWithBakes';
import { screen } from 'expo-router/testing-library';

async function openFromBakeMenu() {
  const now = getSaturdayAt('15:21');
  const { services } = await renderWithBakes([buildBake({}, now)], now, '/bakes/bake-1');
  await press('More actions');
  await press(/^Kitchen mode/);
  return services;
}

it('keeps the screen on while it is open', async () => {
  const services = await openFromBakeMenu();

  expect(services.system.isScreenKeptOn).toBe(true);
});

it('lets the screen sleep after it closes', async () => {
  const services = await openFromBakeMenu();

  await press('Back');

  expect(services.system.isScreenKeptOn).toBe(false);
});

it('opens the method', async () => {
  const bake = buildBake({ recipe: { method: 'Bake dark.' } });
  await renderWithBakes([bake], getSaturdayAt('13:20'), '/kitchen/bake-1');

  await press('Method');

  expect(screen.getByText('Bake dark.')).toBeOnTheScreen();
});

it('shows the next step after Mark done', async () => {
  await renderWithBakes([buildBake()], getSaturdayAt('13:20'), '/kitchen/bake-1');

  await press('Mark done');

  expect(screen.getByRole('heading', { name: 'Autolyse' })).toBeOnTheScreen();
});
