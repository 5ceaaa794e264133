import { PRO_FEATURES, type LimitedResource, type ProFeature } from '@/domain/tier';

export type PaywallReason = LimitedResource | ProFeature;

export const PAYWALL_REASONS: readonly PaywallReason[] = [
  'recipes',
  'bakeLogs',
  'starters',
  ...PRO_FEATURES,
];

/** Returns null for a missing or unknown route parameter. */
export function parsePaywallReason(parameter: unknown): PaywallReason | null {
  return PAYWALL_REASONS.find((reason) => reason === parameter) ?? null;
}
