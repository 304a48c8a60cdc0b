import { copyText } from '../clipboard';
import type { ShareText } from './types';

export const shareText: ShareText = async text => {
  try {
    if (navigator.canShare?.({ text })) {
      await navigator.share({ text });
      return 'shared';
    }
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'cancelled';
  }
  return (await copyText(text)) ? 'copied' : 'failed';
};
