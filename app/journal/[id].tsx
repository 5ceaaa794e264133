import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BakeLogScreen } from '@/features/journal/detail/BakeLogScreen';

export default function BakeLogRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BakeLogScreen bakeLogId={id} />;
}
