import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';

import { getMonthSummary } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { spacing } from '@/theme/tokens';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { formatMonthSummary } from '../journalText';

/** Queries its own totals, because the list may have loaded only part of the month. */
export function MonthHeading({ monthStartAt }: { monthStartAt: number }): ReactNode {
  const localization = useLocalization();
  const summary = useDatabaseQuery([bakeLogs], getMonthSummary, monthStartAt);
  const isCurrentYear = isSameYear(monthStartAt, useServices().clock.getNow());
  return (
    <Row
      justify="space-between"
      align="baseline"
      wraps
      style={{ marginTop: spacing.gutter, rowGap: 0 }}
    >
      <Text role="heading" variant="heading">
        {localization.formatDate(monthStartAt, isCurrentYear ? 'month' : 'monthYear')}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatMonthSummary(localization, summary)}
      </Text>
    </Row>
  );
}
