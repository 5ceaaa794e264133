import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BakeLog } from '@/domain/journal/bakeLog';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { BreadTile } from '@/ui/illustrations/BreadIllustration';
import { Row } from '@/ui/layout';
import { PhotoViewer } from '@/ui/photo/PhotoViewer';
import { StoredPhoto } from '@/ui/photo/StoredPhoto';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { openLogBake } from '../journalNavigation';

/** The cover at full width, and the other photos in a grid below it. */
export function PhotoGallery({ bakeLog }: { bakeLog: BakeLog }): ReactNode {
  const { t } = useLocalization();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { id, photos, appearance } = bakeLog;

  if (photos.length === 0) {
    return (
      <Card style={styles.card}>
        <BreadTile appearance={appearance} size={180} style={styles.illustration} />
        <Button
          variant="plain"
          icon={Camera}
          label={t('journal.detail.addPhotos')}
          isCompact
          onPress={() => openLogBake({ bakeLogId: id })}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row align="flex-start" wraps>
        {photos.map(({ fileName, caption }, index) => (
          <Touchable
            key={fileName}
            label={`${t('journal.photos.open', { number: index + 1 })} ${caption}`.trim()}
            onPress={() => setViewedIndex(index)}
            style={[styles.cell, index === 0 && styles.coverCell]}
          >
            <StoredPhoto
              fileName={fileName}
              variant={index === 0 ? 'full' : 'thumbnail'}
              style={index === 0 ? styles.cover : styles.thumbnail}
            />
            {caption !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.caption}>
                {caption}
              </Text>
            )}
          </Touchable>
        ))}
      </Row>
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
  card: { gap: spacing.xs, padding: spacing.sm },
  illustration: { height: 180 },
  cell: { flexGrow: 1, flexBasis: '30%', gap: spacing.xs },
  coverCell: { flexBasis: '100%' },
  cover: { width: '100%', aspectRatio: 4 / 3 },
  thumbnail: { height: 104 },
  caption: { paddingHorizontal: 6 },
});
