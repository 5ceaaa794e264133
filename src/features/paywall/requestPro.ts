import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { FreeLimitError } from '@/domain/tier';
import { getIsPro } from '@/state/entitlementStore';

import type { PaywallReason } from './paywallReason';

let resolveOpenRequest: ((isPro: boolean) => void) | null = null;

/**
 * Resolves true at once for a Pro baker. Otherwise opens the paywall over the current screen and
 * resolves after it has closed: true after a purchase or a restore. A later call resolves the
 * earlier one with false, so that a double tap continues once, and a paywall left under the screen
 * that a reminder opened blocks nothing.
 */
export function requestPro(reason: PaywallReason): Promise<boolean> {
  if (getIsPro()) return Promise.resolve(true);
  resolveOpenRequest?.(false);
  return new Promise((resolve) => {
    Keyboard.dismiss();
    router.navigate({ pathname: '/paywall', params: { reason } });
    resolveOpenRequest = resolve;
  });
}

export function hasOpenProRequest(): boolean {
  return resolveOpenRequest !== null;
}

/** The paywall calls this when it unmounts. */
export function settleProRequest(): void {
  resolveOpenRequest?.(getIsPro());
  resolveOpenRequest = null;
}

/**
 * Runs `save`. When it throws `FreeLimitError`, opens the paywall and runs `save` again after a
 * purchase or a restore. Resolves false when nothing was saved.
 */
export async function saveWithinLimit(save: (isPro: boolean) => unknown): Promise<boolean> {
  try {
    await save(getIsPro());
  } catch (error) {
    if (!(error instanceof FreeLimitError)) throw error;
    if (!(await requestPro(error.resource))) return false;
    await save(true);
  }
  return true;
}
