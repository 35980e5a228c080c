import type { Image } from 'react-native-nitro-image';

import { encodePhoto } from './encodePhoto';

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

/** Models nitro-image on Android, where Bitmap.scale returns its receiver if the size is unchanged. */
function createAndroidImage(width, height, bitmap = { isRecycled: false }) {
  return {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      createAndroidImage(newWidth, newHeight, newWidth === width ? bitmap : undefined),
    toEncodedImageDataAsync: async () => {
      if (bitmap.isRecycled) {
        throw new Error('bitmap is recycled');
      }
      return { buffer: JPEG_SIGNATURE.buffer };
    },
    dispose: () => {
      bitmap.isRecycled = true;
    },
  } as unknown as Image;
}

test('an image that needs no downscaling is encoded before its bitmap is recycled', async () => {
  expect(await encodePhoto(createAndroidImage(1200, 1600))).toEqual({ base64: '/9j/' });
});

test('the bitmap of a downscaled image is recycled', async () => {
  const bitmap = { isRecycled: false };

  await encodePhoto(createAndroidImage(3024, 4032, bitmap));

  expect(bitmap.isRecycled).toBe(true);
});
