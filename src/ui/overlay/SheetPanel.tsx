import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing, springs } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Text } from '../Text';

const DISMISS_DISTANCE = 110;

interface SheetPanelProps {
  title: string;
  /** Called by the close button, a tap on the scrim and a drag down. It may decline to close. */
  onRequestClose: () => void;
  isFullHeight?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  title,
  onRequestClose,
  isFullHeight = false,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withSpring(0, springs.sheet)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onRequestClose);
      offsetY.set(withSpring(0, springs.sheet));
    });

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.md }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onRequestClose}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onRequestClose}
        style={[styles.panel, isFullHeight && styles.fullHeight, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.grabber} />
            <Row gap="md" justify="space-between">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onRequestClose} />
            </Row>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    // The side borders lie outside the screen, so that only the top edge shows a line.
    marginHorizontal: -borderWidth.outline,
    borderWidth: borderWidth.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
