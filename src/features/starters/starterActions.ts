import { updateSettings } from '@/db/settingsRepository';
import {
  activateStarter,
  deleteStarter,
  listActiveStarters,
  saveStarter,
} from '@/db/starterRepository';
import type { Starter } from '@/domain/starters/starter';
import { canCreate } from '@/domain/tier';
import { requestPro, saveWithinLimit } from '@/features/paywall/requestPro';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { getIsPro } from '@/state/entitlementStore';
import { confirmAction } from '@/ui/overlay/prompts';
import { showToast } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';

import { listStarterEntries } from './starterAccess';
import { openStarterForm } from './starterNavigation';

/** At the free limit the paywall opens first, so that nobody fills in a form that cannot be saved. */
export async function beginAddingStarter({ database }: Services): Promise<void> {
  const isWithinLimit = canCreate('starters', listActiveStarters(database).length, getIsPro());
  if (isWithinLimit || (await requestPro('starters'))) openStarterForm();
}

/** Resolves true when the starter can be changed, after the paywall if it is read-only. */
export async function requestWriteAccess(
  { database }: Services,
  starterId: string,
): Promise<boolean> {
  const entry = listStarterEntries(database).find(({ starter }) => starter.id === starterId);
  return entry?.access === 'writable' || requestPro('starters');
}

/** Resolves false when the free limit blocks the starter and the baker declines Pro. */
export async function addStarter({ database }: Services, starter: Starter): Promise<boolean> {
  if (!(await saveWithinLimit((isPro) => activateStarter(database, starter, isPro)))) return false;
  showToast({ message: getLocalization().t('starters.form.added', { name: starter.name }) });
  return true;
}

/** Resolves false when the starter is read-only and the baker declines Pro. */
export async function updateStarter(services: Services, starter: Starter): Promise<boolean> {
  if (!(await requestWriteAccess(services, starter.id))) return false;
  saveStarter(services.database, starter);
  showToast({ message: getLocalization().t('starters.form.updated', { name: starter.name }) });
  return true;
}

export function archiveStarter({ database }: Services, starter: Starter): void {
  saveStarter(database, { ...starter, archived: true });
  showToast({
    message: getLocalization().t('starters.manage.archived', { name: starter.name }),
    onUndo: () => saveStarter(database, starter),
  });
}

export async function restoreStarter({ database }: Services, starter: Starter): Promise<void> {
  if (!(await saveWithinLimit((isPro) => activateStarter(database, starter, isPro)))) return;
  showToast({ message: getLocalization().t('starters.manage.restored', { name: starter.name }) });
}

/** Makes `starter` the one that the free tier can write to. */
export function selectWritableStarter({ database }: Services, { id, name }: Starter): void {
  updateSettings(database, { writableStarterId: id });
  showToast({ message: getLocalization().t('starters.manage.madeWritable', { name }) });
}

/** Asks first. After the deletion it leaves the starter's screen. */
export async function confirmAndDeleteStarter(
  { database }: Services,
  { id, name }: Starter,
): Promise<void> {
  const { t } = getLocalization();
  const isConfirmed = await confirmAction({
    title: t('starters.manage.deleteTitle', { name }),
    message: t('starters.manage.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  deleteStarter(database, id);
  navigateBack();
  showToast({ message: t('starters.manage.deleted', { name }) });
}
