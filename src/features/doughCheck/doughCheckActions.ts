import { deleteDoughCheck, findDoughCheck, saveDoughCheck } from '@/db/doughCheckRepository';
import { addDeletionCandidates, removeDeletionCandidates } from '@/db/photoDeletionRepository';
import { doughChecks } from '@/db/tables/doughChecks';
import type { DoughCheckFields, RetakeReason } from '@/domain/doughCheck/contract';
import type { DoughCheck } from '@/domain/doughCheck/doughCheck';
import { SECOND_MS } from '@/domain/time';
import { deleteUnusedPhotos, importPickedPhoto } from '@/features/photos/photoFiles';
import { getLocalization } from '@/i18n/localization';
import type { DoughCheckOutcome } from '@/services/doughCheckClient';
import type { Services } from '@/services/services';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type AnalysisFailure = 'offline' | 'requestFailed' | 'photoMissing' | RetakeReason;

/** Stores the photo and its values before any upload, so that no failure loses them. */
export async function createDoughCheck(
  services: Services,
  { bakeId, fields, photoUri }: { bakeId: string; fields: DoughCheckFields; photoUri: string },
): Promise<DoughCheck> {
  const { clock, createId, database } = services;
  const photoFileName = await importPickedPhoto(services, photoUri);
  const createdAt = clock.getNow();
  const doughCheck = { id: createId(), bakeId, photoFileName, createdAt, fields, result: null };
  database.write([doughChecks], () => {
    saveDoughCheck(database, doughCheck);
    removeDeletionCandidates(database, [photoFileName]);
  });
  return doughCheck;
}

async function requestAnalysis(
  { doughCheckClient }: Services,
  photo: Blob,
  fields: DoughCheckFields,
): Promise<DoughCheckOutcome | null> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const request = { photo, fields, language: getLocalization().language };
    return await doughCheckClient.analyzePhoto(request, abortController.signal);
  } catch (error) {
    console.warn('The dough check request failed', error);
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Stores the result on the check. Resolves with the failure, or with null on success. */
export async function analyzeDoughCheck(
  services: Services,
  doughCheck: DoughCheck,
): Promise<AnalysisFailure | null> {
  const { database, network, photoStorage } = services;
  const photo = photoStorage.getBlob(doughCheck.photoFileName);
  if (!photo) return 'photoMissing';
  if (await network.isOffline()) return 'offline';
  const outcome = await requestAnalysis(services, photo, doughCheck.fields);
  if (!outcome) return 'requestFailed';
  if (outcome.status === 'rejected') return outcome.reason;
  // The baker can delete the check while its request is in flight.
  if (findDoughCheck(database, doughCheck.id)) {
    saveDoughCheck(database, { ...doughCheck, result: outcome.result });
  }
  return null;
}

export function removeDoughCheck(services: Services, { id, photoFileName }: DoughCheck): void {
  const { database } = services;
  database.write([doughChecks], () => {
    deleteDoughCheck(database, id);
    addDeletionCandidates(database, [photoFileName]);
  });
  deleteUnusedPhotos(services, [photoFileName]);
}
