import type { Reveal } from './types';

// Phones have no such keys.
export const reveal: Reveal = () => undefined;
