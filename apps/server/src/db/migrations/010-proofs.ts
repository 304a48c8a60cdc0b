import type { Step } from '../steps';

export const proofs: Step[] = [];
