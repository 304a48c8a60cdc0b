import type { Reveal } from './types';

export const reveal: Reveal = view =>
  (view as HTMLElement | null)?.scrollIntoView({ block: 'nearest' });
