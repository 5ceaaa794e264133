import { type DoughRegion, getRayPoint, RAY_COUNT } from './doughRegion';
import { calculateColorDistance, getColor, isInsideImage, type Point } from './labImage';
import type { ScaleSpace } from './scaleSpace';

const RADIUS_STEP_PX = 3;
const RADII_PX = Array.from({ length: 62 }, (_, index) => 42 + index * RADIUS_STEP_PX);
const EDGE_WEIGHT = 0.9;
const MAX_EDGE_CONTRAST = 12;
/** The cost of a radius change between adjacent rays, per squared step. */
const SMOOTHNESS_WEIGHT = 1.2;
const RADIUS_INDEX_CHANGES = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** From -1 for certain background to 1 for certain dough. */
export type PointClassifier = (point: Point) => number;

/** The colour change across the outline of a ray at `radiusPx`. */
export function measureEdgeContrast(
  { sigma2 }: ScaleSpace,
  center: Point,
  rayIndex: number,
  radiusPx: number,
): number {
  return calculateColorDistance(
    getColor(sigma2, getRayPoint(center, rayIndex, radiusPx - RADIUS_STEP_PX)),
    getColor(sigma2, getRayPoint(center, rayIndex, radiusPx + RADIUS_STEP_PX)),
  );
}

/** Scores each radius by the dough-like length inside it plus the edge contrast at it. */
function scoreRadii(
  image: ScaleSpace,
  center: Point,
  rayIndex: number,
  classifyPoint: PointClassifier,
): number[] {
  let interiorScore = 0;
  return RADII_PX.map((radiusPx) => {
    const point = getRayPoint(center, rayIndex, radiusPx);
    interiorScore += isInsideImage(point) ? classifyPoint(point) : -1;
    const edgeContrast = measureEdgeContrast(image, center, rayIndex, radiusPx);
    return interiorScore + EDGE_WEIGHT * Math.min(edgeContrast, MAX_EDGE_CONTRAST);
  });
}

interface OutlinePath {
  score: number;
  radiusPx: number;
  previous: OutlinePath | null;
}

/**
 * Viterbi search for the best smooth outline. It makes two passes over the rays and keeps the
 * second, so that the first and the last radius are continuous.
 */
function findBestRadii(scoresByRay: readonly number[][]): number[] {
  let paths = RADII_PX.map((radiusPx): OutlinePath => ({ score: 0, radiusPx, previous: null }));
  for (const scores of [...scoresByRay, ...scoresByRay]) {
    const previousPaths = paths;
    paths = RADII_PX.map((radiusPx, radiusIndex) => {
      let best: OutlinePath = { score: -Infinity, radiusPx, previous: null };
      for (const change of RADIUS_INDEX_CHANGES) {
        const previous = previousPaths[radiusIndex + change];
        if (previous === undefined) continue;
        const score = previous.score + (scores[radiusIndex] ?? 0) - SMOOTHNESS_WEIGHT * change ** 2;
        if (score > best.score) best = { score, radiusPx, previous };
      }
      return best;
    });
  }

  const radiiPx: number[] = [];
  let path: OutlinePath | null = paths.reduce((best, next) =>
    next.score > best.score ? next : best,
  );
  while (path !== null && radiiPx.length < RAY_COUNT) {
    radiiPx.unshift(path.radiusPx);
    path = path.previous;
  }
  return radiiPx;
}

export function traceOutline(
  image: ScaleSpace,
  center: Point,
  classifyPoint: PointClassifier,
): DoughRegion {
  const scoresByRay = Array.from({ length: RAY_COUNT }, (_, rayIndex) =>
    scoreRadii(image, center, rayIndex, classifyPoint),
  );
  return { center, radiiPx: findBestRadii(scoresByRay) };
}
