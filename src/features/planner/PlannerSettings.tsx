import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { useSetting } from '@/state/settingsStore';
import { ListCard, ListRow } from '@/ui/ListRow';

import { formatInterval } from './availabilityText';
import { openAvailability } from './plannerNavigation';

export function PlannerSettings(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const lines = useSetting('unavailableIntervals').map((interval) =>
    formatInterval(localization, interval),
  );
  return (
    <ListCard>
      <ListRow
        icon={Moon}
        title={t('planner.availability.title')}
        subtitle={lines.length === 0 ? t('planner.availability.none') : lines.join('\n')}
        onPress={openAvailability}
      />
    </ListCard>
  );
}
