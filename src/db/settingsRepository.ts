import { settingsSchema, type Settings } from '@/domain/settings';
import type { Database } from '@/services/database';

import { findStoredValue, saveStoredValue, type StoredValueKey } from './storedValueRepository';

// Only the settings that the baker changed are stored; the others follow their defaults.
const SETTINGS_KEY: StoredValueKey<Partial<Settings>> = {
  name: 'settings',
  schema: settingsSchema.partial(),
};

export function getStoredSettings(database: Database): Partial<Settings> {
  return findStoredValue(database, SETTINGS_KEY) ?? {};
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  saveStoredValue(database, SETTINGS_KEY, { ...getStoredSettings(database), ...changes });
}
