import type { Step } from '../steps';

export const cardKinds: Step[] = [];
