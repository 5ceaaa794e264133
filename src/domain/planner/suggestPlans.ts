import { isFinishUnreachable, type PlanRequest } from './planRequest';
import {
  findFasterPlan,
  findNearestPlan,
  searchAlternatives,
  type Alternative,
} from './searchAlternatives';

export interface PlanSuggestions {
  /** `noAlternative`: the grid has no plan, so `plans` holds at most the nearest one outside it. */
  reason: 'unreachableFinish' | 'conflict' | 'noAlternative';
  plans: Alternative[];
}

function wrapInArray(plan: Alternative | null): Alternative[] {
  return plan ? [plan] : [];
}

/** What to offer for a request that has a conflict or an unreachable finish. */
export function suggestPlans(request: PlanRequest): PlanSuggestions {
  if (isFinishUnreachable(request)) {
    return { reason: 'unreachableFinish', plans: wrapInArray(findFasterPlan(request)) };
  }
  const plans = searchAlternatives(request);
  return plans.length > 0
    ? { reason: 'conflict', plans }
    : { reason: 'noAlternative', plans: wrapInArray(findNearestPlan(request)) };
}
