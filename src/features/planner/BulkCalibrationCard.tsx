import { memo, type ReactNode } from 'react';

import { listBulkSamples } from '@/db/bulkSampleRepository';
import { updateSettings } from '@/db/settingsRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { bakes } from '@/db/tables/bakes';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import {
  calculateBulkCalibrationFactor,
  calculateBulkRatio,
  CALIBRATION_FACTOR_RANGE,
  type BulkSample,
} from '@/domain/planner/bulkCalibration';
import { useLocalization, type Localization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useSetting } from '@/state/settingsStore';
import { spacing } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';
import { ListCard, ListRow, SwitchRow } from '@/ui/ListRow';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

function describeFactor({ t, formatQuantity }: Localization, factor: number): string {
  if (factor === 1) return t('planner.pace.same');
  const percent = formatQuantity('percent', Math.abs(factor - 1) * 100);
  return t(factor > 1 ? 'planner.pace.slower' : 'planner.pace.faster', { percent });
}

function BulkSampleList({ samples, factor }: { samples: BulkSample[]; factor: number }): ReactNode {
  const { t, formatDate, formatDuration, formatQuantity } = useLocalization();
  return (
    <>
      <Text color="textMuted">
        {t('planner.pace.explanation', {
          min: formatQuantity('ratio', CALIBRATION_FACTOR_RANGE.min),
          max: formatQuantity('ratio', CALIBRATION_FACTOR_RANGE.max),
          factor: formatQuantity('ratio', factor),
        })}
      </Text>
      <ListCard>
        {samples.map((sample) => (
          <Row key={sample.bakeId} accessible gap="md" style={{ paddingVertical: spacing.sm }}>
            <Column gap="none" fills>
              <Text isBold>{sample.title}</Text>
              <Text variant="caption" color="textMuted">
                {t('planner.pace.sample', {
                  date: formatDate(sample.bakedAt, 'dayMonth'),
                  real: formatDuration(sample.realBulkMin),
                  predicted: formatDuration(sample.predictedBulkMin),
                })}
              </Text>
            </Column>
            <Text variant="numberSmall">{formatQuantity('ratio', calculateBulkRatio(sample))}</Text>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

/** Renders nothing until the journal has enough well-rated bakes. */
export const BulkCalibrationCard = memo(function BulkCalibrationCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { database } = useServices();
  const isOn = useSetting('bulkCalibrationOn');
  const samples = useDatabaseQuery([bakes, bakeLogs], listBulkSamples);
  const factor = calculateBulkCalibrationFactor(samples);
  if (factor === null) return null;
  return (
    <ListCard>
      <SwitchRow
        title={t('planner.pace.title')}
        subtitle={describeFactor(localization, factor)}
        isOn={isOn}
        onChange={(bulkCalibrationOn) =>
          runAction(() => updateSettings(database, { bulkCalibrationOn }))
        }
      />
      <ListRow
        title={t('planner.pace.evidence', { count: samples.length })}
        onPress={() =>
          void showDialog(t('planner.pace.title'), () => (
            <BulkSampleList samples={samples} factor={factor} />
          ))
        }
      />
    </ListCard>
  );
});
