import { useState } from 'react';

import { findBake } from '@/db/bakeRepository';
import { findDoughCheck } from '@/db/doughCheckRepository';
import { doughChecks } from '@/db/tables/doughChecks';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { DoughCheck } from '@/domain/doughCheck/doughCheck';
import {
  addObservation,
  findDoughCheckFields,
  type DoughObservation,
} from '@/domain/doughCheck/doughCheckRules';
import { pickPhotos } from '@/features/photos/pickPhotos';
import { useRecoveredPhotos } from '@/features/photos/pickRecovery';
import { useLocalization } from '@/i18n/localization';
import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/ui/useExclusiveAction';
import { useHaptics } from '@/ui/useHaptics';

import {
  analyzeDoughCheck,
  createDoughCheck,
  removeDoughCheck,
  type AnalysisFailure,
} from './doughCheckActions';
import { getDoughCheckPath, type DoughCheckParameters } from './doughCheckNavigation';
import { requestUploadPermission } from './uploadConsent';

export interface DoughCheckFlow {
  /** Null until there is a photo, and during a retake. */
  doughCheck: DoughCheck | null;
  isAnalyzing: boolean;
  failure: AnalysisFailure | null;
  observation: DoughObservation;
  setObservation: (observation: DoughObservation) => void;
  submitPhoto: (source: PhotoSource) => void;
  retry: () => void;
  /** Returns to the framing advice. The unanalysed check stays until a new photo replaces it. */
  retake: () => void;
}

export function useDoughCheckFlow({
  bakeId,
  doughCheckId: initialId = '',
  ...initialObservation
}: DoughCheckParameters): DoughCheckFlow {
  const services = useServices();
  const { clock, database } = services;
  const { t } = useLocalization();
  const playHaptic = useHaptics();
  const [doughCheckId, setDoughCheckId] = useState(initialId);
  const [observation, setObservation] = useState<DoughObservation>(initialObservation);
  const [isAnalyzing, setIsAnalyzing] = useState(false);
  const [failure, setFailure] = useState<AnalysisFailure | null>(null);
  const [isRetaking, setIsRetaking] = useState(false);
  const runExclusively = useExclusiveAction(() => setIsAnalyzing(false));
  const doughCheck = useDatabaseQuery([doughChecks], findDoughCheck, doughCheckId);
  const returnPath = getDoughCheckPath({ bakeId, ...observation });

  async function analyzeCheck(check: DoughCheck): Promise<void> {
    setIsAnalyzing(true);
    const newFailure = await analyzeDoughCheck(services, check);
    setFailure(newFailure);
    playHaptic(newFailure ? 'error' : 'success');
  }

  async function submitPickedPhoto([photoUri]: string[]): Promise<void> {
    const bake = findBake(database, bakeId);
    const fields = bake && findDoughCheckFields(bake, clock.getNow());
    if (photoUri === undefined || !fields) return;
    setIsAnalyzing(true);
    const check = await createDoughCheck(services, {
      bakeId,
      photoUri,
      fields: addObservation(fields, observation),
    });
    setDoughCheckId(check.id);
    setIsRetaking(false);
    if (doughCheck) removeDoughCheck(services, doughCheck);
    await analyzeCheck(check);
  }

  useRecoveredPhotos(returnPath, (uris) =>
    runExclusively(() => submitPickedPhoto(uris), t('journal.photos.addFailed')),
  );

  return {
    doughCheck: isRetaking ? null : doughCheck,
    isAnalyzing,
    failure,
    observation,
    setObservation,
    submitPhoto: (source) =>
      runExclusively(async () => {
        if (!(await requestUploadPermission(database))) return;
        await submitPickedPhoto(await pickPhotos(services, { source, maxCount: 1, returnPath }));
      }, t('journal.photos.addFailed')),
    retry: () =>
      runExclusively(async () => {
        if (doughCheck && (await requestUploadPermission(database))) await analyzeCheck(doughCheck);
      }),
    retake: () => setIsRetaking(true),
  };
}
