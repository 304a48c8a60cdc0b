import type { OnReconnect } from './types';

export const onReconnect: OnReconnect = handler => {
  window.addEventListener('online', handler);
  return () => window.removeEventListener('online', handler);
};
