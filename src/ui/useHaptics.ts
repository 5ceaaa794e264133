import { useCallback } from 'react';

import type { HapticKind } from '@/services/haptics';
import { useServices } from '@/services/ServicesProvider';
import { getSettings } from '@/state/settingsStore';

/** Returns a function that plays a haptic, unless the baker turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { haptics } = useServices();
  return useCallback(
    (kind) => {
      if (getSettings().hapticsOn) haptics.play(kind);
    },
    [haptics],
  );
}
