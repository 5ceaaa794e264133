import type { Services } from '@/services/services';

export function startEntitlementSync(_services: Services): () => void {
  return () => undefined;
}
