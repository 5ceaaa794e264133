import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { MissingItemScreen } from '@/ui/screen/MissingItemScreen';

export function MissingStarterScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <MissingItemScreen
      title={t('starters.manage.missingTitle')}
      message={t('starters.manage.missingMessage')}
    />
  );
}
