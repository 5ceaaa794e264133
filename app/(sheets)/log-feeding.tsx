import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedingFormScreen } from '@/features/starters/feedings/FeedingFormScreen';

export default function LogFeedingRoute(): ReactNode {
  const { starterId = '', feedingId } = useLocalSearchParams<{
    starterId?: string;
    feedingId?: string;
  }>();
  return (
    <FeedingFormScreen key={feedingId ?? starterId} starterId={starterId} feedingId={feedingId} />
  );
}
