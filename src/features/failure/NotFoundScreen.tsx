import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { MissingItemScreen } from '@/ui/screen/MissingItemScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <MissingItemScreen
      title={t('common.failure.notFoundTitle')}
      message={t('common.failure.notFoundMessage')}
    />
  );
}
