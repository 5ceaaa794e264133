import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { doughCheckParametersSchema } from '@/features/doughCheck/doughCheckNavigation';
import { DoughCheckScreen } from '@/features/doughCheck/DoughCheckScreen';

export default function DoughCheckRoute(): ReactNode {
  return <DoughCheckScreen {...doughCheckParametersSchema.parse(useLocalSearchParams())} />;
}
