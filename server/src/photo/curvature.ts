import { getLightness, type LabImage, type Point } from './labImage';

/** Principal curvatures of lightness. A dark feature is positive and a light one is negative. */
export interface Curvature {
  /** The curvature with the larger magnitude. */
  major: number;
  /** The minor curvature over `major`: 1 for a round spot, 0 for a line, negative for a saddle. */
  roundness: number;
}

/** The eigenvalues of the Hessian, from finite differences over `spanPx`. */
export function measureCurvature(image: LabImage, { x, y }: Point, spanPx: number): Curvature {
  const [left, right, top, bottom] = [x - spanPx, x + spanPx, y - spanPx, y + spanPx];
  const center = getLightness(image, x, y);
  const xx = getLightness(image, left, y) + getLightness(image, right, y) - 2 * center;
  const yy = getLightness(image, x, top) + getLightness(image, x, bottom) - 2 * center;
  const topSlope = getLightness(image, right, top) - getLightness(image, left, top);
  const bottomSlope = getLightness(image, right, bottom) - getLightness(image, left, bottom);
  const xy = (bottomSlope - topSlope) / 4;
  const mean = (xx + yy) / 2;
  const spread = Math.sqrt(((xx - yy) / 2) ** 2 + xy ** 2) * (mean < 0 ? -1 : 1);
  const major = mean + spread;
  return { major, roundness: major === 0 ? 0 : (mean - spread) / major };
}
