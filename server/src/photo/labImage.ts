import { FRAMING_GUIDE_DIAMETER_RATIO } from '../../../src/domain/doughCheck/contract';

/** Every photo is measured as a centred square of this size, so lengths in px are comparable. */
export const IMAGE_SIZE_PX = 384;
export const CHANNEL_COUNT = 3;
export const IMAGE_CENTER: Point = { x: IMAGE_SIZE_PX / 2, y: IMAGE_SIZE_PX / 2 };
export const GUIDE_RADIUS_PX = (IMAGE_SIZE_PX * FRAMING_GUIDE_DIAMETER_RATIO) / 2;

/** Interleaved CIELAB channels in row-major order. */
export type LabImage = Float32Array;

export interface Point {
  x: number;
  y: number;
}

export interface LabColor {
  /** 0 is black and 100 is white. */
  lightness: number;
  /** Negative is green and positive is red. */
  a: number;
  /** Negative is blue and positive is yellow. */
  b: number;
}

function clampCoordinate(value: number): number {
  if (value < 0) return 0;
  // `| 0` truncates, and keeps this hot path in integer arithmetic.
  return value >= IMAGE_SIZE_PX - 1 ? IMAGE_SIZE_PX - 1 : (value + 0.5) | 0;
}

function getOffset(x: number, y: number): number {
  return (clampCoordinate(y) * IMAGE_SIZE_PX + clampCoordinate(x)) * CHANNEL_COUNT;
}

/** Coordinates outside the image read the nearest edge pixel. */
export function getLightness(image: LabImage, x: number, y: number): number {
  return image[getOffset(x, y)] ?? 0;
}

export function getColor(image: LabImage, { x, y }: Point): LabColor {
  const offset = getOffset(x, y);
  return { lightness: image[offset] ?? 0, a: image[offset + 1] ?? 0, b: image[offset + 2] ?? 0 };
}

export function isInsideImage({ x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < IMAGE_SIZE_PX && y < IMAGE_SIZE_PX;
}

export function calculateDistance(first: Point, second: Point): number {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** Lightness counts half, because shading changes it across a single material. */
export function calculateColorDistance(first: LabColor, second: LabColor): number {
  const lightnessDifference = (first.lightness - second.lightness) / 2;
  return Math.sqrt(
    lightnessDifference ** 2 + (first.a - second.a) ** 2 + (first.b - second.b) ** 2,
  );
}

export function listGridPoints(stepPx: number): Point[] {
  const points: Point[] = [];
  for (let y = 0; y < IMAGE_SIZE_PX; y += stepPx) {
    for (let x = 0; x < IMAGE_SIZE_PX; x += stepPx) {
      points.push({ x, y });
    }
  }
  return points;
}

export function listGuidePoints(stepPx: number): Point[] {
  return listGridPoints(stepPx).filter(
    (point) => calculateDistance(point, IMAGE_CENTER) <= GUIDE_RADIUS_PX,
  );
}
