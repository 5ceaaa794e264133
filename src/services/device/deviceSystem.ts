import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, Linking } from 'react-native';

import type { System } from '../system';
import { getSystemPreferences } from './systemPreferences';

function logKeepAwakeError(error: unknown): void {
  console.warn('Changing the keep-awake state failed', error);
}

export function createDeviceSystem(): System {
  return {
    getPreferences: getSystemPreferences,
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    setColorScheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    keepScreenOn() {
      activateKeepAwakeAsync().catch(logKeepAwakeError);
      return () => void deactivateKeepAwake().catch(logKeepAwakeError);
    },
    openAppSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
