import type { Billing } from '@/services/billing';
import type { Network } from '@/services/network';

export type FakeBilling = Billing;

export function createFakeBilling(
  _network: Network,
  _storage?: Pick<Storage, 'getItem' | 'setItem'>,
): FakeBilling {
  return {};
}
