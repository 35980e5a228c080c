export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_MEGAPIXELS = 64;
export const MAX_DAILY_READING_ATTEMPTS = 100;
export const UPLOAD_LONG_EDGE_PX = 1600;
/** On a scale of 0 to 1. */
export const UPLOAD_JPEG_QUALITY = 0.8;

const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
/** The bytes FF D8 FF, which start every JPEG. */
const JPEG_SIGNATURE_BASE64 = '/9j/';

export type Size = { width: number; height: number };

export function hasJpegSignature(base64: string): boolean {
  return base64.startsWith(JPEG_SIGNATURE_BASE64);
}

export function exceedsPhotoByteLimit(base64: string): boolean {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return (base64.length * 3) / 4 - paddingLength > MAX_PHOTO_BYTES;
}

/** Scales a size down to a long edge of UPLOAD_LONG_EDGE_PX. A smaller size is unchanged. */
export function getUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, UPLOAD_LONG_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
