import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { deleteStoredValue, findStoredValue } from '@/db/storedValueRepository';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesProvider';
import { runAction } from '@/ui/overlay/toast';

import { PENDING_PICK_KEY } from './pickPhotos';

interface RecoveredPick {
  returnPath: string;
  uris: string[];
}

const useRecoveryStore = create<{ pick: RecoveredPick | null }>(() => ({ pick: null }));

async function recoverPick({ database, photoPicker }: Services): Promise<void> {
  const returnPath = findStoredValue(database, PENDING_PICK_KEY);
  if (returnPath === null) return;
  deleteStoredValue(database, PENDING_PICK_KEY);
  try {
    useRecoveryStore.setState({ pick: { returnPath, uris: await photoPicker.takePendingUris() } });
  } finally {
    router.navigate(returnPath);
  }
}

/** Mounted once, inside the root navigator. Reopens the screen whose pick Android interrupted. */
export function usePhotoPickRecovery(): void {
  const services = useServices();
  useEffect(() => {
    runAction(() => recoverPick(services), getLocalization().t('journal.photos.addFailed'));
  }, [services]);
}

/** Calls `onRecover` once with the photos of an interrupted pick that had this `returnPath`. */
export function useRecoveredPhotos(returnPath: string, onRecover: (uris: string[]) => void): void {
  const pick = useRecoveryStore((state) => state.pick);
  const handleRecover = useEffectEvent(onRecover);
  useEffect(() => {
    if (pick?.returnPath !== returnPath) return;
    useRecoveryStore.setState({ pick: null });
    if (pick.uris.length > 0) handleRecover(pick.uris);
  }, [pick, returnPath]);
}
