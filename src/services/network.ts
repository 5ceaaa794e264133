export interface Network {
  /** True only when the device reports no connection. An unknown state counts as online. */
  isOffline: () => Promise<boolean>;
}
