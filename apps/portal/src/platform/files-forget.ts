import { fileCache } from './files-cache';
import { forgetRemotePhotos } from './photo-remote';
import { forgetNotices } from './push-ledger';

/** Removes the notices, reminders and downloads of the account that was signed in. */
export async function forgetDeviceData(): Promise<void> {
  forgetRemotePhotos();
  fileCache.clear();
  await forgetNotices();
}
