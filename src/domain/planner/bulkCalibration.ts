import { calculateMean, clamp, roundTo } from '../math';

const MIN_SAMPLE_COUNT = 3;
export const MIN_SAMPLE_CRUMB_RATING = 4;
export const CALIBRATION_FACTOR_RANGE = { min: 0.7, max: 1.8 } as const;

/** The bulk time of a finished bake with a crumb rating of at least `MIN_SAMPLE_CRUMB_RATING`. */
export interface BulkSample {
  bakeId: string;
  title: string;
  bakedAt: number;
  realBulkMin: number;
  predictedBulkMin: number;
}

export function calculateBulkRatio({ realBulkMin, predictedBulkMin }: BulkSample): number {
  return realBulkMin / predictedBulkMin;
}

function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** The median of real over predicted bulk time. Null with fewer than `MIN_SAMPLE_COUNT` samples. */
export function calculateBulkCalibrationFactor(samples: readonly BulkSample[]): number | null {
  const medianRatio = calculateMedian(samples.map(calculateBulkRatio));
  if (medianRatio === null || samples.length < MIN_SAMPLE_COUNT) return null;
  return roundTo(clamp(medianRatio, CALIBRATION_FACTOR_RANGE), 2);
}
