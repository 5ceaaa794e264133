import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';

import { FailureScreen } from './FailureScreen';

export function DatabaseErrorScreen(props: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useLocalization();
  return (
    <FailureScreen
      title={t('common.failure.databaseTitle')}
      message={t('common.failure.databaseMessage')}
      {...props}
    />
  );
}
