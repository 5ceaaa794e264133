import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { memo, type ReactNode } from 'react';

import { requestPro } from '@/features/paywall/requestPro';
import { useLocalization } from '@/i18n/localization';
import { Button } from '@/ui/Button';
import { runAction } from '@/ui/overlay/toast';

import { getDoughCheckPath } from './doughCheckNavigation';

export const CheckDoughButton = memo(function CheckDoughButton({
  bakeId,
}: {
  bakeId: string;
}): ReactNode {
  const { t } = useLocalization();

  async function openDoughCheck(): Promise<void> {
    if (await requestPro('doughCheck')) router.navigate(getDoughCheckPath({ bakeId }));
  }

  return (
    <Button
      isCompact
      icon={Camera}
      label={t('doughCheck.open')}
      onPress={() => runAction(openDoughCheck)}
    />
  );
});
