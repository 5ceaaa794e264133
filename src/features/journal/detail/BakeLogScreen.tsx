import Columns from 'lucide-react-native/icons/columns-2';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { findBakeLog, findPreviousBakeLog } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { BakeLog } from '@/domain/journal/bakeLog';
import { RATING_FIELDS, type RatingField } from '@/domain/journal/comparison';
import { openBake } from '@/features/bakes/bakeNavigation';
import { DoughCheckHistory } from '@/features/doughCheck/DoughCheckHistory';
import { exportBakePdf } from '@/features/pdf/exportPdf';
import { openPlan } from '@/features/planner/plannerNavigation';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { ListCard, ListRow } from '@/ui/ListRow';
import { runAction, showToast } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { StackScreen } from '@/ui/screen/StackScreen';
import { Section } from '@/ui/Section';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

import { rateBakeLog, removeBakeLog } from '../bakeLogActions';
import { openComparison, openLogBake } from '../journalNavigation';
import { formatCondition } from '../journalText';
import { MissingEntryScreen } from '../MissingEntryScreen';
import { RatingControl } from '../RatingControl';
import { PhotoGallery } from './PhotoGallery';

// The widths fit each label at the largest text size, and one row on a 390-point screen.
const CONDITION_TILES = [
  { field: 'hydrationPct', labelKey: 'common.formula.hydration', minWidth: 106 },
  { field: 'roomTempC', labelKey: 'common.formula.room', minWidth: 96 },
  { field: 'bulkMinutes', labelKey: 'journal.bulkTime', minWidth: 130 },
] as const;

function ConditionTiles({ bakeLog }: { bakeLog: BakeLog }): ReactNode {
  const localization = useLocalization();
  const tiles = CONDITION_TILES.flatMap(({ field, labelKey, minWidth }) => {
    const value = bakeLog[field];
    if (value === null) return [];
    const text = formatCondition(localization, field, value);
    return [
      <Row key={field} align="stretch" style={{ flexGrow: 1, flexBasis: minWidth }}>
        <StatTile label={localization.t(labelKey)} value={text} />
      </Row>,
    ];
  });
  if (tiles.length === 0) return null;
  return (
    <Row align="stretch" wraps>
      {tiles}
    </Row>
  );
}

/** Ratings often wait until the loaf is cut, so they can be set here without opening the form. */
function Ratings({ bakeLog }: { bakeLog: BakeLog }): ReactNode {
  const services = useServices();
  const { t } = useLocalization();

  function saveRating(field: RatingField, rating: number | null): void {
    rateBakeLog(services, bakeLog, field, rating);
    showToast({
      message: t('journal.detail.rated'),
      onUndo: () => rateBakeLog(services, bakeLog, field, bakeLog[field]),
    });
  }

  return (
    <Card>
      {RATING_FIELDS.map((field) => (
        <RatingControl
          key={field}
          field={field}
          rating={bakeLog[field]}
          onChange={(rating) => runAction(() => saveRating(field, rating))}
        />
      ))}
    </Card>
  );
}

function RelatedLinks({
  bakeLog: { id, bakeId, title, bakedAt },
}: {
  bakeLog: BakeLog;
}): ReactNode {
  const { t, formatDate } = useLocalization();
  const previous = useDatabaseQuery([bakeLogs], findPreviousBakeLog, title, bakedAt);
  if (previous === null && bakeId === null) return null;
  return (
    <ListCard>
      {previous && (
        <ListRow
          icon={Columns}
          title={t('journal.detail.comparePrevious')}
          subtitle={formatDate(previous.bakedAt, 'date')}
          onPress={() => openComparison(previous.id, id)}
        />
      )}
      {bakeId !== null && (
        <ListRow
          icon={ListChecks}
          title={t('journal.detail.viewBake')}
          onPress={() => openBake(bakeId)}
        />
      )}
    </ListCard>
  );
}

export function BakeLogScreen({ bakeLogId }: { bakeLogId: string }): ReactNode {
  const services = useServices();
  const { t, formatDate } = useLocalization();
  // Keeps the entry on screen while the screen slides away after a deletion.
  const [deletedBakeLog, setDeletedBakeLog] = useState<BakeLog | null>(null);
  const bakeLog = useDatabaseQuery([bakeLogs], findBakeLog, bakeLogId) ?? deletedBakeLog;
  if (!bakeLog) return <MissingEntryScreen />;

  function deleteEntry(entry: BakeLog): void {
    const { undo, deletePhotos } = removeBakeLog(services, entry);
    setDeletedBakeLog(entry);
    navigateBack();
    showToast({ message: t('journal.detail.deleted'), onUndo: undo, onExpire: deletePhotos });
  }

  return (
    <StackScreen
      title={bakeLog.title}
      overline={formatDate(bakeLog.bakedAt, 'date')}
      menuItems={[
        {
          title: t('pdf.export'),
          icon: FileText,
          onSelect: () => exportBakePdf(services, { bakeLogId }),
        },
        {
          title: t('journal.detail.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: () => deleteEntry(bakeLog),
        },
      ]}
      footer={
        <>
          <Button
            label={t('common.edit')}
            icon={Pencil}
            onPress={() => openLogBake({ bakeLogId })}
            fills
          />
          <Button
            variant="primary"
            label={t('journal.detail.bakeAgain')}
            icon={Repeat}
            onPress={() => openPlan({ bakeLogId })}
            fills
          />
        </>
      }
    >
      <ScrollBody>
        <PhotoGallery bakeLog={bakeLog} />
        <ConditionTiles bakeLog={bakeLog} />
        <Ratings bakeLog={bakeLog} />
        <Section title={t('journal.notes')}>
          <Card>
            <Text selectable variant="bodyLarge" color={bakeLog.notes ? 'text' : 'textMuted'}>
              {bakeLog.notes || t('journal.detail.noNotes')}
            </Text>
          </Card>
        </Section>
        <RelatedLinks bakeLog={bakeLog} />
        {bakeLog.bakeId !== null && <DoughCheckHistory bakeId={bakeLog.bakeId} />}
      </ScrollBody>
    </StackScreen>
  );
}
