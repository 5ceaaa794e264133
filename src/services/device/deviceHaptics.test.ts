import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));

it.each([
  ['selection', selectionAsync, []],
  ['press', impactAsync, ['light']],
  ['success', notificationAsync, ['success']],
  ['error', notificationAsync, ['error']],
])('plays the %s haptic', (kind, nativeFunction, expectedArguments) => {
  createDeviceHaptics().play(kind);

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

it('logs a failed haptic and does not reject', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  selectionAsync.mockRejectedValueOnce(new Error('No vibrator'));

  createDeviceHaptics().play('selection');
  await new Promise((resolve) => setTimeout(resolve));

  expect(warn).toHaveBeenCalledWith('Haptic selection failed', expect.any(Error));
});
