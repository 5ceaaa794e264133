import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import { isBakeRunning, type Bake, type StarterFeeding, type Step } from '@/domain/bakes/bake';
import { calculatePhaseMinutes } from '@/domain/bakes/bakeTimes';
import { canSkipStep } from '@/domain/bakes/endStep';
import { canStartStepNow } from '@/domain/bakes/startStepNow';
import { getEffectiveStartAt, isPhase } from '@/domain/bakes/steps';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { spacing } from '@/theme/tokens';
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

const ILLUSTRATION_SIZE = 60;

interface StepSummaryProps {
  illustration: ReactNode;
  time: string;
  duration?: string;
  instruction: string;
}

function StepSummary({ illustration, time, duration, instruction }: StepSummaryProps): ReactNode {
  return (
    <>
      <Row gap="lg">
        <IllustrationTile color="greenTile" style={{ padding: spacing.sm }}>
          {illustration}
        </IllustrationTile>
        <Column gap="none" fills>
          <Text variant="heading">{time}</Text>
          {duration !== undefined && (
            <Text isBold color="secondaryText">
              {duration}
            </Text>
          )}
        </Column>
      </Row>
      <Text variant="bodyLarge">{instruction}</Text>
    </>
  );
}

function formatStepTiming(bake: Bake, step: Step): Pick<StepSummaryProps, 'time' | 'duration'> {
  const { t, formatDuration, formatWeekdayTime } = getLocalization();
  if (step.state === 'skipped') return { time: t('bakes.timeline.skipped') };
  const time = formatWeekdayTime(getEffectiveStartAt(step));
  if (!isPhase(step)) return { time };
  return { time, duration: formatDuration(calculatePhaseMinutes(bake, step)) };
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
          {...formatStepTiming(bake, step)}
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
        time={formatWeekdayTime(feeding.feedAt)}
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
