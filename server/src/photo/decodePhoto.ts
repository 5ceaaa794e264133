import sharp from 'sharp';

import { PHOTO_LIMITS } from '../../../src/domain/doughCheck/contract';
import { RequestError } from '../requestError';
import { CHANNEL_COUNT, IMAGE_SIZE_PX, type LabImage } from './labImage';

// The libvips operation cache would keep uploaded pixels in memory after the response.
sharp.cache(false);

/** File signatures as hex. Checking them prevents any other libvips decoder from reading an upload. */
const SIGNATURE_PATTERNS = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

function throwInvalidImage(cause?: unknown): never {
  throw new RequestError('invalidImage', 'photo must be a complete JPEG, PNG or WebP image', {
    cause,
  });
}

/** Reads only the header, so an oversized image is rejected before its pixels are allocated. */
async function validateDimensions(photo: Buffer): Promise<void> {
  const { width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  const { maxLongEdgePx, minShortEdgePx } = PHOTO_LIMITS;
  if (Math.max(width, height) > maxLongEdgePx || Math.min(width, height) < minShortEdgePx) {
    throw new RequestError(
      'invalidDimensions',
      `photo edges must be between ${minShortEdgePx} and ${maxLongEdgePx} px, received ${width}x${height}`,
    );
  }
}

/** Decodes the centred square of `photo`. Throws a `RequestError` for an unusable file. */
export async function decodePhoto(photo: Buffer): Promise<LabImage> {
  const signature = photo.toString('hex', 0, 12);
  if (!Object.values(SIGNATURE_PATTERNS).some((pattern) => pattern.test(signature))) {
    throwInvalidImage();
  }
  await validateDimensions(photo);
  // Cropping in the same pipeline would stop decoding early and miss a truncated file.
  const { data, info } = await sharp(photo, { autoOrient: true, failOn: 'error' })
    .flatten()
    .resize(IMAGE_SIZE_PX, IMAGE_SIZE_PX, { fit: 'outside' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  const { width, height, channels } = info;
  const pixels = await sharp(data, { raw: { width, height, channels } })
    .resize(IMAGE_SIZE_PX, IMAGE_SIZE_PX)
    .toColourspace('lab')
    .raw({ depth: 'float' })
    .toBuffer();
  return new Float32Array(pixels.buffer, pixels.byteOffset, IMAGE_SIZE_PX ** 2 * CHANNEL_COUNT);
}
