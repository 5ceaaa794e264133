import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BakeLog } from '@/domain/journal/bakeLog';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { PhotoViewer } from '@/ui/photo/PhotoViewer';
import { StoredPhoto } from '@/ui/photo/StoredPhoto';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { BakeLogCover } from '../BakeLogCover';

/** One column's heading: the entry's photos, title and date. */
export function ComparedEntry({ bakeLog }: { bakeLog: BakeLog }): ReactNode {
  const { t, formatDate } = useLocalization();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const isNarrow = useIsNarrow();
  const { title, bakedAt, photos } = bakeLog;
  const date = formatDate(bakedAt, 'date');
  const getPhotoLabel = (index: number): string =>
    `${t('journal.photos.open', { number: index + 1 })}, ${title}, ${date}`;
  return (
    <Card style={styles.card}>
      {photos.length === 0 ? (
        <BakeLogCover bakeLog={bakeLog} />
      ) : (
        <Touchable label={getPhotoLabel(0)} onPress={() => setViewedIndex(0)}>
          <BakeLogCover bakeLog={bakeLog} />
        </Touchable>
      )}
      {photos.length > 1 && (
        <Row gap="xs" wraps>
          {photos.slice(1).map(({ fileName }, offset) => (
            <Touchable
              key={fileName}
              label={getPhotoLabel(offset + 1)}
              onPress={() => setViewedIndex(offset + 1)}
              style={styles.thumbnailCell}
            >
              <StoredPhoto fileName={fileName} isCompact style={styles.thumbnail} />
            </Touchable>
          ))}
        </Row>
      )}
      <View style={styles.spacer} />
      <Column accessible gap="none" style={styles.text}>
        <Text
          variant={isNarrow ? 'caption' : 'button'}
          isBold
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {date}
        </Text>
      </Column>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minWidth: 0, gap: spacing.xs, padding: spacing.sm },
  thumbnailCell: { flexGrow: 1, flexBasis: 44 },
  thumbnail: { height: 60, borderRadius: 12 },
  spacer: { flexGrow: 1 },
  text: { paddingHorizontal: 6, paddingBottom: spacing.xs },
});
