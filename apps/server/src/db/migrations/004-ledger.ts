import type { Step } from '../steps';

export const ledger: Step[] = [];
