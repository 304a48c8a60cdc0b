import type { Step } from '../steps';

export const counter: Step[] = [];
