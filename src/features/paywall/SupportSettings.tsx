import Constants from 'expo-constants';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import { getReleaseSettings } from '@/services/releaseSettings';
import { useServices } from '@/services/ServicesProvider';
import { useIsPro } from '@/state/entitlementStore';
import { ListCard, ListRow } from '@/ui/ListRow';
import { runAction } from '@/ui/overlay/toast';
import { Section } from '@/ui/Section';

export function SupportSettings(): ReactNode {
  const { t } = useLocalization();
  const { system } = useServices();
  const isPro = useIsPro();
  const { supportEmail, prioritySupportEmail } = getReleaseSettings();

  function composeEmail(address: string): void {
    const subject = [t('common.appName'), Constants.expoConfig?.version, `(${Platform.OS})`]
      .filter(Boolean)
      .join(' ');
    runAction(
      () => system.openUrl(`mailto:${address}?subject=${encodeURIComponent(subject)}`),
      t('paywall.support.noMailApp', { address }),
    );
  }

  return (
    <Section title={t('paywall.support.title')}>
      <ListCard>
        {isPro && (
          <ListRow
            icon={LifeBuoy}
            title={t('paywall.benefits.prioritySupport.title')}
            subtitle={prioritySupportEmail}
            onPress={() => composeEmail(prioritySupportEmail)}
          />
        )}
        <ListRow
          icon={Mail}
          title={t('paywall.support.email')}
          subtitle={supportEmail}
          onPress={() => composeEmail(supportEmail)}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('legal.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon={ScrollText}
          title={t('legal.terms.title')}
          onPress={() => router.navigate('/terms')}
        />
      </ListCard>
    </Section>
  );
}
