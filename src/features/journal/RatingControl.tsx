import type { ReactNode } from 'react';

import type { RatingField } from '@/domain/journal/comparison';
import { useLocalization } from '@/i18n/localization';
import { Column, Row } from '@/ui/layout';
import { StarRatingInput } from '@/ui/StarRating';
import { Text } from '@/ui/Text';

import { FIELD_LABEL_KEYS } from './journalText';

const WORD_GROUPS = { crumbRating: 'crumbWords', crustRating: 'crustWords' } as const;
const WORD_KEYS = ['one', 'two', 'three', 'four', 'five'] as const;

interface RatingControlProps {
  field: RatingField;
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Five stars under the rating's name and its meaning in words. */
export function RatingControl({ field, rating, onChange }: RatingControlProps): ReactNode {
  const { t } = useLocalization();
  const label = t(FIELD_LABEL_KEYS[field]);
  const wordKey = rating === null ? undefined : WORD_KEYS[rating - 1];
  return (
    <Column gap="xs">
      <Row justify="space-between" align="baseline" wraps>
        <Text variant="heading">{label}</Text>
        <Text isBold={wordKey !== undefined} color={wordKey ? 'secondaryText' : 'textMuted'}>
          {wordKey
            ? t(`journal.rating.${WORD_GROUPS[field]}.${wordKey}`)
            : t('journal.rating.none')}
        </Text>
      </Row>
      <StarRatingInput label={label} rating={rating} onChange={onChange} />
    </Column>
  );
}
