import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PixelSize } from '@/domain/photos';
import { springs } from '@/theme/tokens';

import { StoredPhoto } from './StoredPhoto';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  fileName: string;
  label: string;
  size: PixelSize;
  /** While true, a drag moves the photo. Otherwise the drag is left to the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms on a pinch or a double tap. */
export function ZoomablePhoto({
  fileName,
  label,
  size,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) scale.set(withSpring(1, springs.sheet));
  }, [isZoomed, scale]);

  // Offsets are limited so that the scaled frame always covers the page.
  function limitOffset(offset: number, pageLength: number): number {
    'worklet';
    const maxOffset = (pageLength * Math.max(0, scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, size.width));
      offsetY.set(limitOffset(offsetY.get() + changeY, size.height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        offsetX.set((size.width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
        offsetY.set((size.height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
        scale.set(withSpring(DOUBLE_TAP_SCALE, springs.sheet));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), size.width) },
      { translateY: limitOffset(offsetY.get(), size.height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View style={[styles.page, size]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <StoredPhoto
            fileName={fileName}
            variant="full"
            contentFit="contain"
            label={label}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' }, fill: { flex: 1 } });
