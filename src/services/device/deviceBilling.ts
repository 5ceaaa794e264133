import type { Billing } from '../billing';

export function createDeviceBilling(): Billing {
  const rejectQuery = (): Promise<never> => Promise.reject(new Error('No store is connected'));
  return {
    getPackages: rejectQuery,
    isPro: rejectQuery,
    purchase: () => Promise.resolve('storeUnavailable'),
    restore: () => Promise.resolve('storeUnavailable'),
    onEntitlementChange: () => () => undefined,
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  };
}
