import { grantPro } from '@test/fixtures/entitlement';
import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from 'expo-router/testing-library';

describe('the widget settings', () => {
  it('open from Settings with examples', async () => {
    await renderApp(createTestServices(), '/settings');
    await press(/^Widgets and live countdown/);
    const name = 'Example: Country loaf, Fold 3 of 4 · 10:00';
    expect(screen.getAllByRole('img', { name })).toHaveLength(3);
  });

  it('switch the live countdown off', async () => {
    const services = await renderApp(createTestServices(), '/widgets');
    await press('Show during a bake', 'switch');
    expect(services.widgets.lastPublication.isLiveCountdownOn).toBe(false);
  });

  it('say when the phone blocks the live countdown', async () => {
    const services = createTestServices();
    services.widgets.isLiveCountdownBlocked = true;
    await renderApp(services, '/widgets');
    expect(screen.getByText(/^Turn on Live Activities/)).toBeOnTheScreen();
  });

  it('retry a failed publication', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const services = await renderApp(createTestServices(), '/widgets');
    services.widgets.publish.mockRejectedValueOnce(new Error('App Group unavailable'));
    await press('Show during a bake', 'switch');
    await press('Try again');
    expect(screen.queryByText('Widgets didn’t update')).toBeNull();
  });

  it('open the paywall for a free baker', async () => {
    await renderApp(createTestServices(), '/widgets');
    await press('Unlock with Pro');
    expect(screen).toHavePathnameWithParams('/paywall?reason=lockScreenWidgets');
  });

  it('show a Pro baker how to add a Lock Screen widget', async () => {
    await renderApp(grantPro(createTestServices()), '/widgets');
    expect(screen.getByText('Tap the space under the clock.')).toBeOnTheScreen();
  });

  it('ask an Android launcher to add the widget', async () => {
    const services = createTestServices();
    services.widgets.platform = 'android';
    await renderApp(services, '/widgets');
    await press('Add to Home Screen');
    expect(services.widgets.requestPin).toHaveBeenCalled();
  });
});
