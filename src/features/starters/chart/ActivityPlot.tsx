import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Rect } from 'react-native-svg';

import { calculateMean } from '@/domain/math';
import {
  CHART_INSET,
  findNearestFeeding,
  type ActivityChart,
} from '@/domain/starters/activityChart';
import { calculateFeedingHydrationPct } from '@/domain/starters/feedingRules';
import { useLocalization, type Localization } from '@/i18n/localization';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useHaptics } from '@/ui/useHaptics';

import { AXIS_WIDTH, ChartPanel, ValueAxis } from './ChartPanel';
import { formatHoursToPeak, formatRise } from '../starterText';

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const DENSE_POINT_COUNT = 40;

function formatChartSummary(localization: Localization, { measurements }: ActivityChart): string {
  const feedings = measurements.map(({ feeding }) => feeding);
  return localization.t('starters.chart.summary', {
    count: feedings.length,
    rise: formatRise(localization, calculateMean(feedings.map((item) => item.riseRatio))),
    duration: formatHoursToPeak(
      localization,
      calculateMean(feedings.map((item) => item.hoursToPeak)),
    ),
  });
}

interface ReadoutProps {
  label: string;
  value: string;
  color: ColorName;
}

function Readout({ label, value, color }: ReadoutProps): ReactNode {
  return (
    <Row align="baseline" wraps>
      <Text variant="caption" isBold color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text isBold maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </Row>
  );
}

interface ActivityPlotProps {
  chart: ActivityChart;
  panelWidth: number;
  now: number;
  showsHydration: boolean;
}

/** The two panels and their read-out. A tap or a horizontal drag selects the nearest peak. */
export function ActivityPlot({
  chart,
  panelWidth,
  now,
  showsHydration,
}: ActivityPlotProps): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, formatDayTime, formatQuantity } = localization;
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { measurements } = chart;
  const selection =
    measurements.find(({ feeding }) => feeding.id === selectedId) ?? measurements.at(-1);
  if (!selection) return null;
  const { feeding } = selection;

  function selectFeeding(feedingId: string | undefined): void {
    if (feedingId === undefined || feedingId === feeding.id) return;
    playHaptic('selection');
    setSelectedId(feedingId);
  }

  const selectNearest = ({ x }: { x: number }): void =>
    selectFeeding(findNearestFeeding(chart, x - AXIS_WIDTH)?.id);

  const selectAdjacent = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectFeeding(measurements[measurements.indexOf(selection) + step]?.feeding.id);
  };

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-spacing.sm, spacing.sm])
      .failOffsetY([-spacing.md, spacing.md])
      .runOnJS(true)
      .onUpdate(selectNearest),
    Gesture.Tap().runOnJS(true).onEnd(selectNearest),
  );

  const time = formatDayTime(feeding.fedAt, now);
  const rise = formatRise(localization, feeding.riseRatio);
  const duration = formatHoursToPeak(localization, feeding.hoursToPeak);
  const hydration = formatQuantity('percent', calculateFeedingHydrationPct(feeding));
  const panelProps = { width: panelWidth, selectedFeedingId: feeding.id, cursorX: selection.x };
  const [firstDayAt, middleDayAt] = chart.dateTicks;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS does not map role="slider" to the trait that enables increment and decrement.
        accessibilityRole="adjustable"
        aria-label={formatChartSummary(localization, chart)}
        aria-valuetext={[time, rise, duration, showsHydration && hydration]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={selectAdjacent}
        style={{ gap: spacing.xs }}
      >
        <Row align="baseline" justify="space-between" wraps>
          <Readout label={t('starters.chart.rise')} value={rise} color="secondaryText" />
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        </Row>
        {showsHydration && (
          <Readout label={t('common.formula.hydration')} value={hydration} color="premium" />
        )}
        <Row gap="none">
          <ValueAxis series={chart.rise} quantity="ratio" />
          <ChartPanel {...panelProps} series={chart.rise} color="secondary" pointRadius={1.5}>
            <Path d={chart.rise.areaPath} fill={colors.secondary} fillOpacity={0.16} />
            {showsHydration && (
              <Path
                {...LINE}
                d={chart.hydration.linePath}
                stroke={colors.premium}
                strokeWidth={2}
                strokeDasharray={[5, 5]}
              />
            )}
            <Path {...LINE} d={chart.rise.linePath} stroke={colors.secondary} strokeWidth={3} />
          </ChartPanel>
          {showsHydration && (
            <ValueAxis series={chart.hydration} quantity="percent" color="premium" align="right" />
          )}
        </Row>
        <Readout label={t('starters.chart.timeToPeak')} value={duration} color="primaryText" />
        <Row gap="none">
          <ValueAxis series={chart.hoursToPeak} quantity="hours" />
          <ChartPanel
            {...panelProps}
            series={chart.hoursToPeak}
            color="primary"
            pointRadius={measurements.length > DENSE_POINT_COUNT ? 1.8 : 3}
          >
            <Rect
              {...chart.idealBand}
              x={CHART_INSET}
              width={panelWidth - 2 * CHART_INSET}
              rx={6}
              fill={colors.highlightTint}
            />
          </ChartPanel>
        </Row>
        <Row justify="space-between" style={{ marginLeft: AXIS_WIDTH, width: panelWidth }}>
          {[
            formatDate(firstDayAt, 'dayMonth'),
            formatDate(middleDayAt, 'dayMonth'),
            t('common.time.today'),
          ].map((label) => (
            <Text key={label} variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          ))}
        </Row>
      </View>
    </GestureDetector>
  );
}
