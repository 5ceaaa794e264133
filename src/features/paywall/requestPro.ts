import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { FreeLimitError } from '@/domain/tier';
import { getIsPro } from '@/state/entitlementStore';

import type { PaywallReason } from './paywallReason';

let resolveOpenRequest: ((isPro: boolean) => void) | null = null;

/**
 * Resolves true at once for a Pro baker. Otherwise opens the paywall over the current screen and
 * resolves after it has closed: true after a purchase or a restore. A call made while the paywall
 * is open resolves false, so that a double tap continues only once.
 */
export function requestPro(reason: PaywallReason): Promise<boolean> {
  if (getIsPro()) return Promise.resolve(true);
  if (resolveOpenRequest) return Promise.resolve(false);
  return new Promise((resolve) => {
    Keyboard.dismiss();
    router.push({ pathname: '/paywall', params: { reason } });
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
 * purchase or a restore. Resolves with `{ result }`, or null when nothing was saved.
 */
export async function saveWithinLimit<Result>(
  save: (isPro: boolean) => Result | Promise<Result>,
): Promise<{ result: Result } | null> {
  try {
    return { result: await save(getIsPro()) };
  } catch (error) {
    if (!(error instanceof FreeLimitError)) throw error;
    return (await requestPro(error.resource)) ? { result: await save(true) } : null;
  }
}
