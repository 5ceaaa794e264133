import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalization();
  return (
    <FailureScreen
      title={t('common.failure.renderTitle')}
      message={t('common.failure.renderMessage')}
      error={error}
      onRetry={() => void retry()}
    />
  );
}
