import type { Step } from '../steps';

export const bankAccounts: Step[] = [];
