import { useEffect, useState } from 'react';

import type { Bake } from '@/domain/bakes/bake';
import { listFocusesByUrgency } from '@/domain/bakes/bakeFocus';

const REORDER_DELAY_MS = 1500;

/**
 * Sorts `storedBakes` by urgency, but keeps the previous order until the new one has held for
 * `REORDER_DELAY_MS`. Otherwise a Delay could swap two cards, and a quick second tap would delay the
 * other bake.
 */
export function useSettledOrder(storedBakes: readonly Bake[], now: number): Bake[] {
  const idsByUrgency = listFocusesByUrgency(storedBakes, now).map(({ bake }) => bake.id);
  const [settledIds, setSettledIds] = useState(idsByUrgency);

  useEffect(() => {
    if (idsByUrgency.join() === settledIds.join()) return undefined;
    const timer = setTimeout(() => setSettledIds(idsByUrgency), REORDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [idsByUrgency, settledIds]);

  const ids = idsByUrgency.every((id) => settledIds.includes(id)) ? settledIds : idsByUrgency;
  return ids.flatMap((id) => storedBakes.filter((bake) => bake.id === id));
}
