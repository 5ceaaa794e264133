import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useIsPro } from '@/state/entitlementStore';
import { navigateBack } from '@/ui/screen/navigateBack';

import { OfferSheet } from './OfferSheet';
import type { PaywallReason } from './paywallReason';
import { hasOpenProRequest, settleProRequest } from './requestPro';
import { SubscriberSheet } from './SubscriberSheet';

export function PaywallScreen({ reason }: { reason: PaywallReason | null }): ReactNode {
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const [wasProAtOpen] = useState(isPro);
  // An interrupted action continues as soon as Pro is on, with no confirmation to dismiss.
  const shouldClose = isPro && hasOpenProRequest();

  useEffect(() => settleProRequest, []);

  useEffect(() => {
    // Without focus, going back would close the terms or the privacy sheet instead.
    if (shouldClose && isFocused) navigateBack();
  }, [shouldClose, isFocused]);

  return isPro && !shouldClose ? (
    <SubscriberSheet isNewSubscriber={!wasProAtOpen} />
  ) : (
    <OfferSheet reason={reason} />
  );
}
