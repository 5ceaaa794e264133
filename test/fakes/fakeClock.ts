/** A clock that moves only when a test sets it. */
export function createFakeClock(initialNow: number) {
  const listeners = new Set<() => void>();
  let now = initialNow;
  return {
    getNow: () => now,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNow(newNow: number) {
      now = newNow;
      for (const listener of listeners) listener();
    },
  };
}
