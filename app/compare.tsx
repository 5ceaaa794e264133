import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompareScreen } from '@/features/journal/compare/CompareScreen';

export default function CompareRoute(): ReactNode {
  const { firstId = '', secondId = '' } = useLocalSearchParams<{
    firstId?: string;
    secondId?: string;
  }>();
  return <CompareScreen firstId={firstId} secondId={secondId} />;
}
