import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Bake, StarterFeeding, Step } from '@/domain/bakes/bake';
import { createStartEvent } from '@/domain/bakes/bakeEvents';
import { calculatePhaseMinutes, getFinishAt } from '@/domain/bakes/bakeTimes';
import { requiresUserAction } from '@/domain/bakes/stepKinds';
import { findFirstOpenPhase, getEffectiveStartAt, isPhase } from '@/domain/bakes/steps';
import { useLocalization, type Localization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { getFeedingInstruction, getRemainingInstruction } from '../stepInstructions';
import { getEventTitle, getStepTitle } from '../stepTitles';
import { FoldTiles } from './FoldTiles';
import { TimeColumnSizer } from './TimeColumnSizer';
import type { MarkerState } from './TimelineMarker';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';

const MAX_PAST_ENTRY_COUNT = 3;

interface StepTimelineProps {
  /** Advanced to `now`, or not yet started for a preview. */
  bake: Bake;
  now: number;
  /** Returns a short warning about a task at that instant, or null. */
  findWarning?: (taskAt: number) => string | null;
  onPressStep?: (step: Step) => void;
  onPressFeeding?: (feeding: StarterFeeding) => void;
}

type TimelineEntry = TimelineRowProps & { id: string };

function getMarkerState(bake: Bake, phase: Step, now: number): MarkerState {
  if (phase.state !== 'current') return phase.state;
  if (bake.status === 'cancelled') return 'pending';
  const isDue =
    requiresUserAction(phase.kind) && phase.actualStartAt === null && phase.startAt <= now;
  return isDue ? 'due' : 'current';
}

function createPhaseEntry(
  localization: Localization,
  props: StepTimelineProps,
  phase: Step,
): TimelineEntry {
  const { bake, now, findWarning, onPressStep } = props;
  const state = getMarkerState(bake, phase, now);
  const isCurrent = state === 'current' || state === 'due';
  const folds =
    phase.kind === 'bulk' && state !== 'skipped' ? bake.steps.filter((step) => !isPhase(step)) : [];
  const tasks = requiresUserAction(phase.kind) ? [phase, ...folds] : [];
  return {
    id: phase.id,
    at: getEffectiveStartAt(phase),
    title:
      phase.kind === 'preheat'
        ? getEventTitle(localization, bake, createStartEvent(phase))
        : getStepTitle(localization, bake, phase),
    state,
    duration: localization.formatDuration(calculatePhaseMinutes(bake, phase)),
    warning: tasks.map(({ startAt }) => findWarning?.(startAt)).find(Boolean),
    onPress: onPressStep && (() => onPressStep(phase)),
    details: (isCurrent || folds.length > 0) && (
      <>
        {isCurrent && <Text>{getRemainingInstruction(localization, bake, phase)}</Text>}
        {folds.length > 0 && (
          <FoldTiles
            bake={bake}
            isBulkCurrent={isCurrent}
            hasWarning={({ startAt }) => Boolean(findWarning?.(startAt))}
            onPress={onPressStep}
          />
        )}
      </>
    ),
  };
}

function createFeedingEntry(
  localization: Localization,
  { bake, now, findWarning, onPressFeeding }: StepTimelineProps,
  feeding: StarterFeeding,
): TimelineEntry {
  const isDue = bake.status === 'planned' && feeding.feedAt <= now;
  const openState = isDue ? 'due' : 'pending';
  return {
    id: 'feeding',
    at: feeding.feedAt,
    title: localization.t('bakes.event.feeding'),
    state: feeding.isDone ? 'done' : openState,
    warning: findWarning?.(feeding.feedAt),
    onPress: onPressFeeding && (() => onPressFeeding(feeding)),
    details: !feeding.isDone && <Text>{getFeedingInstruction(localization, feeding)}</Text>,
  };
}

function listEntries(localization: Localization, props: StepTimelineProps): TimelineEntry[] {
  const { bake, findWarning } = props;
  const finishAt = getFinishAt(bake);
  return [
    ...(bake.starterFeeding ? [createFeedingEntry(localization, props, bake.starterFeeding)] : []),
    ...bake.steps.filter(isPhase).map((phase) => createPhaseEntry(localization, props, phase)),
    {
      id: 'finish',
      at: finishAt,
      title: localization.t('bakes.event.finish'),
      state: bake.status === 'done' ? 'done' : 'goal',
      warning: findWarning?.(finishAt),
    },
  ];
}

/** The day that each entry opens, or null. A skipped entry has no time, so it opens none. */
function listDayHeadings(
  { formatDay }: Localization,
  entries: TimelineEntry[],
  now: number,
): (string | null)[] {
  let previousDay: string | null = null;
  return entries.map(({ at, state }) => {
    const day = formatDay(at, now);
    if (state === 'skipped' || day === previousDay) return null;
    previousDay = day;
    return day;
  });
}

/** Late in a bake, the steps that are over would push the current one off the screen. */
function countCollapsibleEntries(bake: Bake, entries: TimelineEntry[]): number {
  const currentPhase = bake.status === 'active' ? findFirstOpenPhase(bake.steps) : null;
  const pastCount = entries.findIndex(({ id }) => id === currentPhase?.id);
  return pastCount > MAX_PAST_ENTRY_COUNT ? pastCount - 1 : 0;
}

/** A bake's steps under day headings, from the starter feeding to the finish. */
export function StepTimeline(props: StepTimelineProps): ReactNode {
  const localization = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  // An estimate serves until the first layout.
  const [timeWidth, setTimeWidth] = useState(localization.uses24HourClock ? 46 : 72);
  const allEntries = listEntries(localization, props);
  const hiddenCount = isExpanded ? 0 : countCollapsibleEntries(props.bake, allEntries);
  const entries = allEntries.slice(hiddenCount);
  const dayHeadings = listDayHeadings(localization, entries, props.now);
  return (
    <Card style={styles.card}>
      <TimeColumnSizer onWidth={setTimeWidth} />
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="plain"
          icon={ChevronsUpDown}
          label={localization.t('bakes.timeline.earlierSteps', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {entries.map(({ id, ...row }, index) => (
        <Fragment key={id}>
          {dayHeadings[index] ? (
            <Text role="heading" variant="label" color="textMuted" style={styles.dayHeading}>
              {dayHeadings[index]}
            </Text>
          ) : null}
          <TimelineRow
            {...row}
            timeWidth={timeWidth}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  dayHeading: { paddingHorizontal: 10, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
