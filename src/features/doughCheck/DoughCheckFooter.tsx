import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import type { Bake, Step } from '@/domain/bakes/bake';
import type { DoughCheck } from '@/domain/doughCheck/doughCheck';
import { findDoughCheckAction, isUnderAsExpected } from '@/domain/doughCheck/doughCheckRules';
import { runDelay, runStartNow } from '@/features/bakes/bakeCommands';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button, type ButtonVariant } from '@/ui/Button';
import { runAction } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';

import type { DoughCheckFlow } from './useDoughCheckFlow';

export function CaptureButtons({ flow }: { flow: DoughCheckFlow }): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <Button
        fills
        label={t('journal.photos.choose')}
        onPress={() => flow.submitPhoto('library')}
      />
      <Button
        fills
        variant="primary"
        icon={Camera}
        label={t('journal.photos.take')}
        onPress={() => flow.submitPhoto('camera')}
      />
    </>
  );
}

function DoneButton({ variant = 'primary' }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useLocalization();
  return <Button fills variant={variant} label={t('common.done')} onPress={navigateBack} />;
}

interface RetryButtonsProps {
  flow: DoughCheckFlow;
  /** False once the dough is no longer fermenting. */
  canRetake: boolean;
}

/** Offers Retry only where sending the same photo again can succeed. */
export function RetryButtons({ flow, canRetake }: RetryButtonsProps): ReactNode {
  const { t } = useLocalization();
  const { failure } = flow;
  const canRetry = failure === null || failure === 'offline' || failure === 'requestFailed';
  if (!canRetry && !canRetake) return <DoneButton />;
  return (
    <>
      {canRetake && (
        <Button
          fills
          variant={canRetry ? 'outlined' : 'primary'}
          label={t('doughCheck.retake')}
          onPress={flow.retake}
        />
      )}
      {canRetry && (
        <Button fills variant="primary" label={t('doughCheck.retry')} onPress={flow.retry} />
      )}
    </>
  );
}

function getStartLabelKey({ kind }: Step): `doughCheck.action.${'shape' | 'retard' | 'preheat'}` {
  return `doughCheck.action.${kind === 'shape' || kind === 'retard' ? kind : 'preheat'}`;
}

interface ResultButtonsProps {
  doughCheck: DoughCheck;
  bake: Bake;
  now: number;
}

export function ResultButtons({ doughCheck, bake, now }: ResultButtonsProps): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const action = findDoughCheckAction(doughCheck, bake, now);
  const isActionAdvised = action !== null && !isUnderAsExpected(doughCheck);

  function applyAction(): void {
    if (action?.type === 'startStep') runStartNow(services, bake, action.step);
    else runDelay(services, bake);
    navigateBack();
  }

  return (
    <>
      {isActionAdvised && <DoneButton variant="outlined" />}
      {action && (
        <Button
          fills
          variant={isActionAdvised ? 'primary' : 'outlined'}
          label={t(action.type === 'delay' ? 'bakes.action.delay' : getStartLabelKey(action.step))}
          onPress={() => runAction(applyAction)}
        />
      )}
      {!isActionAdvised && <DoneButton />}
    </>
  );
}
