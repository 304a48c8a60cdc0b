import type { EarlyView } from './types';

/** A phone has its code at hand, so it draws nothing ahead of it. */
export const earlyView: EarlyView = {
  takeOver: () => undefined,
  receive: () => () => undefined,
};
