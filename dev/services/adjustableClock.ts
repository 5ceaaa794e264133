import type { Clock } from '@/services/clock';
import { createDeviceClock } from '@/services/device/deviceClock';

const OFFSET_STORAGE_KEY = 'clockOffsetMs';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `now`. */
  setNow: (now: number) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = Number(localStorage.getItem(OFFSET_STORAGE_KEY));
  const deviceClock = createDeviceClock();
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      const unsubscribe = deviceClock.subscribe(listener);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    getNow: () => Date.now() + offsetMs,
    setNow(now) {
      offsetMs = now - Date.now();
      localStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
      for (const listener of listeners) listener();
    },
  };
}
