import { useRef, useState } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { runAction } from '@/ui/overlay/toast';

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
  // A second tap can arrive before the render that disables the buttons.
  const isRunning = useRef(false);

  function startRequest(kind: RequestKind, sendRequest: () => Promise<BillingOutcome>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveRequest(kind);
    runAction(async () => {
      try {
        if ((await runStoreRequest(services, sendRequest)) === 'pending') setIsPaymentPending(true);
      } finally {
        isRunning.current = false;
        setActiveRequest(null);
      }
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
