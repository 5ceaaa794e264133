import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { ListCard, ListRow } from '@/ui/ListRow';

export function WidgetSettings(): ReactNode {
  const { t } = useLocalization();
  return (
    <ListCard>
      <ListRow
        icon={LayoutGrid}
        title={t('widgets.settingsRow')}
        subtitle={t('widgets.settingsHint')}
        onPress={() => router.navigate('/widgets')}
      />
    </ListCard>
  );
}
