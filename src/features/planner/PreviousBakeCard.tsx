import type { ReactNode } from 'react';

import type { BakeLog } from '@/domain/journal/bakeLog';
import { useLocalization } from '@/i18n/localization';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** The notes and ratings of the entry that the plan repeats. */
export function PreviousBakeCard({ bakeLog }: { bakeLog: BakeLog }): ReactNode {
  const { t, formatDate } = useLocalization();
  const { bakedAt, notes, crumbRating, crustRating } = bakeLog;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="label" color="textMuted">
          {t('planner.lastBake.title', { date: formatDate(bakedAt, 'date') })}
        </Text>
        <Text>{notes === '' ? t('planner.lastBake.noNotes') : notes}</Text>
      </Column>
      {(crumbRating !== null || crustRating !== null) && (
        <Row wraps>
          {crumbRating !== null && (
            <Badge tint="notice" label={t('planner.lastBake.crumb', { rating: crumbRating })} />
          )}
          {crustRating !== null && (
            <Badge tint="notice" label={t('planner.lastBake.crust', { rating: crustRating })} />
          )}
        </Row>
      )}
    </Card>
  );
}
