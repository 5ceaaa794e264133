import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';

import { FREE_LIMITS } from '@/domain/tier';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Spinner } from '@/ui/Progress';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Text } from '@/ui/Text';

import { BenefitList } from './BenefitList';
import { getStoreName } from './billingActions';
import { PackagePicker } from './PackagePicker';
import type { PaywallReason } from './paywallReason';
import { ProCard } from './ProCard';
import { UnconfirmedProBanner } from './UnconfirmedProBanner';
import { usePackages } from './usePackages';
import { useStoreRequests } from './useStoreRequests';

function RenewalTerms(): ReactNode {
  const { t } = useLocalization();
  return (
    <Column gap="xs">
      <Text variant="caption" color="textMuted">
        {t('paywall.renewalTerms', { store: getStoreName() })}
      </Text>
      <Row justify="center" wraps>
        <Button
          variant="plain"
          isCompact
          label={t('legal.terms.title')}
          onPress={() => router.navigate('/terms')}
        />
        <Button
          variant="plain"
          isCompact
          label={t('legal.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
      </Row>
    </Column>
  );
}

/** The paywall for a baker without Pro. */
export function OfferSheet({ reason }: { reason: PaywallReason | null }): ReactNode {
  const { t } = useLocalization();
  const { result, reloadPackages } = usePackages();
  const { activeRequest, isPaymentPending, purchasePackage, restorePurchases } = useStoreRequests();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const store = getStoreName();
  const packages = result?.status === 'loaded' && !isPaymentPending ? result.packages : [];
  const selectedPackage = packages.find(({ id }) => id === selectedId) ?? packages[0];

  const footer = (
    <Column gap="sm" fills>
      {selectedPackage && (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          {t(`paywall.packages.${selectedPackage.period}.summary`, {
            price: selectedPackage.priceText,
          })}
        </Text>
      )}
      <Row gap="md">
        <Button
          fills
          label={t('paywall.restore')}
          isBusy={activeRequest === 'restore'}
          isDisabled={activeRequest !== null}
          onPress={restorePurchases}
        />
        <Button
          fills
          variant="premium"
          label={t('paywall.purchase')}
          isBusy={activeRequest === 'purchase'}
          isDisabled={activeRequest !== null || !selectedPackage}
          onPress={() => selectedPackage && purchasePackage(selectedPackage.id)}
        />
      </Row>
    </Column>
  );

  return (
    <SheetScreen title={t('paywall.title')} footer={footer}>
      <ScrollBody>
        <ProCard
          title={t(`paywall.reasons.${reason ?? 'none'}.title`)}
          message={t(`paywall.reasons.${reason ?? 'none'}.message`, FREE_LIMITS)}
        />
        <UnconfirmedProBanner />
        {result === null && (
          <Card tone="inset">
            <Spinner label={t('paywall.loading')} />
          </Card>
        )}
        {result && result.status !== 'loaded' && (
          <Banner
            tint="warning"
            icon={result.status === 'offline' ? CloudOff : Store}
            title={t(`paywall.${result.status}.title`, { store })}
            message={t(`paywall.${result.status}.message`, { store })}
            action={{ label: t('common.tryAgain'), onPress: reloadPackages }}
          />
        )}
        {isPaymentPending && (
          <Banner
            icon={Hourglass}
            title={t('paywall.pending.title')}
            message={t('paywall.pending.message', { store })}
          />
        )}
        {selectedPackage && (
          <PackagePicker
            packages={packages}
            selectedId={selectedPackage.id}
            isDisabled={activeRequest !== null}
            onSelect={setSelectedId}
          />
        )}
        <BenefitList title={t('paywall.benefitsTitle')} firstBenefit={reason} />
        <RenewalTerms />
      </ScrollBody>
    </SheetScreen>
  );
}
