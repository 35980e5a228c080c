import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';

import { getUploadSize, UPLOAD_JPEG_QUALITY } from '../features/readings';
import type { Photo } from '../services/camera';

/** Downscales image to a JPEG, and disposes of image because its pixels are native memory. */
export async function encodePhoto(image: Image): Promise<Photo> {
  try {
    const { width, height } = getUploadSize(image);
    const resizedImage = await image.resizeAsync(width, height);
    const { buffer } = await resizedImage
      .toEncodedImageDataAsync('jpg', UPLOAD_JPEG_QUALITY * 100)
      .finally(() => resizedImage.dispose());
    return { base64: fromByteArray(new Uint8Array(buffer)) };
  } finally {
    // Only after encoding: on Android, a resize to the same size shares the source's bitmap.
    image.dispose();
  }
}
