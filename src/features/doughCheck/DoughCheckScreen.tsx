import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DoughCheck } from '@/domain/doughCheck/doughCheck';
import { findDoughCheckFields } from '@/domain/doughCheck/doughCheckRules';
import { MINUTE_MS } from '@/domain/time';
import { useStoredBake } from '@/features/bakes/useBakes';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useNow } from '@/services/useClock';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Row } from '@/ui/layout';
import { confirmAction } from '@/ui/overlay/prompts';
import { runAction, showToast } from '@/ui/overlay/toast';
import { StoredPhoto } from '@/ui/photo/StoredPhoto';
import { Spinner } from '@/ui/Progress';
import { navigateBack } from '@/ui/screen/navigateBack';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { removeDoughCheck, type AnalysisFailure } from './doughCheckActions';
import { CaptureButtons, ResultButtons, RetryButtons } from './DoughCheckFooter';
import type { DoughCheckParameters } from './doughCheckNavigation';
import { DoughCheckResult } from './DoughCheckResult';
import { FramingIllustration } from './doughIllustrations';
import { ObservationQuestion } from './ObservationQuestion';
import { useDoughCheckFlow } from './useDoughCheckFlow';

function FramingAdvice(): ReactNode {
  const { t } = useLocalization();
  const isNarrow = useIsNarrow();
  return (
    <Card tone="highlight">
      <Row gap="lg">
        {!isNarrow && (
          <View style={styles.framing}>
            <FramingIllustration size={104} />
          </View>
        )}
        <Column gap="xs" fills>
          <Text role="heading" variant="heading">
            {t('doughCheck.framingAdvice.title')}
          </Text>
          <Text>{t('doughCheck.framingAdvice.message')}</Text>
        </Column>
      </Row>
    </Card>
  );
}

function PhotoCard({ doughCheck }: { doughCheck: DoughCheck }): ReactNode {
  const { t } = useLocalization();
  return (
    <Card style={styles.photoCard}>
      <StoredPhoto
        fileName={doughCheck.photoFileName}
        label={t('doughCheck.photo')}
        style={styles.photo}
      />
    </Card>
  );
}

function FailureBanner({ failure }: { failure: AnalysisFailure | null }): ReactNode {
  const { t } = useLocalization();
  const keptMessage = t('doughCheck.unsentHint');
  if (failure === null) return <Banner title={t('doughCheck.unsent')} message={keptMessage} />;
  if (failure === 'offline') {
    return <Banner icon={WifiOff} title={t('doughCheck.offline')} message={keptMessage} />;
  }
  const message =
    failure === 'requestFailed' ? keptMessage : t(`doughCheck.retakeAdvice.${failure}`);
  return (
    <Banner tint="warning" icon={CircleAlert} title={t('doughCheck.failed')} message={message} />
  );
}

function DeleteButton({ doughCheck }: { doughCheck: DoughCheck }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('doughCheck.delete.title'),
      message: t('doughCheck.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeDoughCheck(services, doughCheck);
    navigateBack();
    showToast({ message: t('doughCheck.delete.done') });
  }

  return (
    <Button
      variant="plain"
      label={t('doughCheck.delete.label')}
      onPress={() => runAction(deleteAfterConfirmation)}
    />
  );
}

export function DoughCheckScreen(parameters: DoughCheckParameters): ReactNode {
  const { t } = useLocalization();
  const flow = useDoughCheckFlow(parameters);
  const bake = useStoredBake(parameters.bakeId);
  const now = useNow(MINUTE_MS);
  const currentFields = bake && findDoughCheckFields(bake, now);
  const { doughCheck } = flow;

  function renderSheet(content: ReactNode, footer?: ReactNode): ReactNode {
    return (
      <SheetScreen title={t('doughCheck.title')} footer={footer}>
        <ScrollBody>{content}</ScrollBody>
      </SheetScreen>
    );
  }

  if (flow.isAnalyzing) {
    return renderSheet(
      <>
        {doughCheck && <PhotoCard doughCheck={doughCheck} />}
        <Spinner label={t('doughCheck.analysing')} />
      </>,
    );
  }
  if (bake && doughCheck?.result) {
    return renderSheet(
      <>
        <DoughCheckResult doughCheck={doughCheck} result={doughCheck.result} now={now} />
        <DeleteButton doughCheck={doughCheck} />
      </>,
      <ResultButtons doughCheck={doughCheck} bake={bake} now={now} />,
    );
  }
  if (doughCheck) {
    return renderSheet(
      <>
        <FailureBanner failure={flow.failure} />
        <PhotoCard doughCheck={doughCheck} />
        <DeleteButton doughCheck={doughCheck} />
      </>,
      <RetryButtons flow={flow} canRetake={currentFields !== null} />,
    );
  }
  if (currentFields) {
    return renderSheet(
      <>
        <FramingAdvice />
        <ObservationQuestion
          stage={currentFields.stage}
          observation={flow.observation}
          onChange={flow.setObservation}
        />
      </>,
      <CaptureButtons flow={flow} />,
    );
  }
  return renderSheet(
    <EmptyState
      illustration={<FramingIllustration size={120} />}
      title={t('doughCheck.unavailable.title')}
      message={t('doughCheck.unavailable.message')}
      primaryAction={{ label: t('common.failure.goBack'), onPress: navigateBack }}
    />,
  );
}

const styles = StyleSheet.create({
  // The drawing is narrower than its square canvas.
  framing: { marginHorizontal: -spacing.lg },
  photoCard: { padding: spacing.sm },
  photo: { width: '100%', aspectRatio: 1 },
});
