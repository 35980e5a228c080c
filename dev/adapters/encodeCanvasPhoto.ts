import { getUploadSize, UPLOAD_JPEG_QUALITY } from '../../src/features/readings';
import type { Photo } from '../../src/services/camera';

export async function encodeCanvasPhoto(source: ImageBitmapSource): Promise<Photo> {
  const bitmap = await createImageBitmap(source);
  const canvas = Object.assign(document.createElement('canvas'), getUploadSize(bitmap));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const [, base64] = canvas.toDataURL('image/jpeg', UPLOAD_JPEG_QUALITY).split(',');
  return { base64 };
}
