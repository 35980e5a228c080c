import type { Photo, PhotoLibrary } from '../../src/services/camera';
import { BLANK_PHOTO } from './blankPhoto';

export class FakePhotoLibrary implements PhotoLibrary {
  /** The photo that the user picks; null cancels the picker. */
  photo: Photo | null = BLANK_PHOTO;

  async pickPhoto(): Promise<Photo | null> {
    return this.photo;
  }
}
