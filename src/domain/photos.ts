import { PHOTO_LIMITS } from './doughCheck/contract';

export const PHOTO_LONG_EDGE_PX = {
  full: PHOTO_LIMITS.maxLongEdgePx,
  print: 1000,
  thumbnail: 640,
} as const;

export interface PixelSize {
  width: number;
  height: number;
}

/** Scales `size` down until its long edge is at most `maxLongEdgePx`. It never scales up. */
export function calculateFittedSize(
  { width, height }: PixelSize,
  maxLongEdgePx: number,
): PixelSize {
  const scale = Math.min(1, maxLongEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function createPhotoFileName(id: string): string {
  return `${id}.jpg`;
}
