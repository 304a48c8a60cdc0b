import type { FocusFirstField } from './types';

export const focusFirstField: FocusFirstField = within => {
  const element = within as unknown as HTMLElement | null;
  if (matchMedia('(pointer: coarse)').matches || element?.contains(document.activeElement)) return;
  element?.querySelector<HTMLElement>('input:not([type=date]), textarea')?.focus();
};
