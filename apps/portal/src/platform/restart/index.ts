import type { RestartApp } from './types';

/** A phone holds all of its code, so drawing again is the whole restart. */
export const restartApp: RestartApp = redraw => redraw();
