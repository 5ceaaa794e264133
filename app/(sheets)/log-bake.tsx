import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LogBakeScreen } from '@/features/journal/form/LogBakeScreen';

export default function LogBakeRoute(): ReactNode {
  const { bakeId, bakeLogId } = useLocalSearchParams<{ bakeId?: string; bakeLogId?: string }>();
  return <LogBakeScreen key={bakeLogId ?? bakeId} bakeId={bakeId} bakeLogId={bakeLogId} />;
}
