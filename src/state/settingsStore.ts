import { create } from 'zustand';

import { getStoredSettings } from '@/db/settingsRepository';
import { storedValues } from '@/db/tables/storedValues';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import type { SystemPreferences } from '@/services/system';

interface SettingsState {
  settings: Settings;
  systemPreferences: SystemPreferences;
}

/** A read-only mirror of the database. Write with `updateSettings` from the repository. */
export const useSettingsStore = create<SettingsState>(() => ({
  settings: DEFAULT_SETTINGS,
  systemPreferences: {
    languageTags: [],
    units: 'metric',
    tempScale: 'celsius',
    uses24HourClock: null,
    timeZone: null,
  },
}));

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore((state) => state.settings[key]);
}

export function getSettings(): Settings {
  return useSettingsStore.getState().settings;
}

export function loadSettings(
  systemPreferences: SystemPreferences,
  storedSettings: Partial<Settings>,
): void {
  const { units, tempScale } = systemPreferences;
  const settings = { ...DEFAULT_SETTINGS, units, tempScale, ...storedSettings };
  const state = { settings, systemPreferences };
  // Unchanged values keep their identity, so that an unrelated write re-renders nothing.
  if (JSON.stringify(state) !== JSON.stringify(useSettingsStore.getState())) {
    useSettingsStore.setState(state);
  }
}

/** Keeps the store equal to the database and the system preferences. Returns the unsubscriber. */
export function startSettingsSync({ database, system }: Services): () => void {
  let loadedRevision = 0;

  function reloadSettings(): void {
    loadedRevision = database.getRevision([storedValues]);
    loadSettings(system.getPreferences(), getStoredSettings(database));
  }

  reloadSettings();
  const unsubscribeFromForeground = system.onForeground(reloadSettings);
  const unsubscribeFromDatabase = database.subscribe(() => {
    if (database.getRevision([storedValues]) !== loadedRevision) reloadSettings();
  });
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromDatabase();
  };
}
