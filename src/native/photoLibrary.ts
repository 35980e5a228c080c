import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { hasJpegSignature, UPLOAD_JPEG_QUALITY, UPLOAD_LONG_EDGE_PX } from '../features/readings';
import type { Photo, PhotoLibrary } from '../services/camera';
import { encodePhoto } from './encodePhoto';

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhoto(): Promise<Photo | null> {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: UPLOAD_LONG_EDGE_PX,
      maxHeight: UPLOAD_LONG_EDGE_PX,
      quality: UPLOAD_JPEG_QUALITY,
      includeBase64: true,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const { base64, uri } = assets?.[0] ?? {};
    if (!base64 || !uri) {
      throw new Error(`launchImageLibrary returned no asset, errorCode ${errorCode}`);
    }
    // The picker keeps a PNG as a PNG, and its `type` field is unreliable.
    return hasJpegSignature(base64) ? { base64 } : encodePhoto(await Images.loadFromFileAsync(uri));
  },
};
