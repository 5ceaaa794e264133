/** Nearest-rank quantile for `fraction` in 0–1. Returns 0 for no values. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))] ?? 0;
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}

/** The fraction of `values` that satisfy `predicate`. Returns 0 for no values. */
export function calculateShare<T>(values: readonly T[], predicate: (value: T) => boolean): number {
  return values.filter(predicate).length / Math.max(1, values.length);
}

export interface NormalDistribution {
  mean: number;
  standardDeviation: number;
}

/** The logistic approximation of the normal CDF, which is within 0.01 of the exact value. */
export function calculateProbabilityBelow(
  value: number,
  { mean, standardDeviation }: NormalDistribution,
): number {
  return 1 / (1 + Math.exp((-1.702 * (value - mean)) / standardDeviation));
}
