import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { calculateEarliestFinishAt, type PlanRequest } from '@/domain/planner/planRequest';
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
import { useAlternativeSearch, type SearchResult } from './useAlternativeSearch';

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
  const { anchorAt, starterPct, retardHours, proofMinutes } = alternative;
  return {
    starterPct,
    retardHours,
    ...(anchorAt !== request.anchorAt && { anchorAt }),
    ...(proofMinutes !== request.input.proofMinutes && { proofMinutes, isProofProposed: true }),
  };
}

function ResultHeading({ reason, request, plans }: SearchResult): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  switch (reason) {
    case 'conflict':
      return (
        <Text role="heading" aria-live="polite" variant="label" color="textMuted">
          {t('planner.alternatives.title')}
        </Text>
      );
    case 'unreachableFinish':
      return (
        <Banner
          tint="warning"
          icon={CalendarX}
          {...describeUnreachableFinish(localization, request)}
        />
      );
    case 'noAlternative':
      return (
        <Banner
          icon={CalendarX}
          title={t(`planner.alternatives.noneTitle.${request.scheduleAnchor}`)}
          message={t(
            plans.length > 0
              ? 'planner.alternatives.nearestMessage'
              : 'planner.alternatives.noneMessage',
          )}
        />
      );
  }
}

/** Appears when the plan has a conflict or cannot reach its finish time. */
export function PlanAlternatives({ plan, values, updateValues }: PlanSectionProps): ReactNode {
  const localization = useLocalization();
  const { t, formatWeekdayTime } = localization;
  const [result, discardResult] = useAlternativeSearch(plan);
  if (!result) return null;

  const { reason, request, plans } = result;
  if (reason === 'noAlternative' && plans.length === 0) return <ResultHeading {...result} />;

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
      <ResultHeading {...result} />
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
        {plans.map((alternative, index) => (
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
