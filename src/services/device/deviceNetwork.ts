import { getNetworkStateAsync } from 'expo-network';

import type { Network } from '../network';

export function createDeviceNetwork(): Network {
  // `isInternetReachable` is not used: Android's reachability probe fails on some working networks.
  return { isOffline: async () => (await getNetworkStateAsync()).isConnected === false };
}
