import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 110;

/** Returns press handlers that repeat `action` from a long press until the release. */
export function useRepeatWhileHeld(action: () => void): {
  onLongPress: () => void;
  onPressOut: () => void;
} {
  const [isHeld, setIsHeld] = useState(false);
  const repeatAction = useEffectEvent(action);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => repeatAction(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return { onLongPress: () => setIsHeld(true), onPressOut: () => setIsHeld(false) };
}
