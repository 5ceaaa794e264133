import { calculateMedian, calculateShare } from '../statistics';
import { measureCurvature } from './curvature';
import { getLightness, type Point } from './labImage';
import type { ScaleSpace } from './scaleSpace';

const MAX_CREASE_ROUNDNESS = 0.25;
const MIN_CREASE_CURVATURE = 0.03;
const MIN_TEAR_DEPTH = 0.22;

/** All values are relative to the dough's lightness, so exposure does not change them. */
export interface SurfaceMeasurements {
  /** The median contrast of fine texture. */
  roughness: number;
  /** The share of the surface in thin dark lines. */
  creaseShare: number;
  /** The share of the surface that is much darker than its surroundings. */
  tearShare: number;
}

export function measureSurface(
  { sigma1, sigma2, sigma4, sigma16 }: ScaleSpace,
  points: readonly Point[],
  doughLightness: number,
): SurfaceMeasurements {
  const contrasts = points.map(({ x, y }) =>
    Math.abs(getLightness(sigma1, x, y) - getLightness(sigma4, x, y)),
  );
  return {
    roughness: calculateMedian(contrasts) / doughLightness,
    creaseShare: calculateShare(points, (point) => {
      const { major, roundness } = measureCurvature(sigma2, point, 3);
      return major / doughLightness > MIN_CREASE_CURVATURE && roundness < MAX_CREASE_ROUNDNESS;
    }),
    tearShare: calculateShare(points, ({ x, y }) => {
      const depth = getLightness(sigma16, x, y) - getLightness(sigma2, x, y);
      return depth / doughLightness > MIN_TEAR_DEPTH;
    }),
  };
}
