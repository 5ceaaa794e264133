import { memo, type ReactNode } from 'react';

import type { Bake } from '@/domain/bakes/bake';
import { getBakeFocus } from '@/domain/bakes/bakeFocus';
import { RetardOffer } from '@/features/bakes/RetardOffer';
import { useNowForBakes } from '@/features/bakes/useBakes';

import { BakeSummaryCard } from './BakeSummaryCard';
import { FeaturedBakeCard } from './FeaturedBakeCard';

interface RunningBakeCardProps {
  storedBake: Bake;
  isFeatured: boolean;
}

/** Follows the clock by itself, so that a change to one bake renders only that bake's card. */
export const RunningBakeCard = memo(function RunningBakeCard({
  storedBake,
  isFeatured,
}: RunningBakeCardProps): ReactNode {
  const now = useNowForBakes([storedBake]);
  const focus = getBakeFocus(storedBake, now);
  if (!focus) return null;
  const BakeCard = isFeatured ? FeaturedBakeCard : BakeSummaryCard;
  return (
    <>
      <BakeCard focus={focus} now={now} />
      <RetardOffer bake={focus.bake} />
    </>
  );
});
