import Share from 'react-native-share';
import type { ShareText } from './types';

export const shareText: ShareText = async message => {
  try {
    const { success } = await Share.open({ message, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  } catch {
    return 'failed';
  }
};
