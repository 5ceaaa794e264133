import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { updateSettings } from '@/db/settingsRepository';
import { DEFAULT_SETTINGS, type UnavailableInterval } from '@/domain/settings';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { getSettings, useSetting } from '@/state/settingsStore';
import { Button } from '@/ui/Button';
import { runAction, showToast } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Text } from '@/ui/Text';

import { IntervalCard } from './IntervalCard';

const NEW_INTERVALS: UnavailableInterval[] = [
  { kind: 'away', weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 },
  ...DEFAULT_SETTINGS.unavailableIntervals,
];

/** Saves each change at once, as Settings does. */
export function AvailabilityScreen(): ReactNode {
  const { t } = useLocalization();
  const { database } = useServices();
  const intervals = useSetting('unavailableIntervals');

  function spliceIntervals(
    index: number,
    deleteCount: number,
    ...items: UnavailableInterval[]
  ): void {
    const unavailableIntervals = [...getSettings().unavailableIntervals];
    unavailableIntervals.splice(index, deleteCount, ...items);
    updateSettings(database, { unavailableIntervals });
  }

  function removeInterval(interval: UnavailableInterval, index: number): void {
    spliceIntervals(index, 1);
    showToast({
      message: t('planner.availability.removed'),
      onUndo: () => spliceIntervals(index, 0, interval),
    });
  }

  return (
    <SheetScreen
      title={t('planner.availability.title')}
      footer={<Button variant="primary" label={t('common.done')} onPress={navigateBack} fills />}
    >
      <ScrollBody>
        <Text color="textMuted">{t('planner.availability.intro')}</Text>
        {intervals.map((interval, index) => (
          <IntervalCard
            key={index}
            interval={interval}
            onChange={(changedInterval) =>
              runAction(() => spliceIntervals(index, 1, changedInterval))
            }
            onRemove={() => runAction(() => removeInterval(interval, index))}
          />
        ))}
        {NEW_INTERVALS.map((interval) => (
          <Button
            key={interval.kind}
            icon={Plus}
            label={t(`planner.availability.add.${interval.kind}`)}
            onPress={() => runAction(() => spliceIntervals(intervals.length, 0, interval))}
          />
        ))}
      </ScrollBody>
    </SheetScreen>
  );
}
