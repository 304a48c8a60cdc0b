import type { Step } from '../steps';

export const operations: Step[] = [];
