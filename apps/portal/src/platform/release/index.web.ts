import type { ReleaseOnDevice } from './types';

/** A service worker takes control only with a whole release. Plain HTTP has none, and waits for ever. */
export const releaseOnDevice: ReleaseOnDevice = () =>
  new Promise<unknown>(resolve => {
    const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
    if (workers?.controller) resolve(undefined);
    else workers?.addEventListener('controllerchange', resolve, { once: true });
  });
