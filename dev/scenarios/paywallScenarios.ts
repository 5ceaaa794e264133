import { saveEntitlement } from '@/db/entitlementRepository';
import { createEntitlement, ENTITLEMENT_CACHE_DAYS } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/time';
import { recordEntitlement } from '@/state/entitlementStore';

import type { DevServices } from '../devServices';
import type { Scenario } from './scenario';

/** Sets the subscription in both the fake store and the app's cache. */
export function setSubscription(services: DevServices, isPro: boolean): void {
  services.billing.setSubscribed(isPro);
  recordEntitlement(services, isPro);
}

export const paywallScenarios: Record<string, Scenario> = {
  pro: (services) => setSubscription(services, true),
  // Goes last in a list, after the scenarios that add records beyond the free limits.
  lapsed: (services) => setSubscription(services, false),
  'pro-unconfirmed': ({ billing, clock, database, network }) => {
    const checkedAt = clock.getNow() - (ENTITLEMENT_CACHE_DAYS + 1) * DAY_MS;
    billing.setSubscribed(true);
    saveEntitlement(database, createEntitlement(true, checkedAt));
    network.isConnected = false;
  },
};
