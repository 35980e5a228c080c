import type { Sharing } from '../../src/services/device';

/** Copies shared text to the clipboard and downloads a shared file. */
export const browserSharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = `data:application/json,${encodeURIComponent(json)}`;
    link.download = fileName;
    link.click();
  },
};
