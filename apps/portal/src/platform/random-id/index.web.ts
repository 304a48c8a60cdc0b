import type { RandomId } from './types';

/** `crypto.randomUUID` is missing on plain HTTP, where a provider may try the portal first. */
export const randomId: RandomId = () => {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
};
