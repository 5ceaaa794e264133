import type { Services } from '@/services/services';

export function startReconciliation(_services: Services): () => void {
  return () => undefined;
}
