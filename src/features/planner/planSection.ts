import type { PlanValues } from '@/domain/planner/planValues';
import type { Plan } from '@/domain/planner/resolvePlan';

import type { UpdatePlanValues } from './usePlanForm';

/** The props of a part of Plan that both shows and changes the plan. */
export interface PlanSectionProps {
  plan: Plan;
  values: PlanValues;
  updateValues: UpdatePlanValues;
}
