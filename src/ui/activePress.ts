import { useEffect } from 'react';

let activePressCount = 0;

/** True while a finger is down on any control. */
export function isAnyPressActive(): boolean {
  return activePressCount > 0;
}

/** Counts a control's press from when `isPressed` turns true until it ends or the control unmounts. */
export function useActivePress(isPressed: boolean): void {
  useEffect(() => {
    if (!isPressed) return undefined;
    activePressCount += 1;
    return () => {
      activePressCount -= 1;
    };
  }, [isPressed]);
}
