import { Platform } from 'react-native';

import { getLocalization } from '@/i18n/localization';
import type {
  BillingPackage,
  BillingPeriod,
  PurchaseOutcome,
  RestoreOutcome,
} from '@/services/billing';
import type { Services } from '@/services/services';
import { recordEntitlement, refreshEntitlement } from '@/state/entitlementStore';
import { runAction, showToast } from '@/ui/overlay/toast';

export type BillingOutcome = PurchaseOutcome | RestoreOutcome;

export type PackagesResult =
  { status: 'loaded'; packages: BillingPackage[] } | { status: 'offline' | 'unavailable' };

// The paywall preselects the first package.
const PERIOD_ORDER: BillingPeriod[] = ['yearly', 'monthly'];

export function getStoreName(): string {
  return Platform.OS === 'android' ? 'Google Play' : 'App Store';
}

/** Never rejects. */
export async function loadPackages(services: Services): Promise<PackagesResult> {
  try {
    if (await services.network.isOffline()) return { status: 'offline' };
    const packages = await services.billing.getPackages();
    if (packages.length === 0) return { status: 'unavailable' };
    // A subscriber whose cache expired offline must not be offered a second subscription.
    void refreshEntitlement(services);
    return {
      status: 'loaded',
      packages: PERIOD_ORDER.flatMap((period) => packages.filter((item) => item.period === period)),
    };
  } catch (error) {
    console.warn('Loading the store packages failed', error);
    return { status: 'unavailable' };
  }
}

/** Runs a purchase or a restore, unlocks Pro when it succeeds, and tells the baker the outcome. */
export async function runStoreRequest(
  services: Services,
  sendRequest: () => Promise<BillingOutcome>,
): Promise<BillingOutcome> {
  const outcome = (await services.network.isOffline()) ? 'networkError' : await sendRequest();
  const isUnlocked = outcome === 'purchased' || outcome === 'restored';
  if (isUnlocked) recordEntitlement(services, true);
  showToast({
    tone: isUnlocked || outcome === 'pending' ? 'success' : 'error',
    message: getLocalization().t(`paywall.outcomes.${outcome}`, { store: getStoreName() }),
  });
  return outcome;
}

export function openSubscriptionManagement({ billing, system }: Services): void {
  runAction(
    () => system.openUrl(billing.managementUrl),
    getLocalization().t('paywall.manageFailed', { store: getStoreName() }),
  );
}
