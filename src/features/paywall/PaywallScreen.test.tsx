import { grantPro } from '@test/fixtures/entitlement';
import { advanceTimers, press, renderApp } from '@test/renderApp';
import { createTestServices, TEST_NOW } from '@test/testServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS } from '@/domain/time';
import { getIsPro } from '@/state/entitlementStore';

let services;

beforeEach(() => {
  services = createTestServices();
});

function getSubscribeButton() {
  return screen.getByRole('button', { name: 'Subscribe' });
}

describe('the offer', () => {
  it('opens on its reason', async () => {
    await renderApp(services, '/paywall?reason=bakeLogs');

    expect(screen.getByText(/Your 10 free journal entries are in use/)).toBeOnTheScreen();
  });

  it('shows the general text for an unknown reason', async () => {
    await renderApp(services, '/paywall?reason=unknown');

    expect(screen.getByText(/Free holds 5 recipes, 10 journal entries/)).toBeOnTheScreen();
  });

  it('preselects the yearly package, with its price, period and saving', async () => {
    await renderApp(services, '/paywall');

    expect(screen.getByRole('radio', { name: 'Yearly, $19.99 a year, Save 44%' })).toBeChecked();
  });

  it('lists Lock Screen widgets on iOS only', async () => {
    await renderApp(services, '/paywall');

    expect(screen.queryAllByText('Lock Screen widgets')).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
  });

  it.each([
    ['Terms of use', 'When Pro ends'],
    ['Privacy policy', 'Deleting your data'],
  ])('links to the %s', async (linkLabel, expectedHeading) => {
    await renderApp(services, '/paywall');

    await press(linkLabel);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('without prices', () => {
  it('disables Subscribe while they load', async () => {
    services.billing.availability = 'unresponsive';

    await renderApp(services, '/paywall');

    expect(screen.getByText('Fetching prices')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  it('says that the store is unavailable when the query fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    services.billing.availability = 'unavailable';

    await renderApp(services, '/paywall');

    expect(screen.getByText('The store isn’t answering')).toBeOnTheScreen();
  });

  it('says that the store is unavailable when it lists no product', async () => {
    services.billing.getPackages = async () => [];

    await renderApp(services, '/paywall');

    expect(screen.getByText('The store isn’t answering')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    services.network.isConnected = false;

    await renderApp(services, '/paywall');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('loads them on Try again', async () => {
    services.network.isConnected = false;
    await renderApp(services, '/paywall');
    services.network.isConnected = true;

    await press('Try again');

    expect(getSubscribeButton()).toBeEnabled();
  });

  it('loads them on return to the foreground', async () => {
    services.network.isConnected = false;
    await renderApp(services, '/paywall');
    services.network.isConnected = true;

    act(() => services.system.emitForeground());
    await advanceTimers();

    expect(getSubscribeButton()).toBeEnabled();
  });
});

describe('a purchase', () => {
  it('buys the selected package', async () => {
    const purchase = jest.spyOn(services.billing, 'purchase');
    await renderApp(services, '/paywall');
    await press(/^Monthly/, 'radio');

    await press('Subscribe');

    expect(purchase).toHaveBeenCalledWith('pro_monthly');
  });

  it('unlocks Pro at once', async () => {
    await renderApp(services, '/paywall');

    await press('Subscribe');

    expect(getIsPro()).toBe(true);
    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });

  it('is sent once for a double tap', async () => {
    const purchase = jest.spyOn(services.billing, 'purchase');
    await renderApp(services, '/paywall');
    const button = getSubscribeButton();

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTimers();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancelled', /Cancelled. Nothing has changed/],
    ['notAllowed', /The store declined/],
    ['networkError', /No connection/],
    ['storeUnavailable', /Try again in a moment/],
    ['failed', /That didn’t go through/],
    ['pending', /Waiting for your payment/],
  ])('says so and grants nothing when the outcome is %s', async (outcome, expectedText) => {
    services.billing.purchaseOutcome = outcome;
    await renderApp(services, '/paywall');

    await press('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getIsPro()).toBe(false);
  });

  it('unlocks Pro when a pending payment is approved', async () => {
    services.billing.purchaseOutcome = 'pending';
    await renderApp(services, '/paywall');
    await press('Subscribe');

    act(() => services.billing.setSubscribed(true));
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  it('says when the account has no subscription', async () => {
    await renderApp(services, '/paywall');

    await press('Restore');

    expect(screen.getByText(/No active Pro subscription/)).toBeOnTheScreen();
  });

  it('is not sent offline', async () => {
    const restore = jest.spyOn(services.billing, 'restore');
    services.network.isConnected = false;
    await renderApp(services, '/paywall');

    await press('Restore');

    expect(restore).not.toHaveBeenCalled();
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  it('can open the store’s subscription page', async () => {
    await renderApp(grantPro(services), '/paywall');

    await press('Manage subscription');

    expect(services.system.openUrl).toHaveBeenCalledWith(services.billing.managementUrl);
  });

  describe('after 8 days offline', () => {
    beforeEach(async () => {
      grantPro(services).network.isConnected = false;
      services.clock.setNow(TEST_NOW + 8 * DAY_MS);
      await renderApp(services, '/paywall');
    });

    it('is told not to pay again', () => {
      expect(screen.getByText(/no need to pay again/)).toBeOnTheScreen();
    });

    it('regains Pro on Try again', async () => {
      services.network.isConnected = true;

      await press('Try again');

      expect(getIsPro()).toBe(true);
    });
  });
});
