import { forgetRemotePhotos } from '../photo/remote';
import { forgetNotices } from '../push/ledger';
import { fileCache } from './cache';

/** Removes the notices, reminders and downloads of the account that was signed in. */
export async function forgetDeviceData(): Promise<void> {
  forgetRemotePhotos();
  fileCache.clear();
  await forgetNotices();
}
