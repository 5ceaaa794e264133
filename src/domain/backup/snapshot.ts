import { z } from 'zod';

import { timestampSchema } from '../schemas';
import { settingsSchema, type Settings } from '../settings';
import { FORMAT_NAMES, FORMAT_VERSION } from './fileFormat';
import { BATCH_SIZE, scaleProgress, splitIntoBatches, type ReportProgress } from './progress';
import {
  createRecords,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type Records,
  type RecordTypes,
} from './records';
import { FileRejectedError, findRecordName, parseRecord, rejectEpochSeconds } from './rejection';

export interface Snapshot {
  /** Only the settings that the baker changed. */
  settings: Partial<Settings>;
  records: Records;
}

export interface ExportFile extends Snapshot {
  exportedAt: number;
}

/** Writes JSON with one record per line, which is readable at half the size of indented JSON. */
export async function serializeExportFile(
  { exportedAt, settings, records }: ExportFile,
  appendText: (text: string) => void,
  report: ReportProgress,
): Promise<void> {
  appendText(`{
"format": "${FORMAT_NAMES.export}",
"version": ${FORMAT_VERSION},
"exportedAt": ${exportedAt},
"settings": ${JSON.stringify(settings)}`);
  for (const [kindIndex, kind] of RECORD_KINDS.entries()) {
    appendText(`,\n"${kind}": [`);
    const batches = splitIntoBatches<object>(records[kind]);
    for (const [batchIndex, batch] of batches.entries()) {
      const lines = batch.map((record) => `\n  ${JSON.stringify(record)}`);
      appendText(`${batchIndex > 0 ? ',' : ''}${lines.join(',')}`);
      await report((kindIndex + batchIndex / batches.length) / RECORD_KINDS.length);
    }
    appendText('\n]');
  }
  appendText('\n}\n');
}

function parseSection<Value>(
  schema: z.ZodType<Value>,
  content: Record<string, unknown>,
  key: string,
): Value {
  const result = schema.safeParse(content[key]);
  if (!result.success) throw new FileRejectedError({ reason: 'invalidSection', key });
  return result.data;
}

async function parseRecordsInto<Kind extends RecordKind>(
  target: RecordTypes[Kind][],
  kind: Kind,
  values: unknown[],
  report: ReportProgress,
): Promise<void> {
  const schema = RECORD_SCHEMAS[kind].superRefine(rejectEpochSeconds);
  const ids = new Set<string>();
  for (const [index, value] of values.entries()) {
    const record = parseRecord(schema, value, { kind, index });
    if (ids.has(record.id)) {
      const location = { kind, index, name: findRecordName(record) };
      throw new FileRejectedError({ reason: 'duplicateId', location });
    }
    ids.add(record.id);
    target.push(record);
    if (index % BATCH_SIZE === 0) await report(index / values.length);
  }
}

// A bake's `recipeId` and `starterId` are not checked, because a bake outlives both.
function assertReferencesResolve(records: Records): void {
  const starterIds = new Set(records.starters.map(({ id }) => id));
  const bakeIds = new Set(records.bakes.map(({ id }) => id));

  function assertEach<Kind extends RecordKind>(
    kind: Kind,
    reason: 'missingStarter' | 'missingBake',
    isResolved: (record: RecordTypes[Kind]) => boolean,
  ): void {
    const index = records[kind].findIndex((record) => !isResolved(record));
    if (index === -1) return;
    const location = { kind, index, name: findRecordName(records[kind][index]) };
    throw new FileRejectedError({ reason, location });
  }

  assertEach('feedings', 'missingStarter', ({ starterId }) => starterIds.has(starterId));
  assertEach('bakeLogs', 'missingBake', ({ bakeId }) => bakeId === null || bakeIds.has(bakeId));
  assertEach('doughChecks', 'missingBake', ({ bakeId }) => bakeIds.has(bakeId));
}

/** Validates every record of `content`, and throws `FileRejectedError` for the first fault. */
export async function parseExportFile(
  content: Record<string, unknown>,
  report: ReportProgress,
): Promise<ExportFile> {
  const exportedAt = parseSection(timestampSchema, content, 'exportedAt');
  const settings = parseRecord(settingsSchema.partial(), content.settings ?? {}, {
    kind: 'settings',
    index: null,
  });
  const records = createRecords();
  for (const [index, kind] of RECORD_KINDS.entries()) {
    const values = parseSection(z.array(z.unknown()), content, kind);
    const share = 1 / RECORD_KINDS.length;
    const reportKind = scaleProgress(report, index * share, (index + 1) * share);
    await parseRecordsInto(records[kind], kind, values, reportKind);
  }
  assertReferencesResolve(records);
  return { exportedAt, settings, records };
}
