import type { PhotoLibrary } from '../../src/services/camera';
import { encodeCanvasPhoto } from './encodeCanvasPhoto';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await chooseImageFile();
    return file ? encodeCanvasPhoto(file) : null;
  },
};
