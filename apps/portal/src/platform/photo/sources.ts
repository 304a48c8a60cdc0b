import { pick, types } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';
import { wasDismissed } from '../files/dismissed';
import { removeIfPresent } from '../files/cache';
import type { OpenGallery, OriginalOutcome, WatchDrops } from './types';

/** The camera and the picker both leave a temporary copy, which may hold the photo's location. */
export function chosenCopy(uri: string): OriginalOutcome {
  return { status: 'chosen', original: { uri, release: () => removeIfPresent(new File(uri)) } };
}

/** The system's photo picker runs outside the app, so it needs no permission. */
export const openGallery: OpenGallery = async () => {
  const reply = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (reply.didCancel) return { status: 'cancelled' };
  const uri = reply.assets?.[0]?.uri;
  return uri ? chosenCopy(uri) : { status: 'failed' };
};

/** The file is the customer's own, so it is never removed. */
export const openDocuments: OpenGallery | null = async () => {
  try {
    const [{ uri }] = await pick({ type: types.pdf });
    return { status: 'chosen', original: { uri, type: 'application/pdf', release() {} } };
  } catch (error) {
    return { status: wasDismissed(error) ? 'cancelled' : 'failed' };
  }
};

export const watchDrops: WatchDrops | null = null;
