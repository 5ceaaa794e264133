import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { MissingItemScreen } from '@/ui/screen/MissingItemScreen';

export function MissingRecipeScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <MissingItemScreen
      title={t('recipes.detail.missingTitle')}
      message={t('recipes.detail.missingMessage')}
    />
  );
}
