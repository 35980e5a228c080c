import { HttpsError } from 'firebase-functions/https';
import sharp from 'sharp';

import {
  exceedsPhotoByteLimit,
  hasJpegSignature,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  type InvalidPhotoReason,
} from '../../../../src/features/readings';
import type { RgbImage } from './image';

const ANALYSIS_LONG_EDGE_PX = 1280;
const MAX_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;

const ERROR_MESSAGES: Record<InvalidPhotoReason, string> = {
  file_too_large: `image must be at most ${MAX_PHOTO_MEGABYTES} MB`,
  too_many_pixels: `image must have at most ${MAX_PHOTO_MEGAPIXELS} megapixels`,
  not_jpeg: 'image must be a base64-encoded JPEG',
  corrupt_file: 'image is a truncated or corrupt JPEG',
};

// The operation cache would keep a user's pixels in memory after the request.
sharp.cache(false);

function rejectPhoto(reason: InvalidPhotoReason): never {
  throw new HttpsError('invalid-argument', ERROR_MESSAGES[reason], { reason });
}

/** Checks the size, signature and header of a base64 JPEG, and returns its bytes. */
export async function validatePhoto(base64: string): Promise<Buffer> {
  if (exceedsPhotoByteLimit(base64)) {
    rejectPhoto('file_too_large');
  }
  if (!hasJpegSignature(base64)) {
    rejectPhoto('not_jpeg');
  }
  const jpeg = Buffer.from(base64, 'base64');
  const header = await sharp(jpeg, { limitInputPixels: false })
    .metadata()
    .catch(() => rejectPhoto('corrupt_file'));
  if (header.width * header.height > MAX_PIXEL_COUNT) {
    rejectPhoto('too_many_pixels');
  }
  return jpeg;
}

async function decodeJpeg(jpeg: Buffer): Promise<RgbImage> {
  const { data, info } = await sharp(jpeg, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
    .autoOrient()
    .resize(ANALYSIS_LONG_EDGE_PX, ANALYSIS_LONG_EDGE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => rejectPhoto('corrupt_file'));
  return { pixels: data, width: info.width, height: info.height };
}

let previousDecodeSettled = Promise.resolve();

/**
 * Decodes jpeg in memory, upright and downscaled. Calls run one at a time, because a progressive
 * JPEG at the pixel limit needs about 380 MiB and four of them would exceed the instance's memory.
 */
export function decodePhoto(jpeg: Buffer): Promise<RgbImage> {
  const image = previousDecodeSettled.then(() => decodeJpeg(jpeg));
  previousDecodeSettled = Promise.allSettled([image]).then(() => undefined);
  return image;
}
