import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { CHART_INSET, type ChartSeries } from '@/domain/starters/activityChart';
import { useLocalization } from '@/i18n/localization';
import type { Quantity } from '@/i18n/quantityFormatter';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { Text } from '@/ui/Text';

export const PANEL_HEIGHT = 84;
export const AXIS_WIDTH = 44;

const TICK_LABEL_HEIGHT = 20;

interface ValueAxisProps {
  series: ChartSeries;
  quantity: Quantity;
  color?: ColorName;
  align?: 'left' | 'right';
}

export function ValueAxis({
  series,
  quantity,
  color = 'textMuted',
  align = 'left',
}: ValueAxisProps): ReactNode {
  const { formatQuantity } = useLocalization();
  return (
    <View style={styles.axis}>
      {series.ticks.map(({ value, y }) => (
        <Text
          key={value}
          variant="caption"
          color={color}
          align={align}
          maxFontSizeMultiplier={1}
          style={[styles.tickLabel, { top: y - TICK_LABEL_HEIGHT / 2, [align]: 0 }]}
        >
          {formatQuantity(quantity, value)}
        </Text>
      ))}
    </View>
  );
}

interface ChartPanelProps {
  series: ChartSeries;
  width: number;
  color: ColorName;
  pointRadius: number;
  selectedFeedingId: string;
  /** The x of the selected feeding, which may have no point in this series. */
  cursorX: number;
  /** Drawn above the grid and behind the points. */
  children: ReactNode;
}

export function ChartPanel({
  series,
  width,
  color,
  pointRadius,
  selectedFeedingId,
  cursorX,
  children,
}: ChartPanelProps): ReactNode {
  const { colors } = useTheme();
  const selectedPoint = series.points.find(({ feeding }) => feeding.id === selectedFeedingId);
  return (
    <Svg width={width} height={PANEL_HEIGHT}>
      <Path
        d={series.ticks.map(({ y }) => `M${CHART_INSET} ${y}H${width - CHART_INSET}`).join('')}
        stroke={colors.divider}
      />
      {children}
      <Line
        x1={cursorX}
        x2={cursorX}
        y1={0}
        y2={PANEL_HEIGHT}
        stroke={colors.border}
        strokeDasharray={[2, 3]}
      />
      {/* Zero-length segments with round caps draw every point in one native view. */}
      <Path
        d={series.points.map(({ x, y }) => `M${x} ${y}h0.01`).join('')}
        stroke={colors[color]}
        strokeWidth={2 * pointRadius}
        strokeLinecap="round"
      />
      {selectedPoint && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={6}
          fill={colors[color]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  axis: { width: AXIS_WIDTH, height: PANEL_HEIGHT },
  // Wider than the axis, because a Chinese unit reaches into the panel's inset.
  tickLabel: { position: 'absolute', width: AXIS_WIDTH + 12, lineHeight: TICK_LABEL_HEIGHT },
});
