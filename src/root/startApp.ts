import { create } from 'zustand';

import { applyMigrations } from '@/db/migrate';
import { deleteUnusedPhotos } from '@/features/photos/photoFiles';
import type { Services } from '@/services/services';
import { startEntitlementSync } from '@/state/entitlementStore';
import { loadSettings, startSettingsSync } from '@/state/settingsStore';

import { startReconciliation } from './reconciliation';

export const useStartupStore = create<{ error: Error | null }>(() => ({ error: null }));

const unsubscribers: (() => void)[] = [];

export function stopApp(): void {
  for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
}

/**
 * Opens the database and starts its subscribers. It runs before React, because the system also
 * starts the bundle without a screen for reminder actions and widget updates. A failure is stored
 * for the root layout, which offers a retry.
 */
export function startApp(services: Services): void {
  stopApp();
  // The failure screen needs a language and a theme even when the stored settings are unreadable.
  loadSettings(services.system.getPreferences(), {});
  try {
    applyMigrations(services.database.orm);
    unsubscribers.push(startSettingsSync(services));
    unsubscribers.push(startEntitlementSync(services));
    unsubscribers.push(startReconciliation(services));
    deleteUnusedPhotos(services);
    useStartupStore.setState({ error: null });
  } catch (error) {
    console.error('Starting the app failed', error);
    useStartupStore.setState({ error: error instanceof Error ? error : new Error(String(error)) });
  }
}
