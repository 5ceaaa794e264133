import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import { isBakeRunning, type Bake, type StarterFeeding, type Step } from '@/domain/bakes/bake';
import { canSkipStep } from '@/domain/bakes/endStep';
import { canStartStepNow } from '@/domain/bakes/startStepNow';
import { getEffectiveMinutes, getEffectiveStartAt, isPhase } from '@/domain/bakes/steps';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { Button } from '@/ui/Button';
import { IllustrationTile } from '@/ui/illustrations/Illustration';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { Column, Row } from '@/ui/layout';
import { showDialog } from '@/ui/overlay/dialog';
import { Text } from '@/ui/Text';

import { runMarkFed, runSkip, runStartNow } from './bakeCommands';
import { StepIllustration } from './StepIllustration';
import { getFeedingInstruction, getStepInstruction } from './stepInstructions';
import { getStepTitle } from './stepTitles';

const ILLUSTRATION_SIZE = 76;

interface StepSummaryProps {
  illustration: ReactNode;
  timing: string;
  instruction: string;
}

function StepSummary({ illustration, timing, instruction }: StepSummaryProps): ReactNode {
  return (
    <Row gap="lg" align="flex-start">
      <IllustrationTile color="greenTile" style={{ padding: 8 }}>
        {illustration}
      </IllustrationTile>
      <Column gap="xs" fills>
        <Text isBold color="secondaryText">
          {timing}
        </Text>
        <Text variant="bodyLarge">{instruction}</Text>
      </Column>
    </Row>
  );
}

function formatStepTiming(step: Step): string {
  const { t, formatDuration, formatWeekdayTime } = getLocalization();
  if (step.state === 'skipped') return t('bakes.timeline.skipped');
  const time = formatWeekdayTime(getEffectiveStartAt(step));
  return isPhase(step) ? `${time} · ${formatDuration(getEffectiveMinutes(step))}` : time;
}

/** Shows how the step is done, and offers Start now and Skip step. `bake` must be advanced. */
export async function showStepDialog(services: Services, bake: Bake, step: Step): Promise<void> {
  const localization = getLocalization();
  const { t } = localization;
  const command = await showDialog<typeof runSkip>(
    getStepTitle(localization, bake, step),
    (close) => (
      <>
        <StepSummary
          illustration={<StepIllustration kind={step.kind} size={ILLUSTRATION_SIZE} />}
          timing={formatStepTiming(step)}
          instruction={getStepInstruction(localization, bake, step)}
        />
        <Row gap="md">
          {canSkipStep(bake, step) && (
            <Button
              fills
              icon={SkipForward}
              label={t('bakes.action.skip')}
              onPress={() => close(runSkip)}
            />
          )}
          {canStartStepNow(bake, step) && (
            <Button
              fills
              variant="primary"
              icon={Play}
              label={t('bakes.action.startNow')}
              onPress={() => close(runStartNow)}
            />
          )}
        </Row>
      </>
    ),
  );
  command?.(services, bake, step);
}

export async function showFeedingDialog(
  services: Services,
  bake: Bake,
  feeding: StarterFeeding,
): Promise<void> {
  const localization = getLocalization();
  const { t, formatWeekdayTime } = localization;
  const isFed = await showDialog<boolean>(t('bakes.event.feeding'), (close) => (
    <>
      <StepSummary
        illustration={<JarIllustration phase="rising" size={ILLUSTRATION_SIZE} />}
        timing={formatWeekdayTime(feeding.feedAt)}
        instruction={getFeedingInstruction(localization, feeding)}
      />
      {isBakeRunning(bake) && !feeding.isDone && (
        <Button
          variant="primary"
          icon={Check}
          label={t('bakes.action.markFed')}
          onPress={() => close(true)}
        />
      )}
    </>
  ));
  if (isFed) runMarkFed(services, bake);
}
