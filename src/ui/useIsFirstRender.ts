import { useDeferredValue } from 'react';

/**
 * True in a component's first render, and false from a background render straight after it. A screen
 * opens sooner when it leaves what is below the fold to that second render.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
