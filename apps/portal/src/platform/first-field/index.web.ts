import type { FocusFirstField } from './types';

export const focusFirstField: FocusFirstField = within => {
  const element = within as unknown as HTMLElement | null;
  if (!element || matchMedia('(pointer: coarse)').matches) return;
  const find = (selector: string): HTMLInputElement | null => element.querySelector(selector);
  const field = find('input:focus') ?? find('input:not([type=date]), textarea');
  field?.focus();
  // What is typed replaces a suggested amount, and is not added to it.
  field?.select();
};
