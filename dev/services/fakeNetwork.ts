import type { Network } from '@/services/network';

export interface FakeNetwork extends Network {
  isConnected: boolean;
}

export function createFakeNetwork(): FakeNetwork {
  const network: FakeNetwork = {
    isConnected: true,
    isOffline: () => Promise.resolve(!network.isConnected),
  };
  return network;
}
