import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

import { getIsPro } from '@/state/entitlementStore';

async function launchReinstall() {
  const services = createTestServices();
  services.billing.hasPriorPurchase = true;
  await renderApp(services, '/settings');
  expect(getIsPro()).toBe(false);
}

it('acceptance check 12: Restore in Settings unlocks Pro', async () => {
  await launchReinstall();

  await press('Restore purchase');

  expect(getIsPro()).toBe(true);
  expect(screen.getByRole('button', { name: /^Priority support/ })).toBeOnTheScreen();
});

it('acceptance check 12: Restore on the paywall unlocks Pro', async () => {
  await launchReinstall();
  await press('See Ovenward Pro');

  await press('Restore');

  expect(getIsPro()).toBe(true);
  expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
});
