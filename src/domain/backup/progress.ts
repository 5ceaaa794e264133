/**
 * Receives the completed fraction, from 0 to 1. Long work awaits it between batches, so that the
 * caller can yield to the UI, or cancel the work by rejecting.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Maps one stage's progress onto the interval from `start` to `end` of the whole. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

/** The number of records that are processed between two progress reports. */
export const BATCH_SIZE = 100;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
