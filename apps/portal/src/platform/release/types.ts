/** Resolves once all of the app's code is on the device, so that loading it needs no network. */
export type ReleaseOnDevice = () => Promise<unknown>;
