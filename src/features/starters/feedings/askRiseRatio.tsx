import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FEEDING_RANGES, feedingSchema } from '@/domain/starters/feeding';
import { getLocalization, useLocalization } from '@/i18n/localization';
import { Button } from '@/ui/Button';
import { StepperField, StepperGrid } from '@/ui/form/StepperField';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

const DEFAULT_RISE_RATIO = 2;
const RISE_RATIO_PRESETS = [1.5, 2, 2.5, 3];
const riseFormSchema = feedingSchema.pick({ riseRatio: true });

interface RiseFormProps {
  duration: string;
  initialRatio: number;
  onClose: (riseRatio: number | null) => void;
}

function RiseForm({ duration, initialRatio, onClose }: RiseFormProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const { control, setValue, handleSubmit } = useSchemaForm(riseFormSchema, {
    riseRatio: initialRatio,
  });
  const submit = handleSubmit(({ riseRatio }) => onClose(riseRatio));
  return (
    <>
      <Text variant="bodyLarge" color="textMuted">
        {t('starters.peak.message', { duration })}
      </Text>
      <SegmentedControl
        label={t('starters.chart.rise')}
        options={RISE_RATIO_PRESETS.map((value) => ({
          value,
          label: formatQuantity('ratio', value),
        }))}
        value={useWatch({ control, name: 'riseRatio' })}
        onChange={(value) => setValue('riseRatio', value, { shouldValidate: true })}
      />
      <StepperGrid>
        <StepperField
          control={control}
          name="riseRatio"
          label={t('starters.feeding.riseRatio')}
          quantity="ratio"
          range={FEEDING_RANGES.riseRatio}
          step={0.1}
        />
      </StepperGrid>
      <Button variant="primary" label={t('common.save')} onPress={() => runAction(submit)} />
      <Button label={t('starters.peak.skip')} onPress={() => onClose(null)} />
    </>
  );
}

/** Resolves with the rise ratio, or null when the baker gives none. `duration` is display text. */
export function askRiseRatio(
  duration: string,
  currentRatio: number | null,
): Promise<number | null> {
  return showDialog<number>(getLocalization().t('starters.peak.title'), (close) => (
    <RiseForm
      duration={duration}
      initialRatio={currentRatio ?? DEFAULT_RISE_RATIO}
      onClose={close}
    />
  ));
}
