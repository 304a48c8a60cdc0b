import { saveFile } from './index.web';
import type { ShareFile } from './types';

export const shareFile: ShareFile = async file => {
  const files = [new File([file.bytes], file.name, { type: file.mimeType })];
  try {
    if (navigator.canShare?.({ files })) {
      await navigator.share({ files });
      return 'done';
    }
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'cancelled';
  }
  await saveFile(file);
  return 'saved';
};
