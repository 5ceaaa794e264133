import { clamp, isInRange } from '../math';

const WATER_TEMP_RANGE_C = { min: 4, max: 40 } as const;
export const DOUGH_TEMP_RANGE_C = { min: 10, max: 35 } as const;

export interface WaterTemperature {
  waterTempC: number;
  /** True when `doughTempC` needs water outside `WATER_TEMP_RANGE_C`. */
  isLimited: boolean;
}

/** 4 × dough − flour − room − starter, with the flour and the starter at `roomTempC`. */
export function calculateWaterTemperature(roomTempC: number, doughTempC: number): WaterTemperature {
  const requiredTempC = 4 * doughTempC - 3 * roomTempC;
  return {
    waterTempC: clamp(requiredTempC, WATER_TEMP_RANGE_C),
    isLimited: !isInRange(requiredTempC, WATER_TEMP_RANGE_C),
  };
}
