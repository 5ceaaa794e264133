import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { MissingItemScreen } from '@/ui/screen/MissingItemScreen';

export function MissingEntryScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <MissingItemScreen
      title={t('journal.detail.missingTitle')}
      message={t('journal.detail.missingMessage')}
    />
  );
}
