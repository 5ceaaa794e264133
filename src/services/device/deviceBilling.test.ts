import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createDeviceBilling } from './deviceBilling';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const PURCHASE = { productId: 'pro_yearly', state: 'purchased', isVerified: true };
const UNACKNOWLEDGED_PURCHASE = { ...PURCHASE, acknowledgementToken: 'token' };

let store;

beforeEach(() => {
  store = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(async () => []),
    acknowledgePurchase: jest.fn(async () => undefined),
    addListener: jest.fn(),
  };
  requireNativeModule.mockReturnValue(store);
});

function createStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

it('gives each product its period', async () => {
  store.getProducts.mockResolvedValue([{ id: 'pro_yearly' }, { id: 'pro_monthly' }]);

  expect(await createDeviceBilling().getPackages()).toEqual([
    { id: 'pro_yearly', period: 'yearly' },
    { id: 'pro_monthly', period: 'monthly' },
  ]);
});

describe('purchase', () => {
  it.each([
    ['a verified purchase', 'purchased', PURCHASE],
    ['a pending payment', 'pending', { ...PURCHASE, state: 'pending' }],
    ['an invalid signature', 'failed', { ...PURCHASE, isVerified: false }],
    ['an unspecified state', 'failed', { ...PURCHASE, state: 'unspecified' }],
  ])('reports %s as %s', async (_description, expectedOutcome, purchase) => {
    store.purchase.mockResolvedValue([purchase]);

    expect(await createDeviceBilling().purchase('pro_yearly')).toBe(expectedOutcome);
  });

  it.each([
    ['STOREKIT_USER_CANCELLED', 'cancelled'],
    ['STOREKIT_NETWORK_ERROR', 'networkError'],
    ['STOREKIT_NOT_AVAILABLE_IN_STOREFRONT', 'storeUnavailable'],
    ['STOREKIT_PRODUCT_UNAVAILABLE', 'storeUnavailable'],
    ['STOREKIT_PURCHASE_NOT_ALLOWED', 'notAllowed'],
    ['PLAY_USER_CANCELED', 'cancelled'],
    ['PLAY_NETWORK_ERROR', 'networkError'],
    ['PLAY_SERVICE_UNAVAILABLE', 'storeUnavailable'],
    ['PLAY_SERVICE_DISCONNECTED', 'storeUnavailable'],
    ['PLAY_ITEM_UNAVAILABLE', 'storeUnavailable'],
    ['PLAY_BILLING_UNAVAILABLE', 'notAllowed'],
  ])('reports %s as %s', async (code, expectedOutcome) => {
    store.purchase.mockRejectedValue(createStoreError(code));

    expect(await createDeviceBilling().purchase('pro_yearly')).toBe(expectedOutcome);
  });

  it('reports an unknown error as failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    store.purchase.mockRejectedValue(createStoreError('PLAY_ERROR'));

    expect(await createDeviceBilling().purchase('pro_yearly')).toBe('failed');
  });

  it('succeeds when the Play account already owns the subscription', async () => {
    store.purchase.mockRejectedValue(createStoreError('PLAY_ITEM_ALREADY_OWNED'));
    store.getPurchases.mockResolvedValue([PURCHASE]);

    expect(await createDeviceBilling().purchase('pro_yearly')).toBe('purchased');
  });
});

describe('acknowledgement', () => {
  it('follows a purchase', async () => {
    store.purchase.mockResolvedValue([UNACKNOWLEDGED_PURCHASE]);

    await createDeviceBilling().purchase('pro_yearly');

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('follows a query that finds a purchase made outside the app', async () => {
    store.getPurchases.mockResolvedValue([UNACKNOWLEDGED_PURCHASE]);

    await createDeviceBilling().isPro();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it.each([
    ['pending', { state: 'pending' }],
    ['unverified', { isVerified: false }],
    ['acknowledged', { acknowledgementToken: null }],
  ])('skips a purchase that is %s', async (_description, overrides) => {
    store.getPurchases.mockResolvedValue([{ ...UNACKNOWLEDGED_PURCHASE, ...overrides }]);

    await createDeviceBilling().isPro();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('does not fail the purchase when it fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    store.purchase.mockResolvedValue([UNACKNOWLEDGED_PURCHASE]);
    store.acknowledgePurchase.mockRejectedValue(createStoreError('PLAY_NETWORK_ERROR'));

    expect(await createDeviceBilling().purchase('pro_yearly')).toBe('purchased');
  });
});

describe('isPro', () => {
  it.each([
    [true, 'a verified purchase', {}],
    [false, 'a pending payment', { state: 'pending' }],
    [false, 'an invalid signature', { isVerified: false }],
    [false, 'another product', { productId: 'other' }],
  ])('is %s for %s', async (expected, _description, overrides) => {
    store.getPurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }]);

    expect(await createDeviceBilling().isPro()).toBe(expected);
  });

  it('rejects when the query fails', async () => {
    store.getPurchases.mockRejectedValue(createStoreError('PLAY_SERVICE_DISCONNECTED'));

    await expect(createDeviceBilling().isPro()).rejects.toThrow('PLAY_SERVICE_DISCONNECTED');
  });

  it('does not ask for the App Store credentials', async () => {
    store.syncPurchases = jest.fn();

    await createDeviceBilling().isPro();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('queries after the App Store has synchronised', async () => {
    store.syncPurchases = async () => store.getPurchases.mockResolvedValue([PURCHASE]);

    expect(await createDeviceBilling().restore()).toBe('restored');
  });

  it('reports a dismissed sign-in as cancelled', async () => {
    store.syncPurchases = jest.fn().mockRejectedValue(createStoreError('STOREKIT_USER_CANCELLED'));

    expect(await createDeviceBilling().restore()).toBe('cancelled');
  });

  it('reports a pending payment', async () => {
    store.getPurchases.mockResolvedValue([{ ...PURCHASE, state: 'pending' }]);

    expect(await createDeviceBilling().restore()).toBe('pending');
  });

  it('reports an account without a subscription', async () => {
    expect(await createDeviceBilling().restore()).toBe('nothingToRestore');
  });
});

it('forwards changes from outside the app', () => {
  const listener = jest.fn();

  createDeviceBilling().onEntitlementChange(listener);

  expect(store.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
});

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions?package=com.example.ovenward'],
])('links to the subscriptions page on %s', (platform, expectedUrl) => {
  Platform.OS = platform;

  expect(createDeviceBilling().managementUrl).toBe(expectedUrl);
});
