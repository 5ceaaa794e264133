// Usage: npm run evaluate --workspace server -- DIRECTORY
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import {
  crossValidate,
  findMajorityLabel,
  fitPhotoModel,
  type Prediction,
  type Sample,
} from './crossValidate';
import { readManifest } from './manifest';
import type { RetakeReason } from '../../src/domain/doughCheck/contract';
import { calculateMean } from '../../src/domain/math';
import { findRetakeReason, PHOTO_MODEL } from '../src/assessment/photoModel';
import { measurePhoto } from '../src/photo/measurePhoto';

const DEGRADATIONS: { reason: RetakeReason; degrade: (image: Sharp) => Sharp }[] = [
  { reason: 'tooDark', degrade: (image) => image.linear(0.2) },
  { reason: 'tooBlurred', degrade: (image) => image.resize(768, 768).blur(10) },
];

function formatCount<T>(values: readonly T[], predicate: (value: T) => boolean): string {
  return values.length === 0 ? '-' : `${values.filter(predicate).length}/${values.length}`;
}

/** Formats a share with its 95% Wilson interval. */
function formatRate<T>(values: readonly T[], predicate: (value: T) => boolean): string {
  const count = values.length;
  if (count === 0) return 'no photos';
  const rate = values.filter(predicate).length / count;
  const zSquared = 1.96 ** 2;
  const center = (count * rate + zSquared / 2) / (count + zSquared);
  const margin = (1.96 * Math.sqrt(count * rate * (1 - rate) + zSquared / 4)) / (count + zSquared);
  const [pct, low, high] = [rate, center - margin, center + margin].map((share) =>
    (share * 100).toFixed(1),
  );
  return `${formatCount(values, predicate)} = ${pct}% (${low}-${high})`;
}

function summarizePredictions(
  predictions: readonly Prediction[],
  majorityLabel: string,
  format: typeof formatCount,
): Record<string, string> {
  const doughs = predictions.filter(({ subject }) => subject === 'dough');
  const others = predictions.filter(({ subject }) => subject !== 'dough');
  const labelled = doughs.filter(({ label }) => label !== 'unknown');
  return {
    'dough accepted': format(doughs, ({ isAccepted }) => isAccepted),
    'non-dough rejected': format(others, ({ isAccepted }) => !isAccepted),
    'verdict correct': format(labelled, ({ label, verdict }) => verdict === label),
    [`always ${majorityLabel}`]: format(labelled, ({ label }) => label === majorityLabel),
  };
}

function printPredictions(predictions: readonly Prediction[]): void {
  const majorityLabel = findMajorityLabel(predictions);
  const seriesIds = [...new Set(predictions.map(({ series_id }) => series_id))];
  const seriesRows = seriesIds.map((seriesId) => {
    const series = predictions.filter(({ series_id }) => series_id === seriesId);
    return { series: seriesId, ...summarizePredictions(series, majorityLabel, formatCount) };
  });
  console.log('Leave-one-series-out, photo only');
  console.table(seriesRows);
  console.table(summarizePredictions(predictions, majorityLabel, formatRate));
  const labelled = predictions.filter(({ label }) => label !== 'unknown');
  const meanConfidence = calculateMean(labelled.map(({ confidence }) => confidence));
  console.log('Mean confidence of those verdicts:', meanConfidence?.toFixed(2) ?? 'no photos');
}

async function printDegradedRejections(filePaths: readonly string[]): Promise<void> {
  for (const { reason, degrade } of DEGRADATIONS) {
    const reasons: (RetakeReason | null)[] = [];
    for (const filePath of filePaths) {
      const { quality } = await measurePhoto(await degrade(sharp(filePath)).toBuffer());
      reasons.push(findRetakeReason(quality));
    }
    console.log(
      `Degraded dough rejected as ${reason}:`,
      formatCount(reasons, (actualReason) => actualReason === reason),
    );
  }
}

async function evaluateDirectory(directoryPath: string | undefined): Promise<void> {
  if (directoryPath === undefined) {
    throw new Error('DIRECTORY is required and must contain manifest.csv');
  }
  // npm runs a workspace script in the workspace, and records the caller's directory in INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryPath);
  const samples: Sample[] = [];
  for (const row of await readManifest(directory)) {
    const measurements = await measurePhoto(await readFile(path.join(directory, row.file))).catch(
      (cause: unknown) => {
        throw new Error(`cannot measure ${row.file}`, { cause });
      },
    );
    samples.push({ ...row, measurements });
  }
  const doughs = samples.filter(({ subject }) => subject === 'dough');
  if (new Set(doughs.map(({ series_id }) => series_id)).size < 2) {
    throw new Error('manifest.csv must list dough from at least 2 series');
  }

  printPredictions(crossValidate(samples));
  console.log('Model fitted to all series:', fitPhotoModel(samples));
  console.log('Model in use:', PHOTO_MODEL);
  console.log(
    'Dough accepted by the model in use:',
    formatCount(doughs, ({ measurements }) => findRetakeReason(measurements.quality) === null),
  );
  await printDegradedRejections(doughs.map(({ file }) => path.join(directory, file)));
}

evaluateDirectory(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
