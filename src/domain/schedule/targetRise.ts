import { clamp } from '../math';

/** Warm dough keeps fermenting for longer after shaping, so its bulk ends at a smaller rise. */
const TARGET_RISE_SEGMENTS = [
  { tempRangeC: { min: 18, max: 21 }, riseChangePct: 75 - 100 },
  { tempRangeC: { min: 21, max: 24 }, riseChangePct: 50 - 75 },
  { tempRangeC: { min: 24, max: 27 }, riseChangePct: 30 - 50 },
] as const;

const COLDEST_TARGET_RISE_PCT = 100;

/**
 * The volume gain at which bulk ends, as a whole percentage: 100 at 18 °C, 75 at 21, 50 at 24 and
 * 30 at 27, linear in between and constant outside.
 */
export function calculateTargetRisePct(roomTempC: number): number {
  let risePct = COLDEST_TARGET_RISE_PCT;
  for (const { tempRangeC, riseChangePct } of TARGET_RISE_SEGMENTS) {
    const { min, max } = tempRangeC;
    risePct += (riseChangePct * (clamp(roomTempC, tempRangeC) - min)) / (max - min);
  }
  return Math.round(risePct);
}
