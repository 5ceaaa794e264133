import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useRef, type ReactNode } from 'react';

import type { Bake, Step } from '@/domain/bakes/bake';
import { createStartEvent } from '@/domain/bakes/bakeEvents';
import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { hasOpeningTask } from '@/domain/bakes/endStep';
import { isTaskStep } from '@/domain/bakes/stepKinds';
import { isPhase } from '@/domain/bakes/steps';
import { useLocalization, type Localization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button, type ButtonProps, type ButtonVariant } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import { runDelay, runMarkDone, runMarkFed, runStartNow } from './bakeCommands';
import { getEventTitle, getStepTitle } from './stepTitles';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Returns `runAction` for a button that takes on the next step once pressed. It ignores the second
 * tap of a double tap, which would complete a step that the baker has not seen.
 */
function useSingleTapAction(): (action: () => unknown) => void {
  const { clock } = useServices();
  const lastTapAt = useRef(-Infinity);
  return (action) => {
    const now = clock.getNow();
    if (Math.abs(now - lastTapAt.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAt.current = now;
    runAction(action);
  };
}

function describeMarkDone(localization: Localization, bake: Bake, step: Step): string {
  const { t } = localization;
  if (hasOpeningTask(step)) {
    return t('bakes.markDoneHint.task', {
      title: getEventTitle(localization, bake, createStartEvent(step)),
    });
  }
  if (step.kind === 'bake') return t('bakes.markDoneHint.finish');
  const isWait = isPhase(step) && !isTaskStep(step.kind);
  return t(`bakes.markDoneHint.${isWait ? 'wait' : 'task'}`, {
    title: getStepTitle(localization, bake, step),
  });
}

interface BakeButtonsProps extends Pick<ButtonProps, 'isCompact' | 'isLarge'> {
  focus: BakeFocus;
  mainVariant: ButtonVariant;
}

/** Delay, and whatever the bake needs next: Mark done, Start now or Mark fed. */
export function BakeButtons({ focus, mainVariant, ...size }: BakeButtonsProps): ReactNode {
  const localization = useLocalization();
  const services = useServices();
  const runOnce = useSingleTapAction();
  const { t } = localization;
  const { bake, status, step, event, completableStep } = focus;
  // Today has these buttons once for each bake.
  const sharedProps = { ...size, accessibilityHint: bake.recipe.title };
  const isStartOverdue = status === 'overdue' && event.type === 'stepStart';

  const startNow = {
    label: t('bakes.action.startNow'),
    icon: Play,
    onPress: () => runOnce(() => runStartNow(services, bake, step)),
  };
  const markFed = {
    label: t('bakes.action.markFed'),
    icon: Check,
    onPress: () => runOnce(() => runMarkFed(services, bake)),
  };
  const markDone = completableStep && {
    label: t('bakes.action.markDone'),
    icon: Check,
    onPress: () => runOnce(() => runMarkDone(services, bake, completableStep)),
  };
  const nextAction = markDone ?? (event.type === 'feeding' ? markFed : startNow);

  return (
    <Column gap="sm">
      {isStartOverdue && <Button {...sharedProps} {...startNow} variant={mainVariant} />}
      <Row gap="md">
        <Button
          {...sharedProps}
          fills
          label={t('bakes.action.delay')}
          onPress={() => runAction(() => runDelay(services, bake))}
        />
        <Button
          {...sharedProps}
          {...nextAction}
          fills
          variant={isStartOverdue ? 'outlined' : mainVariant}
        />
      </Row>
      {completableStep && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
          {describeMarkDone(localization, bake, completableStep)}
        </Text>
      )}
    </Column>
  );
}
