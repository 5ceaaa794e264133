import type { ReactNode } from 'react';

import type { BakeLog } from '@/domain/journal/bakeLog';
import {
  calculateDifference,
  RATING_FIELDS,
  type BakeLogPair,
  type ConditionField,
  type RatingField,
} from '@/domain/journal/comparison';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Column, Row } from '@/ui/layout';
import { ListCard } from '@/ui/ListRow';
import { StarRating } from '@/ui/StarRating';
import { Text } from '@/ui/Text';

import { FIELD_LABEL_KEYS, formatCondition, formatDifference } from '../journalText';

const CONDITION_ROWS = ['hydrationPct', 'roomTempC', 'bulkMinutes'] as const;

interface ComparisonRowProps {
  pair: BakeLogPair;
  field: ConditionField | RatingField | 'notes';
  renderValue: (bakeLog: BakeLog) => ReactNode;
}

function ComparisonRow({ pair, field, renderValue }: ComparisonRowProps): ReactNode {
  const localization = useLocalization();
  const difference = field === 'notes' ? null : calculateDifference(pair, field);
  return (
    <Column gap="xs" style={{ paddingVertical: spacing.md }}>
      <Row justify="space-between">
        <Text role="heading" variant="label" color="textMuted">
          {localization.t(FIELD_LABEL_KEYS[field])}
        </Text>
        {field !== 'notes' && difference !== null && (
          <Badge
            tint={difference === 0 ? 'neutral' : 'notice'}
            label={formatDifference(localization, field, difference)}
          />
        )}
      </Row>
      <Row gap="gutter" align="flex-start">
        <Column align="flex-start" fills>
          {renderValue(pair.earlier)}
        </Column>
        <Column align="flex-start" fills>
          {renderValue(pair.later)}
        </Column>
      </Row>
    </Column>
  );
}

/** The earlier entry is on the left. Each difference is the right value minus the left. */
export function ComparisonTable({ pair }: { pair: BakeLogPair }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;

  function renderCondition(field: ConditionField, value: number | null): ReactNode {
    if (value === null)
      return (
        <Text color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('journal.notRecorded')}
        </Text>
      );
    return (
      <Text variant="number" maxFontSizeMultiplier={1.3}>
        {formatCondition(localization, field, value)}
      </Text>
    );
  }

  function renderRating(field: RatingField, rating: number | null): ReactNode {
    if (rating === null)
      return (
        <Text color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('journal.rating.none')}
        </Text>
      );
    return <StarRating label={t(FIELD_LABEL_KEYS[field])} rating={rating} size={20} />;
  }

  return (
    <ListCard>
      {CONDITION_ROWS.map((field) => (
        <ComparisonRow
          key={field}
          pair={pair}
          field={field}
          renderValue={(bakeLog) => renderCondition(field, bakeLog[field])}
        />
      ))}
      {RATING_FIELDS.map((field) => (
        <ComparisonRow
          key={field}
          pair={pair}
          field={field}
          renderValue={(bakeLog) => renderRating(field, bakeLog[field])}
        />
      ))}
      <ComparisonRow
        pair={pair}
        field="notes"
        renderValue={({ notes }) => (
          <Text color={notes ? 'text' : 'textMuted'} style={{ alignSelf: 'stretch' }}>
            {notes || t('journal.compare.noNotes')}
          </Text>
        )}
      />
    </ListCard>
  );
}
