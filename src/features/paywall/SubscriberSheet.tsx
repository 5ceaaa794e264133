import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { Confetti } from '@/ui/Confetti';
import { EmptyState } from '@/ui/EmptyState';
import { BreadIllustration } from '@/ui/illustrations/BreadIllustration';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { navigateBack } from '@/ui/screen/navigateBack';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';

import { BenefitList } from './BenefitList';
import { getStoreName, openSubscriptionManagement } from './billingActions';

/** The paywall for a baker who has Pro, or has just bought or restored it. */
export function SubscriberSheet({ isNewSubscriber }: { isNewSubscriber: boolean }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const textKey = isNewSubscriber ? 'welcome' : 'active';
  const manageAction = {
    label: t('paywall.manage'),
    onPress: () => openSubscriptionManagement(services),
  };
  return (
    <SheetScreen
      title={t('paywall.title')}
      footer={<Button fills variant="premium" label={t('common.done')} onPress={navigateBack} />}
    >
      <ScrollBody>
        <EmptyState
          illustration={
            <>
              <View>
                <JarIllustration phase="atPeak" size={110} />
                {isNewSubscriber && <Confetti />}
              </View>
              <BreadIllustration appearance={DEFAULT_RECIPE_CONTENT.appearance} size={100} />
            </>
          }
          title={t(`paywall.${textKey}.title`)}
          message={t(`paywall.${textKey}.message`, { store: getStoreName() })}
          secondaryAction={isNewSubscriber ? undefined : manageAction}
        />
        <BenefitList title={t('paywall.includedTitle')} firstBenefit={null} />
      </ScrollBody>
    </SheetScreen>
  );
}
