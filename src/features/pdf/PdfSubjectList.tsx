import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRecentBakeLogs, listUnloggedBakes } from '@/db/bakeLogRepository';
import { listStarters } from '@/db/starterRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { bakes } from '@/db/tables/bakes';
import { starters } from '@/db/tables/starters';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { formatStarterProfile } from '@/features/starters/starterText';
import { useLocalization, type Localization } from '@/i18n/localization';
import type { Database } from '@/services/database';
import { spacing } from '@/theme/tokens';
import { TouchableCard } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { BreadIllustration, BreadTile } from '@/ui/illustrations/BreadIllustration';
import { IllustrationTile } from '@/ui/illustrations/Illustration';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { Column } from '@/ui/layout';
import { useBodyPadding } from '@/ui/screen/ScrollBody';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import type { BakeReference } from './exportPdf';

const PAGE_SIZE = 30;
const TILE_SIZE = 56;

export type PdfSubject = BakeReference | { starterId: string };

type SubjectKind = 'bakes' | 'starters';

const EMPTY_ILLUSTRATIONS: Record<SubjectKind, ReactNode> = {
  bakes: <BreadIllustration appearance={DEFAULT_RECIPE_CONTENT.appearance} size={120} />,
  starters: <JarIllustration phase="rising" size={120} />,
};

interface SubjectItem {
  subject: PdfSubject;
  title: string;
  subtitle: string;
  picture: ReactNode;
}

function listBakeItems(
  database: Database,
  { formatDate }: Localization,
  limit: number,
): SubjectItem[] {
  const entries = listRecentBakeLogs(database, limit).map((bakeLog) => ({
    ...bakeLog,
    subject: { bakeLogId: bakeLog.id },
  }));
  const unloggedBakes = listUnloggedBakes(database, limit).map((bake) => ({
    ...bake.recipe,
    bakedAt: getFinishAt(bake),
    subject: { bakeId: bake.id },
  }));
  return [...entries, ...unloggedBakes]
    .sort((first, second) => second.bakedAt - first.bakedAt)
    .slice(0, limit)
    .map(({ subject, title, bakedAt, appearance }) => ({
      subject,
      title,
      subtitle: formatDate(bakedAt, 'date'),
      picture: <BreadTile appearance={appearance} size={TILE_SIZE} />,
    }));
}

function listStarterItems(database: Database, localization: Localization): SubjectItem[] {
  return listStarters(database).map((starter) => ({
    subject: { starterId: starter.id },
    title: starter.name,
    subtitle: formatStarterProfile(localization, starter),
    picture: (
      <IllustrationTile color="yellowTile" style={styles.tile}>
        <JarIllustration phase="rising" size={TILE_SIZE - spacing.sm} />
      </IllustrationTile>
    ),
  }));
}

export function PdfSubjectList({
  onSelect,
}: {
  onSelect: (subject: PdfSubject) => void;
}): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = {
    bakes: useDatabaseQuery([bakes, bakeLogs], listBakeItems, localization, limit),
    starters: useDatabaseQuery([starters], listStarterItems, localization),
  };
  const hasOnlyStarters = items.bakes.length === 0 && items.starters.length > 0;
  const [kind, setKind] = useState<SubjectKind>(hasOnlyStarters ? 'starters' : 'bakes');

  return (
    <Column gap="sm" fills>
      <View style={styles.segments}>
        <SegmentedControl<SubjectKind>
          label={t('pdf.chooser.label')}
          options={[
            { value: 'bakes', label: t('backup.kinds.bakes') },
            { value: 'starters', label: t('backup.kinds.starters') },
          ]}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FlashList
        key={kind}
        data={items[kind]}
        keyExtractor={({ subject }) => JSON.stringify(subject)}
        renderItem={({ item: { subject, title, subtitle, picture } }) => (
          <TouchableCard
            label={`${title}, ${subtitle}`}
            onPress={() => onSelect(subject)}
            style={styles.row}
          >
            {picture}
            <Column gap="none" fills>
              <Text variant="heading">{title}</Text>
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            </Column>
          </TouchableCard>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={EMPTY_ILLUSTRATIONS[kind]}
            title={t('pdf.chooser.emptyTitle')}
            message={t(`pdf.chooser.empty.${kind}`)}
          />
        }
        onEndReached={() => setLimit(items.bakes.length + PAGE_SIZE)}
        contentContainerStyle={useBodyPadding()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md, padding: 10 },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
});
