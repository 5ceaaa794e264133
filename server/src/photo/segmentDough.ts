import { type DoughRegion, getRayPoint, isInsideRegion } from './doughRegion';
import {
  calculateDistance,
  getColor,
  getLightness,
  GUIDE_RADIUS_PX,
  IMAGE_CENTER,
  listGridPoints,
  listGuidePoints,
  type Point,
} from './labImage';
import type { ScaleSpace } from './scaleSpace';
import { type PointClassifier, traceOutline } from './traceOutline';
import { calculateMean } from '../../../src/domain/math';

const SAMPLE_POINTS = listGridPoints(5);
const SEED_POINTS = listGuidePoints(8);
const SEED_RADIUS_PX = 36;
const INITIAL_RADIUS_PX = 70;
const BACKGROUND_POINTS = SAMPLE_POINTS.filter(
  (point) => calculateDistance(point, IMAGE_CENTER) > GUIDE_RADIUS_PX * 1.2,
);
/** Keeps a colour that neither histogram has seen from counting as certain. */
const HISTOGRAM_SMOOTHING = 0.001;

/** Dough is light, close to cream in colour and even, and the baker aims at it. */
function scoreSeed({ sigma2, sigma16 }: ScaleSpace, point: Point): number {
  const { lightness, a, b } = getColor(sigma16, point);
  const neighborDifferences = [0, 9, 18, 27, 36, 45, 54, 63].map((rayIndex) => {
    const { x, y } = getRayPoint(point, rayIndex, SEED_RADIUS_PX);
    return Math.abs(getLightness(sigma2, x, y) - lightness);
  });
  const unevenness = calculateMean(neighborDifferences) ?? 0;
  const centerOffset = calculateDistance(point, IMAGE_CENTER) / GUIDE_RADIUS_PX;
  return lightness / 2 - Math.hypot(a - 2, (b - 12) / 2) - unevenness - 25 * centerOffset ** 2;
}

function findSeed(image: ScaleSpace): Point {
  return SEED_POINTS.map((point) => ({ point, score: scoreSeed(image, point) })).reduce(
    (best, candidate) => (candidate.score > best.score ? candidate : best),
  ).point;
}

/** Quantises colour and fine texture, which separates dough from a speckled counter. */
function getHistogramBin({ sigma1, sigma4 }: ScaleSpace, point: Point): number {
  const { lightness, a, b } = getColor(sigma4, point);
  const isTextured = Math.abs(getLightness(sigma1, point.x, point.y) - lightness) > 2.5;
  const colorBin = (Math.round(lightness / 12) * 128 + Math.round(a / 3)) * 128 + Math.round(b / 4);
  return colorBin * 2 + Number(isTextured);
}

function buildHistogram(image: ScaleSpace, points: readonly Point[]): Map<number, number> {
  const shares = new Map<number, number>();
  for (const point of points) {
    const bin = getHistogramBin(image, point);
    shares.set(bin, (shares.get(bin) ?? 0) + 1 / points.length);
  }
  return shares;
}

function createClassifier(
  image: ScaleSpace,
  doughPoints: readonly Point[],
  backgroundPoints: readonly Point[],
): PointClassifier {
  const doughShares = buildHistogram(image, doughPoints);
  const backgroundShares = buildHistogram(image, backgroundPoints);
  return (point) => {
    const bin = getHistogramBin(image, point);
    const doughShare = doughShares.get(bin) ?? 0;
    const backgroundShare = backgroundShares.get(bin) ?? 0;
    return (doughShare - backgroundShare) / (doughShare + backgroundShare + HISTOGRAM_SMOOTHING);
  };
}

/**
 * Separates what surrounds a seed inside the framing guide from what lies outside the guide, then
 * repeats that with the inside and outside of the first outline.
 */
export function segmentDough(image: ScaleSpace): DoughRegion {
  const seed = findSeed(image);
  const seedPoints = SAMPLE_POINTS.filter(
    (point) => calculateDistance(point, seed) <= INITIAL_RADIUS_PX,
  );
  const region = traceOutline(image, seed, createClassifier(image, seedPoints, BACKGROUND_POINTS));

  const insidePoints = SAMPLE_POINTS.filter((point) => isInsideRegion(region, point));
  const outsidePoints = SAMPLE_POINTS.filter((point) => !isInsideRegion(region, point, 1.05));
  const centroid = {
    x: calculateMean(insidePoints.map(({ x }) => x)) ?? seed.x,
    y: calculateMean(insidePoints.map(({ y }) => y)) ?? seed.y,
  };
  return traceOutline(image, centroid, createClassifier(image, insidePoints, outsidePoints));
}
