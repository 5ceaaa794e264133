import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { parsePlanParams } from '@/features/planner/planParams';
import { PlanScreen } from '@/features/planner/PlanScreen';

export default function PlanRoute(): ReactNode {
  return <PlanScreen params={parsePlanParams(useLocalSearchParams())} />;
}
