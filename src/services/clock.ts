export interface Clock {
  /** Epoch milliseconds. */
  getNow: () => number;
  /** Calls `listener` every second and on return to the foreground. */
  subscribe: (listener: () => void) => () => void;
}
