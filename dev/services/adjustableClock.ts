import type { Clock } from '@/services/clock';
import { createDeviceClock } from '@/services/device/deviceClock';

const OFFSET_STORAGE_KEY = 'clockOffsetMs';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `now`. Subscribers see the change on the next tick. */
  setNow: (now: number) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = Number(localStorage.getItem(OFFSET_STORAGE_KEY));
  return {
    subscribe: createDeviceClock().subscribe,
    getNow: () => Date.now() + offsetMs,
    setNow(now) {
      offsetMs = now - Date.now();
      localStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
    },
  };
}
