import { listRecentFeedings } from '@/db/feedingRepository';
import { feedings } from '@/db/tables/feedings';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { getStarterStatus, type StarterStatus } from '@/domain/starters/starterStatus';
import { MINUTE_MS } from '@/domain/time';
import { useNow } from '@/services/useClock';

/** Reads only the latest feedings, and re-renders once a minute. */
export function useStarterStatus(starterId: string): { status: StarterStatus | null; now: number } {
  const recentFeedings = useDatabaseQuery([feedings], listRecentFeedings, starterId);
  const now = useNow(MINUTE_MS);
  return { status: getStarterStatus(recentFeedings, now), now };
}
