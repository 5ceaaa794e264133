import { grantPro } from '@test/fixtures/entitlement';
import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

it('hides priority support on the free tier', async () => {
  await renderApp(createTestServices(), '/settings');

  expect(screen.queryByRole('button', { name: /^Priority support/ })).toBeNull();
});

it('writes to the priority address for Pro', async () => {
  const { system } = await renderApp(grantPro(createTestServices()), '/settings');

  await press(/^Priority support/);

  expect(system.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:priority@example\.com\?subject=Ovenward/),
  );
});

it('shows the address when the phone has no mail app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { system } = await renderApp(createTestServices(), '/settings');
  system.openUrl.mockRejectedValue(new Error('No handler for mailto'));

  await press(/^Email us/);

  expect(screen.getByText(/Write to us at support@example.com/)).toBeOnTheScreen();
});
