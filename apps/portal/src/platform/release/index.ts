import type { ReleaseOnDevice } from './types';

export const releaseOnDevice: ReleaseOnDevice = () => Promise.resolve();
