export function createFakeSystem() {
  const foregroundListeners = new Set<() => void>();
  const system = {
    preferences: {
      languageTags: ['en-US'],
      units: 'metric',
      tempScale: 'celsius',
      uses24HourClock: true,
      timeZone: 'Europe/Berlin',
    },
    isScreenKeptOn: false,
    getPreferences: () => system.preferences,
    onForeground(listener: () => void) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    emitForeground() {
      for (const listener of foregroundListeners) listener();
    },
    keepScreenOn() {
      system.isScreenKeptOn = true;
      return () => {
        system.isScreenKeptOn = false;
      };
    },
    setColorScheme: jest.fn(),
    openAppSettings: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
  };
  return system;
}
