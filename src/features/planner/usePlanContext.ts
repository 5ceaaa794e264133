import { useMemo, useState } from 'react';

import { listBulkSamples } from '@/db/bulkSampleRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { bakes } from '@/db/tables/bakes';
import { feedings } from '@/db/tables/feedings';
import { starters } from '@/db/tables/starters';
import { storedValues } from '@/db/tables/storedValues';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { calculateBulkCalibrationFactor } from '@/domain/planner/bulkCalibration';
import { getEarliestStartAt } from '@/domain/planner/planRequest';
import type { PlanContext } from '@/domain/planner/resolvePlan';
import type { Database } from '@/services/database';
import { useServices } from '@/services/ServicesProvider';
import { useClockSelector } from '@/services/useClock';
import { useSetting } from '@/state/settingsStore';

import { listStarterOptions } from './planDefaults';

function getCalibrationFactor(database: Database, isCalibrationOn: boolean): number {
  if (!isCalibrationOn) return 1;
  return calculateBulkCalibrationFactor(listBulkSamples(database)) ?? 1;
}

/** Changes identity once a minute, and when the stored data that a plan depends on changes. */
export function usePlanContext(): PlanContext {
  const { createId } = useServices();
  const [bakeId] = useState(createId);
  const now = useClockSelector(getEarliestStartAt);
  const unavailableIntervals = useSetting('unavailableIntervals');
  const starterOptions = useDatabaseQuery([starters, feedings, storedValues], listStarterOptions);
  const bulkCalibrationFactor = useDatabaseQuery(
    [bakes, bakeLogs],
    getCalibrationFactor,
    useSetting('bulkCalibrationOn'),
  );
  return useMemo(
    () => ({ bakeId, now, unavailableIntervals, starterOptions, bulkCalibrationFactor }),
    [bakeId, now, unavailableIntervals, starterOptions, bulkCalibrationFactor],
  );
}
