import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useLocalization } from '@/i18n/localization';

import { confirmAction } from '../overlay/prompts';
import { runAction } from '../overlay/toast';

/**
 * Asks before the screen closes while `isDirty`. Returns a function that disables the question;
 * call it after a successful save, before navigating.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, ({ data }) =>
    runAction(async () => {
      if (!isDisabled.current) {
        if (!(await confirmDiscard())) return;
        onDiscard?.();
      }
      navigation.dispatch(data.action);
    }),
  );

  return () => {
    isDisabled.current = true;
  };
}
