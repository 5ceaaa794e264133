import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StarterFormScreen } from '@/features/starters/StarterFormScreen';

export default function EditStarterRoute(): ReactNode {
  const { starterId } = useLocalSearchParams<{ starterId?: string }>();
  return <StarterFormScreen key={starterId} starterId={starterId} />;
}
