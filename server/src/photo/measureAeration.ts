import { calculateSum } from '../../../src/domain/math';
import { calculateMedian } from '../statistics';
import { measureCurvature } from './curvature';
import { calculateDistance, getColor, type LabImage, type Point } from './labImage';
import type { ScaleSpace } from './scaleSpace';

const MIN_BUBBLE_ROUNDNESS = 0.5;
/** Relative to the dough's lightness. Below is sensor noise; above is a seed or a hole. */
const MIN_BUBBLE_CURVATURE = 0.015;
const MAX_BUBBLE_CURVATURE = 0.25;
/** A bubble stands out from the median curvature, so flour and a rough skin do not count. */
const MIN_BUBBLE_PROMINENCE = 2.5;
/** A bubble is dough lit differently, so its hue matches its surroundings. A mix-in's does not. */
const MAX_BUBBLE_CHROMA_DIFFERENCE = 4;
const MIN_LARGE_BUBBLE_RADIUS_PX = 8;

export interface Bubble extends Point {
  radiusPx: number;
  curvature: number;
}

export interface AerationMeasurements {
  bubbleCount: number;
  largeBubbleCount: number;
  /** The share of the measured surface that bubbles cover. */
  bubbleCoverage: number;
}

function findCandidates(
  layer: LabImage,
  surroundings: LabImage,
  radiusPx: number,
  points: readonly Point[],
  doughLightness: number,
): Bubble[] {
  const samples = points.map((point) => {
    const { major, roundness } = measureCurvature(layer, point, radiusPx);
    return { point, roundness, curvature: Math.abs(major) / doughLightness };
  });
  const minCurvature = Math.max(
    MIN_BUBBLE_CURVATURE,
    MIN_BUBBLE_PROMINENCE * calculateMedian(samples.map(({ curvature }) => curvature)),
  );
  const candidates: Bubble[] = [];
  for (const { point, roundness, curvature } of samples) {
    if (roundness < MIN_BUBBLE_ROUNDNESS || curvature < minCurvature) continue;
    const color = getColor(layer, point);
    const { a, b } = getColor(surroundings, point);
    if (Math.hypot(color.a - a, color.b - b) <= MAX_BUBBLE_CHROMA_DIFFERENCE) {
      candidates.push({ ...point, radiusPx, curvature });
    }
  }
  return candidates;
}

/** Multi-scale blob detection. A bubble's highlight and shadow merge into one detection. */
export function detectBubbles(
  { sigma2, sigma4, sigma8, sigma16 }: ScaleSpace,
  points: readonly Point[],
  doughLightness: number,
): Bubble[] {
  const candidates = [
    ...findCandidates(sigma2, sigma8, 3, points, doughLightness),
    ...findCandidates(sigma4, sigma16, 6, points, doughLightness),
    ...findCandidates(sigma8, sigma16, 12, points, doughLightness),
  ].sort((first, second) => second.curvature - first.curvature);

  const spots: Bubble[] = [];
  for (const candidate of candidates) {
    const isOverlapping = spots.some(
      (spot) => calculateDistance(spot, candidate) < 1.5 * (spot.radiusPx + candidate.radiusPx),
    );
    if (!isOverlapping) spots.push(candidate);
  }
  return spots.filter(({ curvature }) => curvature <= MAX_BUBBLE_CURVATURE);
}

export function measureAeration(bubbles: readonly Bubble[], areaPx: number): AerationMeasurements {
  const bubbleAreaPx = calculateSum(bubbles.map(({ radiusPx }) => Math.PI * radiusPx ** 2));
  return {
    bubbleCount: bubbles.length,
    largeBubbleCount: bubbles.filter(({ radiusPx }) => radiusPx >= MIN_LARGE_BUBBLE_RADIUS_PX)
      .length,
    bubbleCoverage: bubbleAreaPx / areaPx,
  };
}
