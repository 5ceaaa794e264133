import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { undoToast, useToastStore } from './toast';

/**
 * Draws the toast at the bottom of the focused screen's content. Each screen has a host, because
 * iOS presents a modal route above the root view.
 */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));
  if (!toast) return null;

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { bottom: spacing.md + bottomInset }]}
    >
      <Icon icon={toast.tone === 'error' ? CircleAlert : CircleCheck} color="toastAction" />
      <Text isBold color="onToast" maxFontSizeMultiplier={1.5} style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Touchable label={t('common.undo')} onPress={undoToast} style={styles.undo}>
          <Text variant="button" color="toastAction" maxFontSizeMultiplier={1.5}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, buttonHeight, touchTarget }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.inset,
    borderWidth: borderWidth.outline,
    borderColor: colors.background,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  undo: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
