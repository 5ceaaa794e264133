import type { Billing, BillingPackage, PurchaseOutcome } from '@/services/billing';
import type { Network } from '@/services/network';

const STORAGE_KEY = 'fakeBilling.isSubscribed';

const PACKAGES: BillingPackage[] = [
  { id: 'pro_monthly', period: 'monthly', priceText: '$2.99', priceMicros: 2_990_000 },
  { id: 'pro_yearly', period: 'yearly', priceText: '$19.99', priceMicros: 19_990_000 },
];

export interface FakeBilling extends Billing {
  /** `unresponsive` never answers, which holds a screen in its loading state. */
  availability: 'available' | 'unavailable' | 'unresponsive';
  purchaseOutcome: PurchaseOutcome;
  /** A purchase on the store account that this install finds only through `restore`. */
  hasPriorPurchase: boolean;
  /** Changes the subscription outside the app, as an approval or an expiry does. */
  setSubscribed: (isSubscribed: boolean) => void;
}

/** `storage` keeps the subscription across a reload of the preview. */
export function createFakeBilling(
  network: Network,
  storage?: Pick<Storage, 'getItem' | 'setItem'>,
): FakeBilling {
  const listeners = new Set<() => void>();
  let isSubscribed = storage?.getItem(STORAGE_KEY) === 'true';

  function saveSubscription(newValue: boolean): void {
    isSubscribed = newValue;
    storage?.setItem(STORAGE_KEY, String(newValue));
  }

  async function findFailure(): Promise<'networkError' | 'storeUnavailable' | null> {
    if (billing.availability === 'unresponsive') await new Promise(() => undefined);
    if (await network.isOffline()) return 'networkError';
    return billing.availability === 'unavailable' ? 'storeUnavailable' : null;
  }

  async function assertReachable(): Promise<void> {
    const failure = await findFailure();
    if (failure) throw new Error(`The fake store failed with ${failure}`);
  }

  const billing: FakeBilling = {
    availability: 'available',
    purchaseOutcome: 'purchased',
    hasPriorPurchase: false,
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    async getPackages() {
      await assertReachable();
      return PACKAGES;
    },
    async purchase() {
      const outcome = (await findFailure()) ?? billing.purchaseOutcome;
      if (outcome === 'purchased') saveSubscription(true);
      return outcome;
    },
    async restore() {
      const failure = await findFailure();
      if (failure) return failure;
      if (billing.hasPriorPurchase) saveSubscription(true);
      return isSubscribed ? 'restored' : 'nothingToRestore';
    },
    async isPro() {
      await assertReachable();
      return isSubscribed;
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setSubscribed(newValue) {
      saveSubscription(newValue);
      for (const listener of listeners) listener();
    },
  };
  return billing;
}
