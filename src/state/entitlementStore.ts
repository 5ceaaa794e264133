import { create } from 'zustand';

import { findEntitlement, saveEntitlement } from '@/db/entitlementRepository';
import {
  advanceEntitlement,
  createEntitlement,
  getEntitlementStatus,
  type Entitlement,
  type EntitlementStatus,
} from '@/domain/entitlement';
import type { Services } from '@/services/services';

export const useEntitlementStore = create<{ status: EntitlementStatus }>(() => ({
  status: 'free',
}));

// Increases with each store query and each recorded answer, so that a late answer is discarded.
let latestQueryNumber = 0;

// Newer than the stored cache when the last write failed.
let latestEntitlement: Entitlement | null = null;

export function useIsPro(): boolean {
  return useEntitlementStore(({ status }) => status === 'pro');
}

export function getIsPro(): boolean {
  return useEntitlementStore.getState().status === 'pro';
}

/** A failed write is only logged: the store holds the purchase, and a full disk must not lock Pro. */
function applyEntitlement({ database }: Services, entitlement: Entitlement | null): void {
  latestEntitlement = entitlement;
  const status = getEntitlementStatus(entitlement);
  if (status !== useEntitlementStore.getState().status) useEntitlementStore.setState({ status });
  try {
    if (entitlement) saveEntitlement(database, entitlement);
  } catch (error) {
    console.warn('Saving the entitlement cache failed', error);
  }
}

/** Records an answer that the store has just given. */
export function recordEntitlement(services: Services, isPro: boolean): void {
  latestQueryNumber += 1;
  applyEntitlement(services, createEntitlement(isPro, services.clock.getNow()));
}

/** Asks the store. Offline or after a failure, the cached value stays in use. Never rejects. */
export async function refreshEntitlement(services: Services): Promise<void> {
  const queryNumber = ++latestQueryNumber;
  try {
    // Offline, a store answers from its own cache, which must not renew `checkedAt`.
    if (await services.network.isOffline()) return;
    const isPro = await services.billing.isPro();
    if (queryNumber === latestQueryNumber) recordEntitlement(services, isPro);
  } catch (error) {
    console.warn('Querying the entitlement failed; the cached value stays in use', error);
  }
}

/** Refreshes at launch, on foreground and when the store reports a change. Returns the unsubscriber. */
export function startEntitlementSync(services: Services): () => void {
  function syncEntitlement(): void {
    const now = services.clock.getNow();
    applyEntitlement(services, latestEntitlement && advanceEntitlement(latestEntitlement, now));
    void refreshEntitlement(services);
  }

  latestEntitlement = findEntitlement(services.database);
  syncEntitlement();
  const unsubscribeFromForeground = services.system.onForeground(syncEntitlement);
  const unsubscribeFromBilling = services.billing.onEntitlementChange(syncEntitlement);
  return () => {
    latestQueryNumber += 1;
    unsubscribeFromForeground();
    unsubscribeFromBilling();
  };
}
