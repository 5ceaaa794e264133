import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BAKE_LOG_RANGES } from '@/domain/journal/bakeLog';
import type { MonthSummary } from '@/domain/journal/months';
import { roundTo } from '@/domain/math';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { formatMonthSummary } from '../journalText';

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 4;

interface CrumbChartProps {
  months: readonly MonthSummary[];
  highlightedMonthStartAt: number | null;
}

/** One bar per month, from zero to the average crumb rating. */
export function CrumbChart({ months, highlightedMonthStartAt }: CrumbChartProps): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, formatNumber } = localization;
  const styles = useStyles();
  const descriptions = months.map(
    (month) =>
      `${formatDate(month.monthStartAt, 'monthYear')}: ${formatMonthSummary(localization, month)}`,
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={t('journal.progress.chart', { months: descriptions.join('; ') })}
      align="flex-end"
      style={styles.chart}
    >
      {months.map(({ monthStartAt, averageCrumb }) => {
        const height = ((averageCrumb ?? 0) / BAKE_LOG_RANGES.rating.max) * MAX_BAR_HEIGHT;
        return (
          <Column key={monthStartAt} gap="xs" fills>
            {averageCrumb !== null && (
              <Text variant="caption" isBold align="center" maxFontSizeMultiplier={1.2}>
                {formatNumber(roundTo(averageCrumb, 1))}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                monthStartAt === highlightedMonthStartAt && styles.highlightedBar,
                { height: Math.max(EMPTY_BAR_HEIGHT, height) },
              ]}
            />
            <Text variant="caption" isBold align="center" maxFontSizeMultiplier={1}>
              {formatDate(monthStartAt, 'monthShort')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Room for a full bar and both labels, so that the card keeps its height between pages.
  chart: { minHeight: MAX_BAR_HEIGHT + 44 },
  bar: { borderRadius: 10, backgroundColor: colors.onFill, opacity: 0.42 },
  highlightedBar: { backgroundColor: colors.highlight, opacity: 1 },
}));
