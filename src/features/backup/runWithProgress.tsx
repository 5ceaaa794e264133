import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { ReportProgress } from '@/domain/backup/progress';
import { useLocalization, getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { showDialog } from '@/ui/overlay/dialog';
import { showToast } from '@/ui/overlay/toast';
import { ProgressBar } from '@/ui/Progress';
import { Text } from '@/ui/Text';

/** Shorter work shows no dialog, which would only flash. */
const DIALOG_DELAY_MS = 200;
const YIELD_INTERVAL_MS = 40;

class CancelledError extends Error {}

const useProgressStore = create(() => ({ isRunning: false, fraction: 0 }));

function ProgressContent({ title, onCancel }: { title: string; onCancel: () => void }): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const fraction = useProgressStore((state) => state.fraction);
  return (
    <>
      <Row justify="space-between" gap="md">
        <Text color="textMuted">{t('backup.progress.hint')}</Text>
        <Text variant="numberMedium" style={{ flexShrink: 0 }}>
          {formatQuantity('percent', Math.round(fraction * 100))}
        </Text>
      </Row>
      <ProgressBar label={title} fraction={fraction} />
      <Button label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

// A promise alone would continue as a microtask, before React Native can paint or handle a touch.
function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `task` behind a progress dialog, with the screen kept on. After the baker dismisses the
 * dialog, the task's next report rejects. Resolves null then, and also while another task runs.
 */
export async function runWithProgress<Result>(
  { system }: Services,
  title: string,
  task: (report: ReportProgress) => Promise<Result>,
  { dialogDelayMs = DIALOG_DELAY_MS } = {},
): Promise<Result | null> {
  if (useProgressStore.getState().isRunning) return null;
  useProgressStore.setState({ isRunning: true, fraction: 0 });
  let isCancelled = false;
  let closeDialog = (): void => undefined;
  let yieldedAt = dialogDelayMs === 0 ? -Infinity : performance.now();

  const dialogTimer = setTimeout(() => {
    void showDialog(title, (close) => {
      closeDialog = () => close(null);
      return <ProgressContent title={title} onCancel={closeDialog} />;
    }).then(() => (isCancelled = true));
  }, dialogDelayMs);

  async function report(fraction: number): Promise<void> {
    if (performance.now() - yieldedAt >= YIELD_INTERVAL_MS) {
      useProgressStore.setState({ fraction });
      await yieldToUi();
      yieldedAt = performance.now();
    }
    if (isCancelled) throw new CancelledError();
  }

  const releaseScreen = system.keepScreenOn();
  try {
    return await task(report);
  } catch (error) {
    if (!(error instanceof CancelledError)) throw error;
    showToast({ message: getLocalization().t('backup.progress.cancelled') });
    return null;
  } finally {
    clearTimeout(dialogTimer);
    closeDialog();
    releaseScreen();
    useProgressStore.setState({ isRunning: false });
  }
}
