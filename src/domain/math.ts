export interface NumberRange {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Skips null entries, and returns null when no number remains. */
export function calculateMean(values: readonly (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : calculateSum(numbers) / numbers.length;
}
