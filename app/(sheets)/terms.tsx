import type { ReactNode } from 'react';

import { LegalScreen } from '@/features/paywall/LegalScreen';

export default function TermsRoute(): ReactNode {
  return <LegalScreen page="terms" />;
}
