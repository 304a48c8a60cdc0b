import type { Middleware } from '@reduxjs/toolkit';
import { api } from './api';
import { signedIn, signedOut } from './session';

async function forgetFiles(draftKept: boolean): Promise<void> {
  const [{ forgetDeviceData }, { photoStore }] = await Promise.all([
    import('../platform/files/forget'),
    import('../platform/photo/store'),
  ]);
  await Promise.all([forgetDeviceData(), draftKept || photoStore.clear()]);
}

/**
 * When the account changes, removes what the slices do not hold: cached replies, downloads,
 * notices and reminders, and the photo of a draft that is gone. A sign-in does it again, which
 * covers a removal that failed or was cut short.
 */
export const forgetAccount: Middleware<object, { transferDraft: unknown }> =
  store => next => action => {
    const result = next(action);
    if (signedOut.match(action) || signedIn.match(action)) {
      store.dispatch(api.util.resetApiState());
      forgetFiles(store.getState().transferDraft !== null).catch(() => undefined);
    }
    return result;
  };
