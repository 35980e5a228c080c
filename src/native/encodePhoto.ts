import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';

import { getUploadSize, UPLOAD_JPEG_QUALITY } from '../features/readings';
import type { Photo } from '../services/camera';

/** Downscales image to a JPEG, and disposes of image because its pixels are native memory. */
export async function encodePhoto(image: Image): Promise<Photo> {
  const { width, height } = getUploadSize(image);
  const resized = await image.resizeAsync(width, height).finally(() => image.dispose());
  const { buffer } = await resized
    .toEncodedImageDataAsync('jpg', UPLOAD_JPEG_QUALITY * 100)
    .finally(() => resized.dispose());
  return { base64: fromByteArray(new Uint8Array(buffer)) };
}
