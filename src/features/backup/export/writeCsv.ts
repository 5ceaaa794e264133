import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import { readSnapshot } from '@/db/backupRepository';
import { createDatedFileName } from '@/domain/backup/fileNames';
import { scaleProgress, splitIntoBatches, type ReportProgress } from '@/domain/backup/progress';
import type { Records, RecordTypes } from '@/domain/backup/records';
import { getLocalization } from '@/i18n/localization';
import type { AppendBytes, OutputFile } from '@/services/files';
import type { Services } from '@/services/services';

import { createCsvColumns, CSV_KINDS, type CsvCell, type CsvKind } from './csvColumns';
import { writeZip } from '../zip/writeZip';

// Without a byte-order mark, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a cell that has a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

const FILE_LABELS: Record<CsvKind, string> = {
  feedings: 'feedings',
  bakes: 'bakes',
  bakeLogs: 'journal',
  recipes: 'recipes',
};

const GET_SORT_TIME: { [Kind in CsvKind]: (record: RecordTypes[Kind]) => number } = {
  feedings: ({ fedAt }) => fedAt,
  bakes: ({ startAt }) => startAt,
  bakeLogs: ({ bakedAt }) => bakedAt,
  recipes: ({ updatedAt }) => updatedAt,
};

function formatRows(rows: CsvCell[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

async function appendTable<Kind extends CsvKind>(
  append: AppendBytes,
  records: Records,
  kind: Kind,
  report: ReportProgress,
): Promise<void> {
  const columns = createCsvColumns(getLocalization(), records.starters)[kind];
  const getTime = GET_SORT_TIME[kind];
  const rows = records[kind].slice();
  const batches = splitIntoBatches(rows.sort((first, second) => getTime(first) - getTime(second)));

  append(strToU8(BYTE_ORDER_MARK + formatRows([columns.map(({ header }) => header)])));
  for (const [index, batch] of batches.entries()) {
    append(strToU8(formatRows(batch.map((row) => columns.map(({ getCell }) => getCell(row))))));
    await report((index + 1) / batches.length);
  }
}

export async function writeCsvFile(
  { clock, database, files }: Services,
  kind: CsvKind,
  report: ReportProgress,
): Promise<OutputFile> {
  const { records } = await readSnapshot(database, scaleProgress(report, 0, 0.5), [
    'starters',
    kind,
  ]);
  return files.writeOutputFile(
    createDatedFileName(FILE_LABELS[kind], clock.getNow(), 'csv'),
    (append) => appendTable(append, records, kind, scaleProgress(report, 0.5, 1)),
  );
}

/** All four CSV files in one zip, because the share sheet takes a single file. */
export async function writeCsvArchive(
  { clock, database, files }: Services,
  report: ReportProgress,
): Promise<OutputFile> {
  const now = clock.getNow();
  const { records } = await readSnapshot(database, scaleProgress(report, 0, 0.5));
  const share = 0.5 / CSV_KINDS.length;
  return files.writeOutputFile(createDatedFileName('csv', now, 'zip'), (appendOutput) =>
    writeZip(appendOutput, now, async ({ addEntry }) => {
      for (const [index, kind] of CSV_KINDS.entries()) {
        const start = 0.5 + index * share;
        await addEntry(createDatedFileName(FILE_LABELS[kind], now, 'csv'), (append) =>
          appendTable(append, records, kind, scaleProgress(report, start, start + share)),
        );
      }
    }),
  );
}
