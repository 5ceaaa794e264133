import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time';

import type { Clock } from '../clock';

/** One timer serves all subscribers, and runs only while there is one. */
export function createDeviceClock(): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(): void {
    clearTimeout(timer);
    if (listeners.size === 0) return;
    scheduleTick();
    for (const listener of listeners) listener();
  }

  // Ticks align with whole seconds, so that timer drift never makes a countdown skip one.
  function scheduleTick(): void {
    timer = setTimeout(notifyListeners, SECOND_MS - (Date.now() % SECOND_MS));
  }

  AppState.addEventListener('change', notifyListeners);

  return {
    getNow: () => Date.now(),
    subscribe(listener) {
      if (listeners.size === 0) scheduleTick();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },
  };
}
