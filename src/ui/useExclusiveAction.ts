import { useRef } from 'react';

import { runAction } from './overlay/toast';

/**
 * Returns a `runAction` that ignores a call while an earlier one runs: a second tap can arrive before
 * the render that disables a button. `onSettled` runs after each action, whether or not it fails.
 */
export function useExclusiveAction(onSettled: () => void): typeof runAction {
  const isRunning = useRef(false);
  return (action, failureMessage) => {
    if (isRunning.current) return;
    isRunning.current = true;
    runAction(async () => {
      try {
        await action();
      } finally {
        isRunning.current = false;
        onSettled();
      }
    }, failureMessage);
  };
}
