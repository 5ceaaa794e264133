import type { ReactNode } from 'react';

import { LegalScreen } from '@/features/paywall/LegalScreen';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen page="privacy" />;
}
