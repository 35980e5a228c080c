import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { Sharing } from '../services/device';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareJsonFile(fileName, json) {
    await Share.open({
      url: `data:application/json;base64,${fromByteArray(new TextEncoder().encode(json))}`,
      type: 'application/json',
      // The library appends the extension of the MIME type.
      filename: fileName.replace(/\.json$/, ''),
      // Its Android FileProvider exposes the internal cache directory, not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
