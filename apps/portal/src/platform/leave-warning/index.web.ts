import type { WarnBeforeLeaving } from './types';

export const warnBeforeLeaving: WarnBeforeLeaving = () => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
