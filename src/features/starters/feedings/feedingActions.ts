import {
  deleteFeeding,
  findFeeding,
  listRecentFeedings,
  saveFeeding,
} from '@/db/feedingRepository';
import type { Feeding } from '@/domain/starters/feeding';
import {
  calculateElapsedHours,
  canRecordPeak,
  createNextFeeding,
} from '@/domain/starters/feedingRules';
import type { Starter } from '@/domain/starters/starter';
import { SECOND_MS } from '@/domain/time';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { confirmAction } from '@/ui/overlay/prompts';
import { showToast } from '@/ui/overlay/toast';

import { askRiseRatio } from './askRiseRatio';
import { openFeedingForm } from '../starterNavigation';

const DOUBLE_TAP_WINDOW_MS = 2 * SECOND_MS;

export function logFeeding({ database }: Services, starter: Starter, feeding: Feeding): void {
  saveFeeding(database, feeding);
  showToast({
    message: getLocalization().t('starters.feeding.logged', { name: starter.name }),
    onUndo: () => deleteFeeding(database, feeding.id),
  });
}

export function updateFeeding({ database }: Services, feeding: Feeding): void {
  saveFeeding(database, feeding);
  showToast({ message: getLocalization().t('starters.feeding.updated') });
}

/** Logs a copy of the last feeding. Without one, opens the form. */
export function repeatLastFeeding(services: Services, starter: Starter): void {
  const [lastFeeding] = listRecentFeedings(services.database, starter.id, 1);
  if (!lastFeeding) return openFeedingForm({ starterId: starter.id });

  const now = services.clock.getNow();
  if (Math.abs(now - lastFeeding.fedAt) < DOUBLE_TAP_WINDOW_MS) return;
  const feeding = createNextFeeding(starter, lastFeeding, { id: services.createId(), fedAt: now });
  logFeeding(services, starter, feeding);
}

/** Saves the time to peak at once, so that it is kept when the question about the rise is dismissed. */
export async function recordPeak({ database, clock }: Services, feedingId: string): Promise<void> {
  const now = clock.getNow();
  const feeding = findFeeding(database, feedingId);
  // The second tap of a double tap finds the peak already recorded.
  if (!feeding || !canRecordPeak(feeding, now)) return;

  const { t, formatDuration } = getLocalization();
  const hoursToPeak = calculateElapsedHours(feeding, now);
  const duration = formatDuration(hoursToPeak * 60);
  saveFeeding(database, { ...feeding, hoursToPeak });

  const riseRatio = await askRiseRatio(duration, feeding.riseRatio);
  if (riseRatio !== null) saveFeeding(database, { ...feeding, hoursToPeak, riseRatio });
  showToast({
    message: t('starters.peak.logged', { duration }),
    onUndo: () => saveFeeding(database, feeding),
  });
}

/** Resolves true when the baker confirmed and the feeding is deleted. */
export async function confirmAndDeleteFeeding(
  { database, clock }: Services,
  feeding: Feeding,
): Promise<boolean> {
  const { t, formatDayTime } = getLocalization();
  const time = formatDayTime(feeding.fedAt, clock.getNow());
  const isConfirmed = await confirmAction({
    title: t('starters.feeding.deleteTitle'),
    message: t('starters.feeding.deleteMessage', { time }),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  deleteFeeding(database, feeding.id);
  showToast({
    message: t('starters.feeding.deleted'),
    onUndo: () => saveFeeding(database, feeding),
  });
  return true;
}
