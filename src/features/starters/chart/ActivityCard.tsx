import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { listFeedingsSince } from '@/db/feedingRepository';
import { feedings } from '@/db/tables/feedings';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import {
  buildActivityChart,
  CHART_DAY_COUNTS,
  getChartStartAt,
} from '@/domain/starters/activityChart';
import { requestPro } from '@/features/paywall/requestPro';
import { useLocalization } from '@/i18n/localization';
import { useIsPro } from '@/state/entitlementStore';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { ActivityPlot } from './ActivityPlot';
import { AXIS_WIDTH, PANEL_HEIGHT } from './ChartPanel';

/** Used until the first layout. It fits the narrowest phone. */
const INITIAL_PLOT_WIDTH = 244;

interface ChartView {
  dayCount: number;
  showsHydration: boolean;
}

const STANDARD_VIEW: ChartView = { dayCount: CHART_DAY_COUNTS.standard, showsHydration: false };

function UnlockButton({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useLocalization();
  const { touchTarget } = useTheme();

  async function requestAdvancedCharts(): Promise<void> {
    if (await requestPro('advancedCharts')) onUnlock();
  }

  return (
    <Touchable
      label={t('starters.chart.unlock')}
      onPress={() => runAction(requestAdvancedCharts)}
      style={{ minHeight: touchTarget, marginVertical: -spacing.sm, justifyContent: 'center' }}
    >
      <Badge
        tint="premium"
        icon={Lock}
        label={t('common.time.dayCount', { count: CHART_DAY_COUNTS.extended })}
      />
    </Touchable>
  );
}

interface ViewControlsProps {
  view: ChartView;
  onChange: (view: ChartView) => void;
}

function ViewControls({ view, onChange }: ViewControlsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Row wraps>
      <Column style={{ flexGrow: 1, flexBasis: 170 }}>
        <SegmentedControl
          label={t('starters.chart.range')}
          options={Object.values(CHART_DAY_COUNTS).map((count) => ({
            value: count,
            label: t('common.time.dayCount', { count }),
          }))}
          value={view.dayCount}
          onChange={(dayCount) => onChange({ ...view, dayCount })}
        />
      </Column>
      <Chip
        role="checkbox"
        label={t('common.formula.hydration')}
        isSelected={view.showsHydration}
        onPress={() => onChange({ ...view, showsHydration: !view.showsHydration })}
      />
    </Row>
  );
}

function EmptyPlot(): ReactNode {
  const { t } = useLocalization();
  return (
    <Card tone="inset" style={{ alignItems: 'center', gap: spacing.xs, padding: spacing.gutter }}>
      <Icon icon={ChartSpline} size={32} color="secondaryText" />
      <Text isBold>{t('starters.chart.emptyTitle')}</Text>
      <Text color="textMuted" align="center">
        {t('starters.chart.emptyMessage')}
      </Text>
    </Card>
  );
}

export function ActivityCard({ starterId, now }: { starterId: string; now: number }): ReactNode {
  const { t } = useLocalization();
  const isPro = useIsPro();
  const [selectedView, setSelectedView] = useState(STANDARD_VIEW);
  const [plotWidth, setPlotWidth] = useState(INITIAL_PLOT_WIDTH);

  const { dayCount, showsHydration } = isPro ? selectedView : STANDARD_VIEW;
  const startAt = getChartStartAt(now, dayCount);
  const chartFeedings = useDatabaseQuery([feedings], listFeedingsSince, starterId, startAt);
  const width = plotWidth - AXIS_WIDTH * (showsHydration ? 2 : 1);
  const chart = buildActivityChart(chartFeedings, { now, dayCount, width, height: PANEL_HEIGHT });
  const peakCount = chart.measurements.length;

  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t('starters.chart.title', { dayCount })}
        </Text>
        {!isPro && (
          <UnlockButton
            onUnlock={() =>
              setSelectedView({ dayCount: CHART_DAY_COUNTS.extended, showsHydration: true })
            }
          />
        )}
      </Row>
      {peakCount === 0 ? (
        <EmptyPlot />
      ) : (
        <Column
          gap="sm"
          // A screen that is hidden under another can report a width of zero.
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width || plotWidth)}
        >
          <ActivityPlot
            chart={chart}
            panelWidth={width}
            now={now}
            showsHydration={showsHydration}
          />
          <Text variant="caption" color="textMuted">
            {t(peakCount === 1 ? 'starters.chart.singlePoint' : 'starters.chart.idealBand')}
          </Text>
        </Column>
      )}
      {isPro && <ViewControls view={selectedView} onChange={setSelectedView} />}
    </Card>
  );
}
