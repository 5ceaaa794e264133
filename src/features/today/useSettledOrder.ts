import { useEffect, useState } from 'react';

import type { BakeFocus } from '@/domain/bakes/bakeFocus';

const REORDER_DELAY_MS = 1500;

/**
 * Returns `focuses` in their previous order until the new one has held for a moment. Otherwise a
 * Delay could swap two cards, and a quick second tap would delay the other bake.
 */
export function useSettledOrder(focuses: readonly BakeFocus[]): readonly BakeFocus[] {
  const [settledIds, setSettledIds] = useState(() => focuses.map(({ bake }) => bake.id));

  useEffect(() => {
    const ids = focuses.map(({ bake }) => bake.id);
    if (ids.join() === settledIds.join()) return undefined;
    const timer = setTimeout(() => setSettledIds(ids), REORDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focuses, settledIds]);

  if (focuses.some(({ bake }) => !settledIds.includes(bake.id))) return focuses;
  return [...focuses].sort(
    (first, second) => settledIds.indexOf(first.bake.id) - settledIds.indexOf(second.bake.id),
  );
}
