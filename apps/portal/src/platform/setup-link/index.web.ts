import type { LinkedSetupToken } from './types';

const { hash, pathname } = window.location;

/** The printed link carries it in the fragment, which reaches no server's log. */
export const linkedSetupToken: LinkedSetupToken =
  new URLSearchParams(hash.slice(1)).get('token') ?? '';

// Navigation would carry the fragment on to the next screen's address.
if (linkedSetupToken) window.history.replaceState(null, '', pathname);
