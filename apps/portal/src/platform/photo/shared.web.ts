import { SHARE_TARGET } from '../../config/share-target';
import { blobAddress } from '../files/cache.web';
import type { SharedProofs } from './types';

const { action, cache: cacheName, timeHeader, keptMs } = SHARE_TARGET;

export const sharedProofs: SharedProofs = {
  async take() {
    // A page served over plain HTTP has no service worker, and no caches.
    const kept = isSecureContext && (await caches.match(action, { cacheName }));
    if (!kept) return null;
    const file = await kept.blob();
    const first = await caches.delete(cacheName);
    const fresh = Date.now() - Number(kept.headers.get(timeHeader)) < keptMs;
    return first && fresh ? blobAddress(file) : null;
  },
  // The service worker sends the browser to the form's address.
  watchUnclaimed: () => () => {},
};
