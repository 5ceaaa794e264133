import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Bake } from '@/domain/bakes/bake';
import { calculateRealBulkMinutes, getFinishAt } from '@/domain/bakes/bakeTimes';
import { useLocalization } from '@/i18n/localization';
import { Confetti } from '@/ui/Confetti';
import { EmptyState } from '@/ui/EmptyState';
import { BreadIllustration } from '@/ui/illustrations/BreadIllustration';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { Row } from '@/ui/layout';
import { StatTile } from '@/ui/StatTile';

/** Heads a bake that is finished or cancelled. */
export function BakeOutcomeCard({ bake, now }: { bake: Bake; now: number }): ReactNode {
  const { t, formatDayTime, formatDuration, formatQuantity } = useLocalization();
  if (bake.status === 'cancelled') {
    return (
      <EmptyState
        tone="surface"
        illustration={<JarIllustration phase="pastPeak" size={96} />}
        title={t('bakes.cancelled.title')}
        message={t('bakes.cancelled.message')}
      />
    );
  }
  const bulkMinutes = calculateRealBulkMinutes(bake);
  return (
    <>
      <EmptyState
        illustration={
          <View>
            <BreadIllustration appearance={bake.recipe.appearance} size={120} />
            <Confetti />
          </View>
        }
        title={t('bakes.finished.title')}
        message={t('bakes.finished.message', { time: formatDayTime(getFinishAt(bake), now) })}
      />
      <Row align="stretch" wraps>
        {bulkMinutes !== null && (
          <StatTile label={t('bakes.shortStep.bulk')} value={formatDuration(bulkMinutes)} />
        )}
        <StatTile
          label={t('common.formula.room')}
          value={formatQuantity('temperature', bake.roomTempC)}
        />
        <StatTile
          label={t('common.formula.hydration')}
          value={formatQuantity('percent', bake.recipe.hydrationPct)}
        />
      </Row>
    </>
  );
}
