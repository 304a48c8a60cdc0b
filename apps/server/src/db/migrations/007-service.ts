import type { Step } from '../steps';

export const service: Step[] = [];
