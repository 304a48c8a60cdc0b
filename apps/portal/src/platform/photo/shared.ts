import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import { onForegroundChange } from '../foreground';
import type { SharedProofs } from './types';

/** A `file:` address from another app could name one of this app's own files. */
const waiting = () =>
  Platform.OS === 'android'
    ? getSharedPayloads().find(({ value }) => value.startsWith('content://'))
    : undefined;

/** Android hands the share to the app as it brings it to the front, where it waits through a sign-in. */
export const sharedProofs: SharedProofs = {
  async take() {
    const payload = waiting();
    if (!payload) return null;
    clearSharedPayloads();
    return { uri: payload.value, type: payload.mimeType, release() {} };
  },
  watchUnclaimed(open) {
    let timer: ReturnType<typeof setTimeout>;
    // A form that is already open takes the share first.
    const look = (): void => void (timer = setTimeout(() => waiting() && open()));
    look();
    const stop = onForegroundChange(active => active && look());
    return () => {
      clearTimeout(timer);
      stop();
    };
  },
};
