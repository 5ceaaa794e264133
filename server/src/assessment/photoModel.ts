import type { RetakeReason, Verdict } from '../../../src/domain/doughCheck/contract';
import { clamp } from '../../../src/domain/math';
import type { PhotoMeasurements } from '../photo/measurePhoto';
import type { QualityMeasurements } from '../photo/measureQuality';
import type { SurfaceMeasurements } from '../photo/measureSurface';

const MIN_HIGHLIGHT_LIGHTNESS = 25;
const MIN_COARSE_CONTRAST = 1;
const MIN_SHARPNESS = 0.12;
const MIN_TORN_SHARE = 0.08;

/** Held-out accuracy from the photo alone is no better than chance, so its weight is small. */
const MAX_LIKELIHOOD_RATIO = 1.3;

/** The values that `npm run evaluate` fits to photos. */
export interface PhotoModel {
  minDoughColorShare: number;
  medianBubbleCoverage: number;
}

export const PHOTO_MODEL: PhotoModel = { minDoughColorShare: 0.45, medianBubbleCoverage: 0.038 };

export function findRetakeReason(
  quality: QualityMeasurements,
  model: PhotoModel = PHOTO_MODEL,
): RetakeReason | null {
  if (quality.highlightLightness < MIN_HIGHLIGHT_LIGHTNESS) return 'tooDark';
  if (quality.coarseContrast < MIN_COARSE_CONTRAST) return 'notDough';
  if (quality.sharpness < MIN_SHARPNESS) return 'tooBlurred';
  if (quality.doughColorShare < model.minDoughColorShare) return 'notDough';
  return null;
}

export function isSurfaceTorn({ tearShare }: SurfaceMeasurements): boolean {
  return tearShare >= MIN_TORN_SHARE;
}

/** Bubbles count against `under`. Tears count against `perfect`: gluten is weak early and late. */
export function calculatePhotoLikelihoods(
  { aeration, surface }: PhotoMeasurements,
  model: PhotoModel = PHOTO_MODEL,
): Record<Verdict, number> {
  const relativeCoverage = aeration.bubbleCoverage / model.medianBubbleCoverage;
  const aerationScore = clamp(relativeCoverage - 1, { min: -1, max: 1 });
  return {
    under: MAX_LIKELIHOOD_RATIO ** -aerationScore,
    perfect: isSurfaceTorn(surface) ? 1 / MAX_LIKELIHOOD_RATIO : 1,
    over: 1,
  };
}
