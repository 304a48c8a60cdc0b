import type { FormParts } from './types';

export const formParts: FormParts = form =>
  (form as unknown as { getParts: () => unknown[] }).getParts();
