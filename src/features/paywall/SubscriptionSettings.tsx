import type { ReactNode } from 'react';

export function SubscriptionSettings(): ReactNode {
  return null;
}
