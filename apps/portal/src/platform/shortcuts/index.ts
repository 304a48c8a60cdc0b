import type { Keys } from './types';

export const keys: Keys = {
  hasShortcuts: false,
  listen: () => () => undefined,
  rest: () => undefined,
  stoodAlone: async () => true,
};
