import { z } from 'zod';

import {
  deleteStoredValue,
  saveStoredValue,
  type StoredValueKey,
} from '@/db/storedValueRepository';
import { getLocalization } from '@/i18n/localization';
import type { PhotoPickResult, PhotoSource } from '@/services/photoPicker';
import type { Services } from '@/services/services';
import { askQuestion } from '@/ui/overlay/prompts';

/** Holds `returnPath` while the system picker is open. */
export const PENDING_PICK_KEY: StoredValueKey<string> = {
  name: 'pendingPhotoPick',
  schema: z.string(),
};

interface PickRequest {
  source: PhotoSource;
  maxCount: number;
  /** The route to reopen if Android kills the app during the pick. See `useRecoveredPhotos`. */
  returnPath: string;
}

async function openPicker(
  { database, photoPicker }: Services,
  { source, maxCount, returnPath }: PickRequest,
): Promise<PhotoPickResult> {
  saveStoredValue(database, PENDING_PICK_KEY, returnPath);
  try {
    return await photoPicker.pickPhotos(source, maxCount);
  } finally {
    deleteStoredValue(database, PENDING_PICK_KEY);
  }
}

function explainDeniedCamera(): Promise<'settings' | 'library' | null> {
  const { t } = getLocalization();
  return askQuestion({
    title: t('journal.photos.deniedTitle'),
    message: t('journal.photos.deniedMessage'),
    answers: [
      { value: 'settings', label: t('journal.photos.openSettings'), variant: 'primary' },
      { value: 'library', label: t('journal.photos.chooseInstead') },
    ],
  });
}

/** Resolves with temporary URIs, or with none when the baker cancels or the camera is denied. */
export async function pickPhotos(services: Services, request: PickRequest): Promise<string[]> {
  const result = await openPicker(services, request);
  if (result.status === 'picked') return result.uris;
  if (result.status === 'cancelled') return [];

  const answer = await explainDeniedCamera();
  if (answer === 'library') return pickPhotos(services, { ...request, source: 'library' });
  if (answer === 'settings') await services.system.openAppSettings();
  return [];
}
