import { startOfDay } from 'date-fns/startOfDay';

import { findBake } from '@/db/bakeRepository';
import { bakes } from '@/db/tables/bakes';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { findNextChangeAt } from '@/domain/bakes/advanceBake';
import type { Bake } from '@/domain/bakes/bake';
import { useServices } from '@/services/ServicesProvider';
import { useClockSelector } from '@/services/useClock';

export function useStoredBake(bakeId: string): Bake | null {
  return useDatabaseQuery([bakes], findBake, bakeId);
}

/**
 * Returns the time of this render. Re-renders when the clock changes what one of `storedBakes`
 * shows and at midnight, but not on every tick.
 */
export function useNowForBakes(storedBakes: readonly Bake[]): number {
  useClockSelector((now) => storedBakes.map((bake) => findNextChangeAt(bake, now)).join());
  useClockSelector((now) => startOfDay(now).getTime());
  return useServices().clock.getNow();
}
