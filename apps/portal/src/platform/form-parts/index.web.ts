import type { FormParts } from './types';

export const formParts: FormParts = form =>
  [...(form as unknown as Iterable<[string, string | File]>)].map(([field, value]) =>
    typeof value === 'string' ? [field, value] : [field, value.name, value.size],
  );
