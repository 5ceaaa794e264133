import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization, type Localization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { TIME_TEXT_PROPS } from './TimeColumnSizer';
import { MARKER_SIZE, TimelineMarker, type MarkerState } from './TimelineMarker';

export interface TimelineRowProps {
  at: number;
  title: string;
  state: MarkerState;
  duration?: string;
  warning?: string | null;
  onPress?: () => void;
  /** Shown below the title. */
  details?: ReactNode;
}

interface TimelineRowLayout {
  timeWidth: number;
  isFirst: boolean;
  isLast: boolean;
}

function describeState({ t }: Localization, state: MarkerState): string | null {
  if (state === 'pending' || state === 'goal') return null;
  return t(`bakes.timeline.${state === 'due' ? 'current' : state}`);
}

// Plan rebuilds the timeline on each edit, and most rows stay as they are.
export const TimelineRow = memo(function TimelineRow({
  at,
  title,
  state,
  duration,
  warning,
  onPress,
  details,
  timeWidth,
  isFirst,
  isLast,
}: TimelineRowProps & TimelineRowLayout): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();
  // Beside the rail, a narrow screen has room for only two or three words a line.
  const areDetailsFullWidth = useIsNarrow() && Boolean(details);
  const markerLeft = spacing.sm + timeWidth + spacing.sm;
  const railStyle = [styles.rail, { left: markerLeft + (MARKER_SIZE - borderWidth.outline) / 2 }];
  const hasRailBelow = !isLast && !areDetailsFullWidth;
  const isPast = state === 'done' || state === 'skipped';
  const color = isPast ? 'textMuted' : 'text';
  const time = state === 'skipped' ? null : localization.formatTime(at);
  const stateText = describeState(localization, state);
  const label = [title, time, state !== 'skipped' && duration, stateText]
    .filter(Boolean)
    .join(', ');

  const summary = (
    <>
      <View
        style={[railStyle, isFirst && styles.railFromMarker, !hasRailBelow && styles.railToMarker]}
      />
      <Text
        {...TIME_TEXT_PROPS}
        color={color}
        align="right"
        style={[styles.fixed, { width: timeWidth }]}
      >
        {time}
      </Text>
      <TimelineMarker state={state} />
      <View style={styles.title}>
        <Text
          isBold={!isPast}
          color={color}
          maxFontSizeMultiplier={1.5}
          style={state === 'skipped' && styles.struck}
        >
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
          {state === 'skipped' ? stateText : duration}
        </Text>
      </View>
    </>
  );

  return (
    <View
      style={[styles.row, state === 'current' && styles.current, state === 'due' && styles.due]}
    >
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.summary}>
          {summary}
        </View>
      )}
      {(Boolean(warning) || Boolean(details)) && (
        <View>
          {hasRailBelow && <View style={railStyle} />}
          <Column
            gap="sm"
            align="flex-start"
            style={[
              styles.details,
              areDetailsFullWidth
                ? styles.fullWidthDetails
                : { marginLeft: markerLeft + MARKER_SIZE + spacing.sm },
            ]}
          >
            {warning ? <Badge tint="warning" label={warning} /> : null}
            {details}
          </Column>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, touchTarget }) => ({
  row: { borderRadius: radius.inset },
  current: { backgroundColor: colors.secondaryTint },
  due: { backgroundColor: colors.primaryTint },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: borderWidth.outline,
    backgroundColor: colors.border,
    opacity: 0.5,
  },
  railFromMarker: { top: '50%' },
  railToMarker: { bottom: '50%' },
  summary: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  fixed: { flexShrink: 0 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  struck: { textDecorationLine: 'line-through' },
  details: { marginTop: -spacing.xs, paddingRight: spacing.sm, paddingBottom: spacing.md },
  fullWidthDetails: { marginTop: 0, marginLeft: spacing.md },
}));
