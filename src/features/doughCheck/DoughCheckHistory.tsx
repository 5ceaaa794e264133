import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listDoughChecksOfBake } from '@/db/doughCheckRepository';
import { doughChecks } from '@/db/tables/doughChecks';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { DoughCheck } from '@/domain/doughCheck/doughCheck';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { StoredPhoto } from '@/ui/photo/StoredPhoto';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { getDoughCheckPath } from './doughCheckNavigation';
import { formatConfidence } from './doughCheckText';

function DoughCheckRow({ doughCheck }: { doughCheck: DoughCheck }): ReactNode {
  const localization = useLocalization();
  const { t, formatWeekdayTime } = localization;
  const { id, bakeId, createdAt, photoFileName, result } = doughCheck;
  const title = result ? t(`doughCheck.verdict.${result.verdict}`) : t('doughCheck.unsent');
  const status = result ? formatConfidence(localization, result.confidence) : t('doughCheck.retry');
  const details = `${formatWeekdayTime(createdAt)} · ${status}`;
  return (
    <TouchableCard
      label={`${title}, ${details}`}
      onPress={() => router.navigate(getDoughCheckPath({ bakeId, doughCheckId: id }))}
      style={styles.row}
    >
      <StoredPhoto fileName={photoFileName} isCompact style={styles.photo} />
      <Column gap="none" fills>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="textMuted" />
    </TouchableCard>
  );
}

export const DoughCheckHistory = memo(function DoughCheckHistory({
  bakeId,
}: {
  bakeId: string;
}): ReactNode {
  const { t } = useLocalization();
  const checks = useDatabaseQuery([doughChecks], listDoughChecksOfBake, bakeId);
  if (checks.length === 0) return null;
  return (
    <Section title={t('doughCheck.history')}>
      {checks.map((doughCheck) => (
        <DoughCheckRow key={doughCheck.id} doughCheck={doughCheck} />
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  photo: { width: 56, height: 56 },
});
