import type { ForgetsUnlessAdded } from './types';

export const forgetsUnlessAdded: ForgetsUnlessAdded = () => false;
