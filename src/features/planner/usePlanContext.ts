import { useMemo, useState } from 'react';

import { listBulkSamples } from '@/db/bulkSampleRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { bakes } from '@/db/tables/bakes';
import { feedings } from '@/db/tables/feedings';
import { starters } from '@/db/tables/starters';
import { storedValues } from '@/db/tables/storedValues';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { calculateBulkCalibrationFactor, type BulkSample } from '@/domain/planner/bulkCalibration';
import { getEarliestStartAt } from '@/domain/planner/planRequest';
import type { PlanContext } from '@/domain/planner/resolvePlan';
import { useServices } from '@/services/ServicesProvider';
import { useClockSelector } from '@/services/useClock';
import { useSetting } from '@/state/settingsStore';

import { listStarterOptions } from './planDefaults';

export function useBulkSamples(): BulkSample[] {
  return useDatabaseQuery([bakes, bakeLogs], listBulkSamples);
}

/** Changes identity once a minute, and when the stored data that a plan depends on changes. */
export function usePlanContext(): PlanContext {
  const { createId } = useServices();
  const [bakeId] = useState(createId);
  const now = useClockSelector(getEarliestStartAt);
  const unavailableIntervals = useSetting('unavailableIntervals');
  const starterOptions = useDatabaseQuery([starters, feedings, storedValues], listStarterOptions);
  const measuredFactor = calculateBulkCalibrationFactor(useBulkSamples());
  const bulkCalibrationFactor = useSetting('bulkCalibrationOn') ? (measuredFactor ?? 1) : 1;
  return useMemo(
    () => ({ bakeId, now, unavailableIntervals, starterOptions, bulkCalibrationFactor }),
    [bakeId, now, unavailableIntervals, starterOptions, bulkCalibrationFactor],
  );
}
