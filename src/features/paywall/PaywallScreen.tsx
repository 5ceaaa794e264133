import { useEffect, type ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { recordEntitlement } from '@/state/entitlementStore';
import { Button } from '@/ui/Button';
import { runAction } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';
import { SheetScreen } from '@/ui/screen/SheetScreen';

import type { PaywallReason } from './paywallReason';
import { settleProRequest } from './requestPro';

export function PaywallScreen(_props: { reason: PaywallReason | null }): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  useEffect(() => settleProRequest, []);

  async function purchasePro(): Promise<void> {
    const [firstPackage] = await services.billing.getPackages();
    if (!firstPackage || (await services.billing.purchase(firstPackage.id)) !== 'purchased') return;
    recordEntitlement(services, true);
    navigateBack();
  }

  return (
    <SheetScreen title={t('paywall.title')}>
      <Button label={t('paywall.purchase')} onPress={() => runAction(purchasePro)} />
    </SheetScreen>
  );
}
