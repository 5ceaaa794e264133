import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { Badge } from '@/ui/Badge';

export function ReadinessBadge({ isReady }: { isReady: boolean }): ReactNode {
  const { t } = useLocalization();
  return isReady ? (
    <Badge label={t('starters.badge.ready')} tint="positive" icon={Check} />
  ) : (
    <Badge label={t('starters.badge.notReady')} />
  );
}
