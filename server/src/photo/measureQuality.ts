import { calculateQuantile, calculateShare } from '../statistics';
import {
  getColor,
  getLightness,
  type LabColor,
  type LabImage,
  listGridPoints,
  listGuidePoints,
} from './labImage';
import type { ScaleSpace } from './scaleSpace';

const GUIDE_POINTS = listGuidePoints(4);
const IMAGE_POINTS = listGridPoints(3);

export interface QualityMeasurements {
  /** The 90th percentile of lightness inside the framing guide, 0–100. */
  highlightLightness: number;
  /** The contrast of the strongest coarse edges, in lightness units. */
  coarseContrast: number;
  /** The contrast of the strongest fine edges over `coarseContrast`. Blur removes fine edges. */
  sharpness: number;
  /** The share of the framing guide in a colour that raw dough can have. */
  doughColorShare: number;
}

/** White through cream to the brown of rye, with room for a warm or cool white balance. */
function isDoughColor({ lightness, a, b }: LabColor): boolean {
  return lightness > 20 && a > -8 && a < 14 && b > -12 && b < 34;
}

function measurePeakContrast(finer: LabImage, coarser: LabImage): number {
  const differences = IMAGE_POINTS.map(({ x, y }) =>
    Math.abs(getLightness(finer, x, y) - getLightness(coarser, x, y)),
  );
  return calculateQuantile(differences, 0.995);
}

export function measureQuality(image: ScaleSpace): QualityMeasurements {
  const colors = GUIDE_POINTS.map((point) => getColor(image.sigma2, point));
  const coarseContrast = measurePeakContrast(image.sigma4, image.sigma16);
  const fineContrast = measurePeakContrast(image.sigma1, image.sigma2);
  return {
    highlightLightness: calculateQuantile(
      colors.map(({ lightness }) => lightness),
      0.9,
    ),
    coarseContrast,
    sharpness: coarseContrast === 0 ? 0 : fineContrast / coarseContrast,
    doughColorShare: calculateShare(colors, isDoughColor),
  };
}
