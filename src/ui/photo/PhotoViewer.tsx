import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Photo } from '@/domain/journal/bakeLog';
import { clamp } from '@/domain/math';
import type { PixelSize } from '@/domain/photos';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Text } from '../Text';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the screen for as long as it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<FlatList<Photo>>(null);
  const [pageSize, setPageSize] = useState<PixelSize | null>(null);
  const [index, setIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const lastIndex = photos.length - 1;

  function formatPosition(photoIndex: number): string {
    return t('journal.photos.position', { number: photoIndex + 1, total: photos.length });
  }

  function showPhoto(photoIndex: number): void {
    setIndex(photoIndex);
    setZoomedIndex(null);
    pagerRef.current?.scrollToIndex({ index: photoIndex, animated: false });
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.bar}>
          <Text role="heading" aria-live="polite" isBold color="onInk">
            {formatPosition(index)}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <View
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            setPageSize({ width: layout.width, height: layout.height })
          }
        >
          {pageSize && (
            <FlatList
              ref={pagerRef}
              data={photos}
              horizontal
              pagingEnabled
              scrollEnabled={zoomedIndex === null}
              showsHorizontalScrollIndicator={false}
              initialScrollIndex={initialIndex}
              initialNumToRender={1}
              windowSize={3}
              getItemLayout={(_, itemIndex) => ({
                index: itemIndex,
                length: pageSize.width,
                offset: pageSize.width * itemIndex,
              })}
              onScroll={({ nativeEvent: { contentOffset } }) =>
                setIndex(
                  clamp(Math.round(contentOffset.x / pageSize.width), { min: 0, max: lastIndex }),
                )
              }
              renderItem={({ item, index: itemIndex }) => (
                <ZoomablePhoto
                  fileName={item.fileName}
                  label={item.caption || formatPosition(itemIndex)}
                  size={pageSize}
                  isZoomed={itemIndex === zoomedIndex}
                  onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? itemIndex : null)}
                />
              )}
            />
          )}
        </View>
        <Row gap="md" style={[styles.bar, styles.captionBar]}>
          {lastIndex > 0 && (
            <IconButton
              icon={ChevronLeft}
              label={t('journal.photos.previous')}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
          )}
          <Text color="onInk" align="center" maxFontSizeMultiplier={1.5} style={styles.fill}>
            {photos[index]?.caption}
          </Text>
          {lastIndex > 0 && (
            <IconButton
              icon={ChevronRight}
              label={t('journal.photos.next')}
              disabled={index === lastIndex}
              onPress={() => showPhoto(index + 1)}
            />
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.ink },
  fill: { flex: 1 },
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  captionBar: { minHeight: 104 },
}));
