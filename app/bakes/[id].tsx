import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BakeScreen } from '@/features/bakes/BakeScreen';

export default function BakeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BakeScreen bakeId={id} />;
}
