import type { ReactNode } from 'react';

import type { BakeLog } from '@/domain/journal/bakeLog';
import { useLocalization } from '@/i18n/localization';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { StarRating } from '@/ui/StarRating';
import { Text } from '@/ui/Text';

function Rating({ label, rating }: { label: string; rating: number | null }): ReactNode {
  if (rating === null) return null;
  return (
    <Row gap="xs">
      <Text aria-hidden variant="caption" isBold color="textMuted">
        {label}
      </Text>
      <StarRating label={label} rating={rating} size={15} />
    </Row>
  );
}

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
        <Row gap="md" wraps>
          <Rating label={t('journal.crumb')} rating={crumbRating} />
          <Rating label={t('journal.crust')} rating={crustRating} />
        </Row>
      </Column>
    </Card>
  );
}
