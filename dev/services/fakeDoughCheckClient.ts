import type { DoughCheckClient } from '@/services/doughCheckClient';
import type { Network } from '@/services/network';

export type FakeDoughCheckClient = DoughCheckClient;

export function createFakeDoughCheckClient(_network: Network): FakeDoughCheckClient {
  return {};
}
