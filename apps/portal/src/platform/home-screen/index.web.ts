import type { ForgetsUnlessAdded } from './types';

// Only Apple's WebKit has `standalone`, and it is true once the app has been added.
export const forgetsUnlessAdded: ForgetsUnlessAdded = () =>
  (navigator as { standalone?: boolean }).standalone === false;
