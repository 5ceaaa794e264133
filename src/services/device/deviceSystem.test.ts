import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, Linking } from 'react-native';

import { createDeviceSystem } from './deviceSystem';

jest.mock('expo-localization', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('react-native', () => ({
  Appearance: { setColorScheme: jest.fn() },
  AppState: { addEventListener: jest.fn() },
  Linking: { openURL: jest.fn() },
}));

it('reports only the active state as a return to the foreground', () => {
  const listener = jest.fn();
  createDeviceSystem().onForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitAppState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('maps the %s theme to the color scheme %s', (theme, expected) => {
  createDeviceSystem().setColorScheme(theme);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('keeps the screen on until released', () => {
  const release = createDeviceSystem().keepScreenOn();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  release();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('rejects when no app handles a URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await expect(createDeviceSystem().openUrl('mailto:')).rejects.toThrow('No handler');
});
