import Image from 'lucide-react-native/icons/image';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  countItems,
  exceedsFreeLimit,
  type ConflictPolicy,
  type ImportPlan,
} from '@/domain/backup/importPlan';
import { RECORD_KINDS } from '@/domain/backup/records';
import { useLocalization } from '@/i18n/localization';
import { useIsPro } from '@/state/entitlementStore';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Icon, type Glyph } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { ListCard } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { KIND_ICONS } from '../kindIcons';
import { countRestorablePhotos, type PreparedImport } from './importData';

interface ChangeRowProps {
  label: string;
  icon: Glyph;
  addedCount: number;
  updatedCount: number;
}

function ChangeRow({ label, icon, addedCount, updatedCount }: ChangeRowProps): ReactNode {
  const { t, formatNumber } = useLocalization();
  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon icon={icon} />
      <Row fills wraps justify="space-between">
        <Text isBold>{label}</Text>
        <Row gap="xs" wraps>
          {addedCount > 0 && (
            <Badge
              tint="positive"
              label={t('backup.preview.added', { total: formatNumber(addedCount) })}
            />
          )}
          {updatedCount > 0 && (
            <Badge
              tint="warning"
              label={t('backup.preview.updated', { total: formatNumber(updatedCount) })}
            />
          )}
        </Row>
      </Row>
    </Row>
  );
}

function ChangeList({ plan, photoCount }: { plan: ImportPlan; photoCount: number }): ReactNode {
  const { t } = useLocalization();
  const { added, conflicting } = plan;
  const rows: ChangeRowProps[] = [
    ...RECORD_KINDS.map((kind) => ({
      label: t(`backup.kinds.${kind}`),
      icon: KIND_ICONS[kind],
      addedCount: added.records[kind].length,
      updatedCount: conflicting.records[kind].length,
    })),
    { label: t('backup.kinds.photos'), icon: Image, addedCount: photoCount, updatedCount: 0 },
    {
      label: t('common.settings'),
      icon: Settings,
      addedCount: Object.keys(added.settings).length,
      updatedCount: Object.keys(conflicting.settings).length,
    },
  ];
  return (
    <ListCard>
      {rows
        .filter(({ addedCount, updatedCount }) => addedCount + updatedCount > 0)
        .map((row) => (
          <ChangeRow key={row.label} {...row} />
        ))}
    </ListCard>
  );
}

interface ImportPreviewProps {
  prepared: PreparedImport;
  onConfirm: (policy: ConflictPolicy) => void;
}

export function ImportPreview({ prepared, onConfirm }: ImportPreviewProps): ReactNode {
  const { t, formatDate, formatTime } = useLocalization();
  const isPro = useIsPro();
  const { plan, exportedAt, photos, absentPhotos } = prepared;
  const photoCount = countRestorablePhotos(prepared);
  const conflictCount = countItems(plan.conflicting);
  const hasAdditions = countItems(plan.added) + photoCount > 0;
  const time = `${formatDate(exportedAt, 'date')} ${formatTime(exportedAt)}`;

  return (
    <>
      <Text color="textMuted">{t('backup.preview.summary', { time })}</Text>
      <ChangeList plan={plan} photoCount={photoCount} />
      {conflictCount > 0 && (
        <Banner
          tint="warning"
          icon={TriangleAlert}
          title={t('backup.preview.conflictTitle', { count: conflictCount })}
          message={t('backup.preview.conflictMessage')}
        />
      )}
      {!photos && absentPhotos.length > 0 && (
        <Banner icon={Image} message={t('backup.preview.withoutPhotos')} />
      )}
      {!isPro && exceedsFreeLimit(plan) && (
        <Banner tint="premium" message={t('backup.preview.overLimit')} />
      )}
      {conflictCount === 0 ? (
        <Button
          variant="primary"
          label={t('backup.preview.confirm')}
          onPress={() => onConfirm('keep')}
        />
      ) : (
        <Column>
          {hasAdditions && (
            <Button
              variant="primary"
              label={t('backup.preview.addOnly')}
              onPress={() => onConfirm('keep')}
            />
          )}
          <Button
            label={t(hasAdditions ? 'backup.preview.addAndUpdate' : 'backup.preview.update')}
            onPress={() => onConfirm('replace')}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm + 2 } });
