import { calculateMean } from '../../../src/domain/math';
import { calculateMedian, calculateShare } from '../statistics';
import { type DoughRegion, getRayPoint, RAY_COUNT } from './doughRegion';
import { getLightness, isInsideImage } from './labImage';
import type { ScaleSpace } from './scaleSpace';
import { measureEdgeContrast } from './traceOutline';

const MIN_VISIBLE_EDGE_CONTRAST = 3;
/** The outline is compared with its own position this many rays to either side. */
const IRREGULARITY_RAY_SPAN = 3;

export interface ShapeMeasurements {
  /** The relative loss of lightness from the middle to the rim. A dome turns away from the light. */
  domeShading: number;
  /** The share of the outline that is in the photo and differs from what surrounds it. */
  visibleEdgeShare: number;
  /** The mean local deviation of the outline from a smooth curve, relative to its radius. */
  edgeIrregularity: number;
}

function measureDomeShading({ sigma4 }: ScaleSpace, { center, radiiPx }: DoughRegion): number {
  // A mean over all rays cancels the gradient that light from one side adds.
  const measureRingLightness = (scale: number): number =>
    calculateMean(
      radiiPx.map((radiusPx, rayIndex) => {
        const { x, y } = getRayPoint(center, rayIndex, radiusPx * scale);
        return getLightness(sigma4, x, y);
      }),
    ) ?? 0;
  return 1 - measureRingLightness(0.85) / Math.max(1, measureRingLightness(0.3));
}

function measureEdgeIrregularity({ radiiPx }: DoughRegion): number {
  const deviations = radiiPx.map((radiusPx, rayIndex) => {
    const neighborRadiiPx = [-IRREGULARITY_RAY_SPAN, IRREGULARITY_RAY_SPAN].map(
      (offset) => radiiPx.at((rayIndex + offset) % RAY_COUNT) ?? radiusPx,
    );
    return Math.abs(radiusPx - (calculateMean(neighborRadiiPx) ?? radiusPx));
  });
  return (calculateMean(deviations) ?? 0) / calculateMedian(radiiPx);
}

export function measureShape(image: ScaleSpace, region: DoughRegion): ShapeMeasurements {
  const { center, radiiPx } = region;
  const edgeContrasts = radiiPx.map((radiusPx, rayIndex) =>
    isInsideImage(getRayPoint(center, rayIndex, radiusPx))
      ? measureEdgeContrast(image, center, rayIndex, radiusPx)
      : 0,
  );
  return {
    domeShading: measureDomeShading(image, region),
    visibleEdgeShare: calculateShare(
      edgeContrasts,
      (contrast) => contrast >= MIN_VISIBLE_EDGE_CONTRAST,
    ),
    edgeIrregularity: measureEdgeIrregularity(region),
  };
}
