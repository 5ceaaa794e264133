import type { ReactNode } from 'react';

import { ENTITLEMENT_CACHE_DAYS } from '@/domain/entitlement';
import { useLocalization } from '@/i18n/localization';
import { useEntitlementStore } from '@/state/entitlementStore';
import { Banner } from '@/ui/Banner';

import { getStoreName } from './billingActions';

/** Tells a subscriber whose cached entitlement has expired that there is no need to buy again. */
export function UnconfirmedProBanner(): ReactNode {
  const { t } = useLocalization();
  const status = useEntitlementStore((state) => state.status);
  if (status !== 'unconfirmed') return null;
  return (
    <Banner
      title={t('paywall.unconfirmed.title')}
      message={t('paywall.unconfirmed.message', {
        store: getStoreName(),
        days: ENTITLEMENT_CACHE_DAYS,
      })}
    />
  );
}
