import { useEffect, useState } from 'react';

import { isStartAtAllowed } from '@/domain/bakes/createBake';
import { isFinishUnreachable, type PlanRequest } from '@/domain/planner/planRequest';
import type { Plan } from '@/domain/planner/resolvePlan';
import { suggestPlans, type PlanSuggestions } from '@/domain/planner/suggestPlans';
import { isAnyPressActive } from '@/ui/activePress';

/** The search waits for a pause in editing, because it blocks input. */
export const SEARCH_DEBOUNCE_MS = 600;

export type SearchResult = PlanSuggestions & { request: PlanRequest };

function searchIfNeeded({ request, range, conflicts }: Plan): SearchResult | null {
  const hasConflict = conflicts.length > 0 && isStartAtAllowed(range.startAt, request.now);
  return hasConflict || isFinishUnreachable(request) ? { ...suggestPlans(request), request } : null;
}

/** The result for `plan` as it was at the last pause, and a function that discards the result. */
export function useAlternativeSearch(plan: Plan): [SearchResult | null, () => void] {
  const [result, setResult] = useState<SearchResult | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      // A new result moves or scrolls the content, which would cancel the press.
      if (isAnyPressActive()) return;
      clearInterval(timer);
      setResult(searchIfNeeded(plan));
    }, SEARCH_DEBOUNCE_MS);
    return () => clearInterval(timer);
  }, [plan]);
  return [result, () => setResult(null)];
}
