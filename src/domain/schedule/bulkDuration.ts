import type { Strength } from '../bakes/bake';
import { clamp } from '../math';

export const BULK_HOURS_RANGE = { min: 2, max: 14 } as const;

const STRENGTH_FACTORS: Record<Strength, number> = { weak: 1.3, normal: 1, strong: 0.85 };

export interface BulkConditions {
  roomTempC: number;
  starterPct: number;
  strength: Strength;
  /** The baker's measured ratio of real to predicted bulk time. Defaults to 1. */
  bulkCalibrationFactor?: number;
}

/** 5 h at 24 °C with 20% starter; the time doubles for every 8 °C cooler. */
export function calculateUnclampedBulkHours({
  roomTempC,
  starterPct,
  strength,
  bulkCalibrationFactor = 1,
}: BulkConditions): number {
  const temperatureFactor = 2 ** ((24 - roomTempC) / 8);
  const starterFactor = Math.sqrt(20 / starterPct) * STRENGTH_FACTORS[strength];
  return 5 * temperatureFactor * starterFactor * bulkCalibrationFactor;
}

export function calculateBulkMinutes(conditions: BulkConditions): number {
  return Math.round(clamp(calculateUnclampedBulkHours(conditions), BULK_HOURS_RANGE) * 60);
}
