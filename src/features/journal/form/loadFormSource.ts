import { findBakeLogDraft } from '@/db/bakeLogDraftRepository';
import { findBakeLog, findBakeLogByBakeId } from '@/db/bakeLogRepository';
import { findBake } from '@/db/bakeRepository';
import type { BakeLog } from '@/domain/journal/bakeLog';
import {
  convertToFormValues,
  createBakeLogFromBake,
  createEmptyBakeLog,
  type BakeLogFormValues,
} from '@/domain/journal/bakeLogForm';
import type { Services } from '@/services/services';

import { getLogBakePath, type LogBakeTarget } from '../journalNavigation';

export interface FormSource {
  path: string;
  initialValues: BakeLogFormValues;
  isNewEntry: boolean;
  isRestoredDraft: boolean;
}

function loadBakeLog(
  { clock, createId, database }: Services,
  { bakeId, bakeLogId }: LogBakeTarget,
): BakeLog | null {
  if (bakeLogId) return findBakeLog(database, bakeLogId);
  if (!bakeId) return createEmptyBakeLog(createId(), clock.getNow());
  const bake = findBake(database, bakeId);
  return bake && (findBakeLogByBakeId(database, bakeId) ?? createBakeLogFromBake(createId(), bake));
}

/** A draft takes precedence over stored data. Null when the target's record does not exist. */
export function loadFormSource(services: Services, target: LogBakeTarget): FormSource | null {
  const path = getLogBakePath(target);
  const draft = findBakeLogDraft(services.database, path);
  const bakeLog = loadBakeLog(services, target);
  const initialValues = draft?.values ?? (bakeLog && convertToFormValues(bakeLog));
  if (!initialValues) return null;
  return {
    path,
    initialValues,
    isNewEntry: findBakeLog(services.database, initialValues.id) === null,
    isRestoredDraft: draft !== null,
  };
}
