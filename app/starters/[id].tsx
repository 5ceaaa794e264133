import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StarterScreen } from '@/features/starters/StarterScreen';

export default function StarterRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StarterScreen key={id} starterId={id} />;
}
