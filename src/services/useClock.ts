import { useSyncExternalStore } from 'react';

import { useServices } from './ServicesProvider';

/** Returns `select(now)`, and re-renders only when that primitive value changes. */
export function useClockSelector<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getNow()));
}

/** Returns the time of this render, and re-renders once per `intervalMs`. */
export function useNow(intervalMs: number): number {
  useClockSelector((now) => Math.floor(now / intervalMs));
  return useServices().clock.getNow();
}
