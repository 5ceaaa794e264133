import { getNetworkStateAsync } from 'expo-network';

import { createDeviceNetwork } from './deviceNetwork';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: false }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, false],
])('maps the state %j to isOffline %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createDeviceNetwork().isOffline()).toBe(expected);
});
