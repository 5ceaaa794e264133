export interface AsyncListeners<Event> {
  /** Returns the unsubscriber. */
  add: (listener: (event: Event) => Promise<void>) => () => void;
  /** Resolves when every listener has. */
  emit: (event: Event) => Promise<void>;
}

/** Listeners that a background task awaits, so that the system does not end it early. */
export function createAsyncListeners<Event>(): AsyncListeners<Event> {
  const listeners = new Set<(event: Event) => Promise<void>>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
  };
}
