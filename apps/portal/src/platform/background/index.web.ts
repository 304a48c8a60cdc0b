import type { Background } from './types';

/** A closed page runs nothing. */
export const background: Background = {
  define: () => undefined,
  start: async () => undefined,
  stop: async () => undefined,
};
