import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useHaptics } from '../useHaptics';
import { showToast, useToastStore } from './toast';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 8000;

/** Announces and expires toasts. Mounted once, because a toast outlives the screen that shows it. */
export function useToastEffects(): void {
  const playHaptic = useHaptics();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useToastStore.subscribe(({ toast }) => {
      clearTimeout(timer);
      if (!toast) return;
      Keyboard.dismiss();
      playHaptic(toast.tone ?? 'success');
      AccessibilityInfo.announceForAccessibility(toast.message);
      const needsAttention = toast.onUndo !== undefined || toast.tone === 'error';
      timer = setTimeout(
        () => showToast(null),
        needsAttention ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
      );
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [playHaptic]);
}
