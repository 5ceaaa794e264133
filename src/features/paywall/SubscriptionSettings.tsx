import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { FREE_LIMITS } from '@/domain/tier';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useIsPro } from '@/state/entitlementStore';
import { useTheme } from '@/theme/theme';
import { Button } from '@/ui/Button';
import { ListCard, ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { getStoreName, openSubscriptionManagement } from './billingActions';
import { ProCard } from './ProCard';
import { UnconfirmedProBanner } from './UnconfirmedProBanner';
import { useStoreRequests } from './useStoreRequests';

function openPaywall(): void {
  router.navigate('/paywall');
}

function FreeTierSettings(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { activeRequest, restorePurchases } = useStoreRequests();
  return (
    <>
      <UnconfirmedProBanner />
      <ProCard
        title={t('paywall.reasons.none.title')}
        message={t('paywall.reasons.none.message', FREE_LIMITS)}
      >
        <Button variant="highlight" label={t('paywall.settings.open')} onPress={openPaywall} />
      </ProCard>
      <ListCard>
        <ListRow
          icon={RotateCcw}
          title={t('paywall.settings.restore')}
          accessory={
            activeRequest && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.premium} />
            )
          }
          onPress={restorePurchases}
        />
      </ListCard>
    </>
  );
}

function ProTierSettings(): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  return (
    <ListCard>
      <ListRow
        icon={Sparkles}
        title={t('paywall.active.title')}
        subtitle={t('paywall.settings.included')}
        onPress={openPaywall}
      />
      <ListRow
        icon={CreditCard}
        title={t('paywall.manage')}
        subtitle={t('paywall.settings.manageHint', { store: getStoreName() })}
        onPress={() => openSubscriptionManagement(services)}
      />
    </ListCard>
  );
}

export function SubscriptionSettings(): ReactNode {
  const { t } = useLocalization();
  const isPro = useIsPro();
  return (
    <Section title={t('paywall.settings.title')}>
      {isPro ? <ProTierSettings /> : <FreeTierSettings />}
    </Section>
  );
}
