import { calculateDistance, listGridPoints, type Point } from './labImage';

export const RAY_COUNT = 72;

/** A star-shaped outline: one radius for each of `RAY_COUNT` evenly spaced rays. */
export interface DoughRegion {
  center: Point;
  radiiPx: number[];
}

export function getRayPoint(center: Point, rayIndex: number, radiusPx: number): Point {
  const angle = (2 * Math.PI * rayIndex) / RAY_COUNT;
  return { x: center.x + radiusPx * Math.cos(angle), y: center.y + radiusPx * Math.sin(angle) };
}

/** Whether `point` lies within `scale` times the outline's radius. */
export function isInsideRegion({ center, radiiPx }: DoughRegion, point: Point, scale = 1): boolean {
  const turns = Math.atan2(point.y - center.y, point.x - center.x) / (2 * Math.PI);
  const radiusPx = radiiPx.at(Math.round(turns * RAY_COUNT)) ?? 0;
  return calculateDistance(point, center) <= radiusPx * scale;
}

export function listRegionPoints(region: DoughRegion, stepPx: number, scale: number): Point[] {
  return listGridPoints(stepPx).filter((point) => isInsideRegion(region, point, scale));
}
