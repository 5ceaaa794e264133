import type { ReactNode } from 'react';

import { findBakeLog } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { orderByBakedAt } from '@/domain/journal/comparison';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { StackScreen } from '@/ui/screen/StackScreen';
import { Text } from '@/ui/Text';

import { describeComparison } from '../journalText';
import { MissingEntryScreen } from '../MissingEntryScreen';
import { ComparedEntry } from './ComparedEntry';
import { ComparisonTable } from './ComparisonTable';

interface CompareScreenProps {
  firstId: string;
  secondId: string;
}

export function CompareScreen({ firstId, secondId }: CompareScreenProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const first = useDatabaseQuery([bakeLogs], findBakeLog, firstId);
  const second = useDatabaseQuery([bakeLogs], findBakeLog, secondId);
  if (!first || !second) return <MissingEntryScreen />;

  const pair = orderByBakedAt(first, second);
  return (
    <StackScreen title={t('journal.compare.title')} overline={t('journal.title')}>
      <ScrollBody>
        <Row gap="md" align="stretch">
          <ComparedEntry bakeLog={pair.earlier} />
          <ComparedEntry bakeLog={pair.later} />
        </Row>
        <Card tone="highlight" style={{ gap: spacing.xs }}>
          <Text role="heading" variant="label">
            {t('journal.compare.whatChanged')}
          </Text>
          <Text variant="heading">{describeComparison(localization, pair)}</Text>
        </Card>
        <ComparisonTable pair={pair} />
      </ScrollBody>
    </StackScreen>
  );
}
