import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { parsePaywallReason } from '@/features/paywall/paywallReason';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';

export default function PaywallRoute(): ReactNode {
  const { reason } = useLocalSearchParams();
  return <PaywallScreen reason={parsePaywallReason(reason)} />;
}
