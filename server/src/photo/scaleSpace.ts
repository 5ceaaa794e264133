import { CHANNEL_COUNT, IMAGE_SIZE_PX, type LabImage } from './labImage';
import { clamp } from '../../../src/domain/math';

/** One photo under near-Gaussian blurs, named by their approximate standard deviation in px. */
export interface ScaleSpace {
  sigma1: LabImage;
  sigma2: LabImage;
  sigma4: LabImage;
  sigma8: LabImage;
  sigma16: LabImage;
}

/** Convolves each row with the kernel [1 4 6 4 1] / 16, and transposes the result. */
function blurRowsAndTranspose(source: LabImage, tapSpacingPx: number): LabImage {
  const size = IMAGE_SIZE_PX;
  const channelCount = CHANNEL_COUNT;
  const rowLength = size * channelCount;
  const target = new Float32Array(source.length);
  for (let x = 0; x < size; x++) {
    const [farLeft = 0, left = 0, center = 0, right = 0, farRight = 0] = [-2, -1, 0, 1, 2].map(
      (tap) => clamp(x + tap * tapSpacingPx, { min: 0, max: size - 1 }) * channelCount,
    );
    for (let y = 0; y < size; y++) {
      for (let channel = 0; channel < channelCount; channel++) {
        const row = y * rowLength + channel;
        const outer = (source[row + farLeft] ?? 0) + (source[row + farRight] ?? 0);
        const inner = (source[row + left] ?? 0) + (source[row + right] ?? 0);
        target[x * rowLength + y * channelCount + channel] =
          (outer + 4 * inner + 6 * (source[row + center] ?? 0)) / 16;
      }
    }
  }
  return target;
}

function blurImage(image: LabImage, tapSpacingPx: number): LabImage {
  return blurRowsAndTranspose(blurRowsAndTranspose(image, tapSpacingPx), tapSpacingPx);
}

/** An à trous cascade: each level costs 5 taps, while the cost of sharp's blur grows with sigma. */
export function buildScaleSpace(image: LabImage): ScaleSpace {
  const sigma1 = blurImage(image, 1);
  const sigma2 = blurImage(sigma1, 2);
  const sigma4 = blurImage(sigma2, 4);
  const sigma8 = blurImage(sigma4, 8);
  return { sigma1, sigma2, sigma4, sigma8, sigma16: blurImage(sigma8, 16) };
}
