import { Platform } from 'react-native';

import {
  loadStoreBillingModule,
  type StorePurchase,
} from '../../../modules/store-billing/storeBillingModule';
import type { Billing, BillingFailure, BillingPackage, PurchaseOutcome } from '../billing';
import { getReleaseSettings } from '../releaseSettings';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, BillingFailure | 'cancelled'>> = {
  STOREKIT_USER_CANCELLED: 'cancelled',
  STOREKIT_NETWORK_ERROR: 'networkError',
  STOREKIT_NOT_AVAILABLE_IN_STOREFRONT: 'storeUnavailable',
  STOREKIT_PRODUCT_UNAVAILABLE: 'storeUnavailable',
  STOREKIT_PURCHASE_NOT_ALLOWED: 'notAllowed',
  PLAY_USER_CANCELED: 'cancelled',
  PLAY_NETWORK_ERROR: 'networkError',
  PLAY_SERVICE_UNAVAILABLE: 'storeUnavailable',
  PLAY_SERVICE_DISCONNECTED: 'storeUnavailable',
  PLAY_ITEM_UNAVAILABLE: 'storeUnavailable',
  // Play reports a declined payment and a restricted account with this code.
  PLAY_BILLING_UNAVAILABLE: 'notAllowed',
};

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

function convertError(error: unknown): BillingFailure | 'cancelled' {
  const outcome = OUTCOMES_BY_ERROR_CODE[getErrorCode(error)];
  if (!outcome) console.warn('The store returned an unexpected error', error);
  return outcome ?? 'failed';
}

export function createDeviceBilling(): Billing {
  const store = loadStoreBillingModule();
  const { monthlyProductId, yearlyProductId, playLicenseKey, androidPackage } =
    getReleaseSettings();
  const productIds = [monthlyProductId, yearlyProductId];

  /** Play refunds a purchase that stays unacknowledged for three days; each query tries again. */
  function acknowledgePurchase({ acknowledgementToken }: StorePurchase): void {
    if (!acknowledgementToken) return;
    store.acknowledgePurchase(acknowledgementToken).catch((error: unknown) => {
      console.warn('Acknowledging a purchase failed', error);
    });
  }

  /** Acknowledges the purchases that grant Pro, and returns the best state among `purchases`. */
  function processPurchases(purchases: StorePurchase[]): 'purchased' | 'pending' | null {
    const proPurchases = purchases.filter(({ productId }) => productIds.includes(productId));
    const granted = proPurchases.filter(
      ({ state, isVerified }) => state === 'purchased' && isVerified,
    );
    granted.forEach(acknowledgePurchase);
    if (granted.length > 0) return 'purchased';
    return proPurchases.some(({ state }) => state === 'pending') ? 'pending' : null;
  }

  async function queryPurchaseState(): Promise<'purchased' | 'pending' | null> {
    return processPurchases(await store.getPurchases(playLicenseKey));
  }

  async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    try {
      return processPurchases(await store.purchase(productId, playLicenseKey)) ?? 'failed';
    } catch (error) {
      if (getErrorCode(error) !== 'PLAY_ITEM_ALREADY_OWNED') throw error;
      return (await queryPurchaseState()) ?? 'failed';
    }
  }

  return {
    async getPackages() {
      const products = await store.getProducts(productIds);
      return products.map((product): BillingPackage => ({
        ...product,
        period: product.id === yearlyProductId ? 'yearly' : 'monthly',
      }));
    },
    purchase: (packageId) => purchaseProduct(packageId).catch(convertError),
    async restore() {
      try {
        await store.syncPurchases?.();
        const state = await queryPurchaseState();
        return state === 'purchased' ? 'restored' : (state ?? 'nothingToRestore');
      } catch (error) {
        return convertError(error);
      }
    },
    isPro: async () => (await queryPurchaseState()) === 'purchased',
    onEntitlementChange(listener) {
      const subscription = store.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
    managementUrl:
      Platform.OS === 'android'
        ? `https://play.google.com/store/account/subscriptions?package=${androidPackage}`
        : 'https://apps.apple.com/account/subscriptions',
  };
}
