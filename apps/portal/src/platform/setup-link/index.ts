import type { LinkedSetupToken } from './types';

/** On a phone the token is typed in: the printed link opens in a browser. */
export const linkedSetupToken: LinkedSetupToken = '';
