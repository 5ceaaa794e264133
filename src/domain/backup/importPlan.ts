import { settingsSchema, type Settings } from '../settings';
import { canCreate, type LimitedResource } from '../tier';
import { BATCH_SIZE, type ReportProgress } from './progress';
import {
  countRecords,
  createRecords,
  RECORD_KINDS,
  type RecordKind,
  type Records,
  type RecordTypes,
} from './records';
import type { Snapshot } from './snapshot';

/** What an import does with a record or a setting that differs from the stored one. */
export type ConflictPolicy = 'replace' | 'keep';

export interface ImportPlan {
  stored: Snapshot;
  /** In the file and not stored. */
  added: Snapshot;
  /** The file's version of what is stored with other values. */
  conflicting: Snapshot;
}

// Both sides passed the same schema, so their keys have the same order.
function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function filterSettings(
  settings: Partial<Settings>,
  predicate: (key: keyof Settings) => boolean,
): Partial<Settings> {
  const keys = settingsSchema.keyof().options.filter((key) => key in settings && predicate(key));
  return Object.fromEntries(keys.map((key) => [key, settings[key]]));
}

/** Compares `incoming` with `stored` by id. */
export async function planImport(
  stored: Snapshot,
  incoming: Snapshot,
  report: ReportProgress,
): Promise<ImportPlan> {
  const added = createRecords();
  const conflicting = createRecords();
  let comparedCount = 0;

  async function compareKind<Kind extends RecordKind>(kind: Kind): Promise<void> {
    const storedById = new Map(stored.records[kind].map((record) => [record.id, record]));
    for (const record of incoming.records[kind]) {
      const storedRecord = storedById.get(record.id);
      if (!storedRecord) added[kind].push(record);
      else if (!isEqual(storedRecord, record)) conflicting[kind].push(record);
      comparedCount += 1;
      if (comparedCount % BATCH_SIZE === 0) {
        await report(comparedCount / countRecords(incoming.records));
      }
    }
  }

  for (const kind of RECORD_KINDS) await compareKind(kind);
  const isStored = (key: keyof Settings): boolean => key in stored.settings;
  return {
    stored,
    added: { records: added, settings: filterSettings(incoming.settings, (key) => !isStored(key)) },
    conflicting: {
      records: conflicting,
      settings: filterSettings(
        incoming.settings,
        (key) => isStored(key) && !isEqual(stored.settings[key], incoming.settings[key]),
      ),
    },
  };
}

/** The number of records and settings. */
export function countItems({ records, settings }: Snapshot): number {
  return countRecords(records) + Object.keys(settings).length;
}

/** What the import writes. */
export function selectChanges(
  { added, conflicting }: ImportPlan,
  policy: ConflictPolicy,
): Snapshot {
  if (policy === 'keep') return added;
  return {
    settings: { ...added.settings, ...conflicting.settings },
    records: createRecords((kind) => added.records[kind].concat(conflicting.records[kind])),
  };
}

/** Every record that is stored after the import. */
export function mergeRecords(plan: ImportPlan, policy: ConflictPolicy): Records {
  const changes = selectChanges(plan, policy).records;
  return createRecords(<Kind extends RecordKind>(kind: Kind): RecordTypes[Kind][] => {
    const records = plan.stored.records[kind].concat(changes[kind]);
    return [...new Map(records.map((record) => [record.id, record])).values()];
  });
}

/** Whether the import adds records that a free baker could not have created. */
export function exceedsFreeLimit(plan: ImportPlan): boolean {
  const { starters, recipes, bakeLogs } = mergeRecords(plan, 'replace');
  const counts: [LimitedResource, number][] = [
    ['starters', starters.filter(({ archived }) => !archived).length],
    ['recipes', recipes.length],
    ['bakeLogs', bakeLogs.length],
  ];
  return counts.some(
    ([resource, count]) =>
      plan.added.records[resource].length > 0 && !canCreate(resource, count - 1, false),
  );
}
