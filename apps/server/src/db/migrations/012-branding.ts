import type { Step } from '../steps';

export const branding: Step[] = [];
