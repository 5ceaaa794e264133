import { z } from 'zod';

import { findStoredValue, saveStoredValue } from '@/db/storedValueRepository';
import { requestPro } from '@/features/paywall/requestPro';
import { getLocalization } from '@/i18n/localization';
import type { Database } from '@/services/database';
import { confirmAction } from '@/ui/overlay/prompts';

export const UPLOAD_CONSENT_KEY = { name: 'doughCheckUploadConsent', schema: z.boolean() };

/** An upload needs Pro and, the first time, the baker's consent. Asks for whichever is missing. */
export async function requestUploadPermission(database: Database): Promise<boolean> {
  if (!(await requestPro('doughCheck'))) return false;
  if (findStoredValue(database, UPLOAD_CONSENT_KEY)) return true;
  const { t } = getLocalization();
  const hasAgreed = await confirmAction({
    title: t('doughCheck.consent.title'),
    message: t('doughCheck.consent.message'),
    confirmLabel: t('doughCheck.consent.confirm'),
  });
  if (hasAgreed) saveStoredValue(database, UPLOAD_CONSENT_KEY, true);
  return hasAgreed;
}
