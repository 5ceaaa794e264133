import { useEffect, useState } from 'react';

import type { Bake } from '@/domain/bakes/bake';
import { listFocusesByUrgency } from '@/domain/bakes/bakeFocus';

const REORDER_DELAY_MS = 1500;

/**
 * Sorts `storedBakes` by urgency, but keeps the previous order until the new one has held for
 * `REORDER_DELAY_MS`. Otherwise a Delay could swap two cards, and a quick second tap would delay the
 * other bake.
 */
export function useDebouncedOrder(storedBakes: readonly Bake[], now: number): Bake[] {
  const idsByUrgency = listFocusesByUrgency(storedBakes, now).map(({ bake }) => bake.id);
  const [debouncedIds, setDebouncedIds] = useState(idsByUrgency);

  useEffect(() => {
    if (idsByUrgency.join() === debouncedIds.join()) return undefined;
    const timer = setTimeout(() => setDebouncedIds(idsByUrgency), REORDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [idsByUrgency, debouncedIds]);

  const ids = idsByUrgency.every((id) => debouncedIds.includes(id)) ? debouncedIds : idsByUrgency;
  return ids.flatMap((id) => storedBakes.filter((bake) => bake.id === id));
}
