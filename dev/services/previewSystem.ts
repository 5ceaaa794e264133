import { getSystemPreferences } from '@/services/device/systemPreferences';
import type { System } from '@/services/system';

export function createPreviewSystem(): System {
  return {
    // Browsers expose no measurement system or clock format.
    getPreferences: () => ({
      ...getSystemPreferences(),
      units: 'metric',
      tempScale: 'celsius',
      uses24HourClock: null,
    }),
    onForeground(listener) {
      window.addEventListener('focus', listener);
      return () => window.removeEventListener('focus', listener);
    },
    setColorScheme: () => undefined,
    keepScreenOn: () => () => undefined,
    openAppSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
    openUrl: (url) => Promise.resolve(alert(`On a phone, this opens ${url}`)),
  };
}
