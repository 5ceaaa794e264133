import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  calculateEarliestFinishAt,
  calculatePlanRange,
  type PlanRequest,
} from '@/domain/planner/planRequest';
import type { PlanValues } from '@/domain/planner/planValues';
import type { Alternative } from '@/domain/planner/searchAlternatives';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { ListCard, ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import type { PlanSectionProps } from './planSection';
import { describeUnreachableFinish, listAlternativeChanges } from './planText';
import { START_NOW_VALUES } from './startBake';
import { useAlternativeSearch } from './useAlternativeSearch';

type TimingValues = Pick<
  PlanValues,
  'scheduleAnchor' | 'anchorAt' | 'starterPct' | 'retardHours' | 'proofMinutes' | 'isProofProposed'
>;

function getTimingValues(values: PlanValues): TimingValues {
  const { scheduleAnchor, anchorAt, starterPct, retardHours, proofMinutes, isProofProposed } =
    values;
  return { scheduleAnchor, anchorAt, starterPct, retardHours, proofMinutes, isProofProposed };
}

function getAlternativeValues(
  request: PlanRequest,
  alternative: Alternative,
): Partial<TimingValues> {
  const { startAt, starterPct, retardHours, proofMinutes } = alternative;
  const isStartChosen =
    request.scheduleAnchor === 'start' && startAt !== calculatePlanRange(request).startAt;
  return {
    starterPct,
    retardHours,
    ...(isStartChosen && { anchorAt: startAt }),
    ...(proofMinutes !== request.input.proofMinutes && { proofMinutes, isProofProposed: true }),
  };
}

/** Appears when the plan has a conflict or cannot reach its finish time. */
export function PlanAlternatives({ plan, values, updateValues }: PlanSectionProps): ReactNode {
  const localization = useLocalization();
  const { t, formatWeekdayTime } = localization;
  const [result, discardResult] = useAlternativeSearch(plan);
  if (!result) return null;

  const { reason, request, alternatives } = result;
  if (reason === 'conflict' && alternatives.length === 0) {
    return (
      <Banner
        icon={CalendarX}
        title={t('planner.alternatives.noneTitle')}
        message={t('planner.alternatives.noneMessage')}
      />
    );
  }

  function applyChanges(changes: Partial<TimingValues>): void {
    const previousValues = getTimingValues(values);
    updateValues(changes);
    discardResult();
    showToast({
      message: t('planner.alternatives.applied'),
      onUndo: () => updateValues(previousValues),
    });
  }

  const accessory = <Badge tint="positive" label={t('planner.alternatives.use')} />;
  return (
    <Animated.View entering={FadeIn} style={{ gap: spacing.sm }}>
      {reason === 'conflict' ? (
        <Text role="heading" aria-live="polite" variant="label" color="textMuted">
          {t('planner.alternatives.title')}
        </Text>
      ) : (
        <Banner
          tint="warning"
          icon={CalendarX}
          {...describeUnreachableFinish(localization, request)}
        />
      )}
      <ListCard>
        {reason === 'unreachableFinish' && (
          <ListRow
            title={t('planner.unreachable.earliest', {
              time: formatWeekdayTime(calculateEarliestFinishAt(request)),
            })}
            subtitle={t('planner.unreachable.earliestHint')}
            accessory={accessory}
            onPress={() => applyChanges(START_NOW_VALUES)}
          />
        )}
        {alternatives.map((alternative, index) => (
          <ListRow
            key={index}
            title={listAlternativeChanges(localization, request, alternative).join('\n')}
            subtitle={t('planner.alternatives.times', {
              start: formatWeekdayTime(alternative.startAt),
              finish: formatWeekdayTime(alternative.endAt),
            })}
            accessory={accessory}
            onPress={() => applyChanges(getAlternativeValues(request, alternative))}
          />
        ))}
      </ListCard>
    </Animated.View>
  );
}
