import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { doughCheckParametersSchema } from '@/features/dough-check/doughCheckNavigation';
import { DoughCheckScreen } from '@/features/dough-check/DoughCheckScreen';

export default function DoughCheckRoute(): ReactNode {
  return <DoughCheckScreen {...doughCheckParametersSchema.parse(useLocalSearchParams())} />;
}
