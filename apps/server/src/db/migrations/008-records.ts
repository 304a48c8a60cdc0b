import type { Step } from '../steps';

export const records: Step[] = [];
