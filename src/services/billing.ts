export type BillingPeriod = 'monthly' | 'yearly';

export interface BillingPackage {
  /** The store's product id. */
  id: string;
  period: BillingPeriod;
  /** The price per period as the store formats it, with the currency. */
  priceText: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
}

/** `notAllowed`: the store refuses, for example under parental controls. */
export type BillingFailure = 'networkError' | 'storeUnavailable' | 'notAllowed' | 'failed';

/** `pending`: the payment awaits approval or settlement, and grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | BillingFailure;

export type RestoreOutcome =
  'restored' | 'nothingToRestore' | 'pending' | 'cancelled' | BillingFailure;

export interface Billing {
  /** Rejects when the store does not answer. */
  getPackages: () => Promise<BillingPackage[]>;
  purchase: (packageId: string) => Promise<PurchaseOutcome>;
  /** Can ask for the store account's credentials, so only a user action calls it. */
  restore: () => Promise<RestoreOutcome>;
  /** Rejects when the store does not answer. A rejection means unknown, not free. */
  isPro: () => Promise<boolean>;
  /** Calls `listener` when a purchase changes outside the app: an approval, renewal or refund. */
  onEntitlementChange: (listener: () => void) => () => void;
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
}
