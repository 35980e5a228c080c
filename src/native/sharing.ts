import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { Sharing } from '../services/device';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareJsonFile(fileName, json) {
    await Share.open({
      urls: [`data:application/json;base64,${fromByteArray(new TextEncoder().encode(json))}`],
      type: 'application/json',
      // Both platforms use `filenames` verbatim. To `filename`, only Android appends an extension.
      filenames: [fileName],
      // Its Android FileProvider exposes the internal cache directory, not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
