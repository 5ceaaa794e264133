import { listStarters } from '@/db/starterRepository';
import { starters } from '@/db/tables/starters';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { Starter } from '@/domain/starters/starter';
import { findFreeStarterId, isStarterWritable } from '@/domain/tier';
import type { Database } from '@/services/database';
import { getIsPro, useIsPro } from '@/state/entitlementStore';
import { getSettings, useSetting } from '@/state/settingsStore';

/** `readOnly` is an unarchived starter beyond the free limit. */
type StarterAccess = 'writable' | 'readOnly' | 'archived';

export interface StarterEntry {
  starter: Starter;
  access: StarterAccess;
}

function listEntries(database: Database, chosenId: string | null, isPro: boolean): StarterEntry[] {
  const allStarters = listStarters(database);
  const freeStarterId = findFreeStarterId(allStarters, chosenId);
  return allStarters.map((starter) => {
    if (starter.archived) return { starter, access: 'archived' };
    const isWritable = isStarterWritable(starter.id, freeStarterId, isPro);
    return { starter, access: isWritable ? 'writable' : 'readOnly' };
  });
}

/** Every starter with its current access, oldest first, for code outside React. */
export function listStarterEntries(database: Database): StarterEntry[] {
  return listEntries(database, getSettings().writableStarterId, getIsPro());
}

export function useStarterEntries(): StarterEntry[] {
  return useDatabaseQuery([starters], listEntries, useSetting('writableStarterId'), useIsPro());
}
