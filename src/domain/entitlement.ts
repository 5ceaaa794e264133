import { z } from 'zod';

import { DAY_MS } from './time';

export const ENTITLEMENT_CACHE_DAYS = 7;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** When the store last answered while the device was online. */
  checkedAt: z.number(),
  /** The clock reading when the cache was last used. It detects a clock that was set backward. */
  lastUsedAt: z.number(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function createEntitlement(isPro: boolean, now: number): Entitlement {
  return { isPro, checkedAt: now, lastUsedAt: now };
}

/** Ages the cache to `now`. A clock set backward moves `checkedAt` too, so the age never falls. */
export function advanceEntitlement(entitlement: Entitlement, now: number): Entitlement {
  const rollbackMs = Math.max(0, entitlement.lastUsedAt - now);
  return { ...entitlement, checkedAt: entitlement.checkedAt - rollbackMs, lastUsedAt: now };
}

/** `unconfirmed` is a Pro entitlement that the store has not confirmed within the cache period. */
export type EntitlementStatus = 'free' | 'pro' | 'unconfirmed';

/** Returns the status at `lastUsedAt`; call `advanceEntitlement` first. */
export function getEntitlementStatus(entitlement: Entitlement | null): EntitlementStatus {
  if (!entitlement?.isPro) return 'free';
  const ageMs = entitlement.lastUsedAt - entitlement.checkedAt;
  return ageMs <= ENTITLEMENT_CACHE_DAYS * DAY_MS ? 'pro' : 'unconfirmed';
}
