import { useState } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/ui/useExclusiveAction';

import { runStoreRequest, type BillingOutcome } from './billingActions';

type RequestKind = 'purchase' | 'restore';

export interface StoreRequests {
  activeRequest: RequestKind | null;
  /** True once the store has reported a payment that awaits approval. */
  isPaymentPending: boolean;
  purchasePackage: (packageId: string) => void;
  restorePurchases: () => void;
}

/** Sends one purchase or restore at a time. */
export function useStoreRequests(): StoreRequests {
  const services = useServices();
  const [activeRequest, setActiveRequest] = useState<RequestKind | null>(null);
  const [isPaymentPending, setIsPaymentPending] = useState(false);
  const runExclusively = useExclusiveAction(() => setActiveRequest(null));

  function startRequest(kind: RequestKind, sendRequest: () => Promise<BillingOutcome>): void {
    runExclusively(async () => {
      setActiveRequest(kind);
      if ((await runStoreRequest(services, sendRequest)) === 'pending') setIsPaymentPending(true);
    });
  }

  return {
    activeRequest,
    isPaymentPending,
    purchasePackage: (packageId) =>
      startRequest('purchase', () => services.billing.purchase(packageId)),
    restorePurchases: () => startRequest('restore', () => services.billing.restore()),
  };
}
