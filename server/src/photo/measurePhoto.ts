import { calculateMedian } from '../statistics';
import { decodePhoto } from './decodePhoto';
import { listRegionPoints } from './doughRegion';
import { getLightness } from './labImage';
import { type AerationMeasurements, detectBubbles, measureAeration } from './measureAeration';
import { measureQuality, type QualityMeasurements } from './measureQuality';
import { measureShape, type ShapeMeasurements } from './measureShape';
import { measureSurface, type SurfaceMeasurements } from './measureSurface';
import { buildScaleSpace } from './scaleSpace';
import { segmentDough } from './segmentDough';

const SAMPLE_STEP_PX = 2;
/** Texture is measured away from the rim, whose shading would count as creases. */
const INTERIOR_SCALE = 0.85;

export interface PhotoMeasurements {
  quality: QualityMeasurements;
  shape: ShapeMeasurements;
  surface: SurfaceMeasurements;
  aeration: AerationMeasurements;
}

export async function measurePhoto(photo: Buffer): Promise<PhotoMeasurements> {
  const image = buildScaleSpace(await decodePhoto(photo));
  const region = segmentDough(image);
  const points = listRegionPoints(region, SAMPLE_STEP_PX, INTERIOR_SCALE);
  const lightnesses = points.map(({ x, y }) => getLightness(image.sigma2, x, y));
  const doughLightness = Math.max(1, calculateMedian(lightnesses));
  const bubbles = detectBubbles(image, points, doughLightness);
  return {
    quality: measureQuality(image),
    shape: measureShape(image, region),
    surface: measureSurface(image, points, doughLightness),
    aeration: measureAeration(bubbles, points.length * SAMPLE_STEP_PX ** 2),
  };
}
