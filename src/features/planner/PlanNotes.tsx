import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactNode } from 'react';

import { listRunningBakes } from '@/db/bakeRepository';
import { bakes } from '@/db/tables/bakes';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { PlanValues } from '@/domain/planner/planValues';
import {
  calculateClockChangeMinutes,
  findBulkLimit,
  listOvenClashes,
  SOURING_TEMP_C,
} from '@/domain/planner/planWarnings';
import { hasProposedProof } from '@/domain/planner/proofProposal';
import type { Plan } from '@/domain/planner/resolvePlan';
import { BULK_HOURS_RANGE } from '@/domain/schedule/bulkDuration';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';

export function DoughNotes({ plan, values }: { plan: Plan; values: PlanValues }): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const bulkLimit = findBulkLimit(plan.request.input);
  const warmestTempC = Math.max(values.roomTempC, values.doughTempC ?? values.roomTempC);
  return (
    <>
      {hasProposedProof(values) && (
        <Banner
          message={t('planner.notes.proposedProof', {
            duration: formatQuantity('minutes', values.proofMinutes),
          })}
        />
      )}
      {warmestTempC > SOURING_TEMP_C && (
        <Banner
          icon={ThermometerSun}
          message={t('planner.notes.souring', {
            temperature: formatQuantity('temperature', SOURING_TEMP_C),
          })}
        />
      )}
      {bulkLimit && (
        <Banner
          message={t(`planner.notes.bulkLimit.${bulkLimit}`, {
            duration: formatQuantity('hours', BULK_HOURS_RANGE[bulkLimit]),
          })}
        />
      )}
    </>
  );
}

export function TimingNotes({ plan }: { plan: Plan }): ReactNode {
  const { t, formatDuration, formatTime, formatWeekdayTime } = useLocalization();
  const ovenClashes = listOvenClashes(plan.preview, useDatabaseQuery([bakes], listRunningBakes));
  const clockChangeMinutes = calculateClockChangeMinutes(plan.range);
  const clashMessages = ovenClashes.map(({ bake, startAt, endAt }) =>
    t('planner.notes.oven', {
      title: bake.recipe.title,
      start: formatWeekdayTime(startAt),
      end: formatTime(endAt),
    }),
  );
  return (
    <>
      {ovenClashes.length > 0 && (
        <Banner
          tint="warning"
          icon={Flame}
          title={t('planner.notes.ovenTitle')}
          message={clashMessages.join('\n')}
        />
      )}
      {clockChangeMinutes !== 0 && (
        <Banner
          icon={Clock}
          message={t(`planner.notes.${clockChangeMinutes > 0 ? 'clocksForward' : 'clocksBack'}`, {
            duration: formatDuration(Math.abs(clockChangeMinutes)),
          })}
        />
      )}
    </>
  );
}
