import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns from 'lucide-react-native/icons/columns-2';
import { useState, type ReactNode } from 'react';

import { findEarliestBakedAt, getMonthSummary } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import {
  calculateCrumbTrend,
  listMonthStarts,
  type CrumbTrend,
  type MonthSummary,
} from '@/domain/journal/months';
import { useLocalization, type Localization } from '@/i18n/localization';
import type { Database } from '@/services/database';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { CrumbChart } from './CrumbChart';

const MONTHS_PER_PAGE = 6;

function listMonthSummaries(database: Database, endAt: number): MonthSummary[] {
  return listMonthStarts(endAt, MONTHS_PER_PAGE).map((monthStartAt) =>
    getMonthSummary(database, monthStartAt),
  );
}

function describeTrend(
  { t, formatDate, formatNumber }: Localization,
  { monthStartAt, average, previousAverage }: CrumbTrend,
): string {
  if (previousAverage === null) {
    return t('journal.progress.first', { month: formatDate(monthStartAt, 'month') });
  }
  if (average === previousAverage) return t('journal.progress.steady');
  const key = average > previousAverage ? 'journal.progress.up' : 'journal.progress.down';
  return t(key, { average: formatNumber(previousAverage) });
}

interface ProgressCardProps {
  /** The chart's first page ends with this month. */
  latestBakedAt: number;
  /** Null when there is nothing to compare, or a selection is under way. */
  onCompare: (() => void) | null;
}

export function ProgressCard({ latestBakedAt, onCompare }: ProgressCardProps): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, formatNumber } = localization;
  const [pageIndex, setPageIndex] = useState(0);
  const endAt = addMonths(latestBakedAt, -pageIndex * MONTHS_PER_PAGE).getTime();
  const months = useDatabaseQuery([bakeLogs], listMonthSummaries, endAt);
  const earliestBakedAt = useDatabaseQuery([bakeLogs], findEarliestBakedAt);
  const startAt = months[0]?.monthStartAt ?? endAt;
  const hasEarlierMonths = earliestBakedAt !== null && earliestBakedAt < startAt;
  const hasPages = hasEarlierMonths || pageIndex > 0;
  const trend = calculateCrumbTrend(months);

  return (
    <Card tone="secondary">
      <Row align="flex-start" justify="space-between" wraps>
        <Column gap="none" style={{ flexGrow: 1, flexBasis: 110 }}>
          <Text role="heading" variant="label">
            {t('journal.progress.title')}
          </Text>
          {trend ? (
            <Row accessible align="baseline" wraps style={{ rowGap: 0 }}>
              <Text variant="numberLarge">{formatNumber(trend.average)}</Text>
              <Text isBold maxFontSizeMultiplier={1.3}>
                {describeTrend(localization, trend)}
              </Text>
            </Row>
          ) : (
            <Text variant="heading">{t('journal.progress.unrated')}</Text>
          )}
        </Column>
        {onCompare && (
          <Button label={t('journal.compare.title')} icon={Columns} isCompact onPress={onCompare} />
        )}
      </Row>
      {(trend !== null || hasPages) && (
        <CrumbChart months={months} highlightedMonthStartAt={trend?.monthStartAt ?? null} />
      )}
      {hasPages && (
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('journal.progress.earlier')}
            disabled={!hasEarlierMonths}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Row accessible aria-live="polite" gap="xs" justify="center" wraps fills>
            <Text
              variant="caption"
              isBold
              maxFontSizeMultiplier={1.3}
            >{`${formatDate(startAt, 'monthYear')} –`}</Text>
            <Text variant="caption" isBold maxFontSizeMultiplier={1.3}>
              {formatDate(endAt, 'monthYear')}
            </Text>
          </Row>
          <IconButton
            icon={ChevronRight}
            label={t('journal.progress.later')}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
      )}
    </Card>
  );
}
