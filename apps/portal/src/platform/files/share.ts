import Share from 'react-native-share';
import { fileCache } from './cache';
import type { ShareFile } from './types';

export const shareFile: ShareFile = async file => {
  try {
    // The other app may read the file after the sheet closes, so it stays in the cache.
    const url = fileCache.put(file).uri;
    const { success } = await Share.open({ url, type: file.mimeType, failOnCancel: false });
    return success ? 'done' : 'cancelled';
  } catch {
    return 'failed';
  }
};
