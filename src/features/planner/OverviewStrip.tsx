import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { StepKind } from '@/domain/bakes/bake';
import { clamp } from '@/domain/math';
import type { TimeRange } from '@/domain/planner/availability';
import type { Plan } from '@/domain/planner/resolvePlan';
import { getStepEndAt } from '@/domain/schedule/schedule';
import { useLocalization } from '@/i18n/localization';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { INTERVAL_STYLES } from './intervalStyles';

const BAR_TOP = 22;
const BAR_HEIGHT = 14;
const MARKER_SIZE = 8;
/** The share of the strip that a period needs for its icon. */
const MIN_ICON_SHARE = 0.07;

const SEGMENTS: { kinds: StepKind[]; color: ColorName }[] = [
  { kinds: ['mix', 'autolyse'], color: 'primary' },
  { kinds: ['bulk'], color: 'highlight' },
  { kinds: ['shape'], color: 'primary' },
  { kinds: ['proof'], color: 'highlight' },
  { kinds: ['retard'], color: 'secondary' },
  { kinds: ['preheat', 'bake'], color: 'primary' },
];

/** The position of `instant` in `range`, from 0 to 1. */
function calculateShare(instant: number, { startAt, endAt }: TimeRange): number {
  return clamp((instant - startAt) / (endAt - startAt), { min: 0, max: 1 });
}

function getSpanStyle(span: TimeRange, range: TimeRange): ViewStyle {
  const startShare = calculateShare(span.startAt, range);
  const endShare = calculateShare(span.endAt, range);
  return { left: `${startShare * 100}%`, width: `${(endShare - startShare) * 100}%` };
}

function findSpan({ preview }: Plan, kinds: StepKind[]): TimeRange | null {
  const steps = preview.steps.filter(({ kind }) => kinds.includes(kind));
  const [firstStep] = steps;
  const lastStep = steps.at(-1);
  return firstStep && lastStep
    ? { startAt: firstStep.startAt, endAt: getStepEndAt(lastStep) }
    : null;
}

function StripLabels({ plan }: { plan: Plan }): ReactNode {
  const { t } = useLocalization();
  const getMinutes = (kind: StepKind): number =>
    plan.preview.steps.find((step) => step.kind === kind)?.durationMin ?? 0;
  const secondWait = getMinutes('retard') > 0 ? 'fridge' : 'proof';
  const secondWaitMinutes = getMinutes('proof') + getMinutes('retard');
  // The labels share the free width in proportion to their steps, so they never overlap.
  const labels = [
    { key: 'mix', flexGrow: 0 },
    { key: 'bulk', flexGrow: getMinutes('bulk') },
    ...(secondWaitMinutes > 0 ? ([{ key: secondWait, flexGrow: secondWaitMinutes }] as const) : []),
    { key: 'bake', flexGrow: 0 },
  ] as const;
  return (
    <Row>
      {labels.map(({ key, flexGrow }) => (
        <Text
          key={key}
          variant="caption"
          isBold
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={{ flexGrow }}
        >
          {t(`planner.overview.${key}`)}
        </Text>
      ))}
    </Row>
  );
}

/** The plan to scale, over the sleep and away periods, with a marker under each conflict. */
export function OverviewStrip({ plan }: { plan: Plan }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { range, periods, conflicts } = plan;
  return (
    <Column aria-hidden gap="none">
      <View style={styles.strip}>
        {periods.map((period, index) => {
          const { icon, fill, foreground } = INTERVAL_STYLES[period.kind];
          const share = calculateShare(period.endAt, range) - calculateShare(period.startAt, range);
          return (
            <View
              key={index}
              style={[
                styles.period,
                getSpanStyle(period, range),
                { backgroundColor: colors[fill] },
              ]}
            >
              {share >= MIN_ICON_SHARE && <Icon icon={icon} size={14} color={foreground} />}
            </View>
          );
        })}
        {SEGMENTS.map(({ kinds, color }) => {
          const span = findSpan(plan, kinds);
          return (
            span && (
              <View
                key={kinds.join()}
                style={[
                  styles.segment,
                  color === 'primary' && styles.task,
                  getSpanStyle(span, range),
                ]}
              >
                <View style={[styles.bar, { backgroundColor: colors[color] }]} />
              </View>
            )
          );
        })}
        {conflicts.map(({ task }) => (
          <View
            key={task.startAt}
            style={[styles.marker, { left: `${calculateShare(task.startAt, range) * 100}%` }]}
          />
        ))}
      </View>
      <StripLabels plan={plan} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { height: BAR_TOP + BAR_HEIGHT + MARKER_SIZE + 6, marginBottom: 2 },
  period: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderRadius: spacing.sm,
  },
  segment: { position: 'absolute', top: BAR_TOP, height: BAR_HEIGHT, paddingHorizontal: 1 },
  // A 20-minute task stays visible in a plan of three days.
  task: { minWidth: 7, zIndex: 1 },
  bar: { flex: 1, borderRadius: 5 },
  marker: {
    position: 'absolute',
    top: BAR_TOP + BAR_HEIGHT + 3,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 4,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
