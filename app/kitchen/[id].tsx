import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FullScreenStepScreen } from '@/features/bakes/FullScreenStepScreen';

export default function FullScreenStepRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FullScreenStepScreen bakeId={id} />;
}
