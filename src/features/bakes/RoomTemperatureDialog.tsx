import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { bakeSchema, type Bake } from '@/domain/bakes/bake';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { getEffectiveEndAt } from '@/domain/bakes/steps';
import { updateRoomTemperature } from '@/domain/bakes/updateRoomTemperature';
import { MINUTE_MS } from '@/domain/time';
import { getLocalization, useLocalization } from '@/i18n/localization';
import { useNow } from '@/services/useClock';
import { Button } from '@/ui/Button';
import { FormulaField } from '@/ui/form/FormulaField';
import { StepperGrid } from '@/ui/form/StepperField';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { Row } from '@/ui/layout';
import { showDialog } from '@/ui/overlay/dialog';
import { runAction } from '@/ui/overlay/toast';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

const formSchema = bakeSchema.pick({ roomTempC: true });

interface RoomTemperatureDialogProps {
  bake: Bake;
  onSubmit: (roomTempC: number) => void;
}

function RoomTemperatureDialog({ bake, onSubmit }: RoomTemperatureDialogProps): ReactNode {
  const { t, formatWeekdayTime } = useLocalization();
  const now = useNow(MINUTE_MS);
  const { control, handleSubmit } = useSchemaForm(formSchema, { roomTempC: bake.roomTempC });
  const values = formSchema.safeParse(useWatch({ control })).data;
  const retimedBake = values ? updateRoomTemperature(bake, values.roomTempC, now) : bake;
  const bulk = retimedBake.steps.find(({ kind }) => kind === 'bulk');
  return (
    <>
      <Text variant="bodyLarge" color="textMuted">
        {t('bakes.temperature.message')}
      </Text>
      <StepperGrid>
        <FormulaField control={control} name="roomTempC" />
      </StepperGrid>
      <Row align="stretch" aria-live="polite" wraps>
        {bulk && (
          <StatTile
            label={t('bakes.temperature.bulkEnds')}
            value={formatWeekdayTime(getEffectiveEndAt(bulk))}
          />
        )}
        <StatTile
          label={t('bakes.temperature.ready')}
          value={formatWeekdayTime(getFinishAt(retimedBake))}
        />
      </Row>
      <Button
        variant="primary"
        label={t('bakes.temperature.confirm')}
        onPress={() => runAction(handleSubmit(({ roomTempC }) => onSubmit(roomTempC)))}
      />
    </>
  );
}

/** Resolves with the new temperature in °C, or null when dismissed. */
export function askRoomTemperature(bake: Bake): Promise<number | null> {
  return showDialog<number>(getLocalization().t('bakes.temperature.title'), (close) => (
    <RoomTemperatureDialog bake={bake} onSubmit={close} />
  ));
}
