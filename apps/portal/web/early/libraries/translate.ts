type Values = Record<string, unknown>;

/** i18next's lookup, as far as the early catalogues use it: nested keys, plurals and values. */
export function translate(catalogue: object, key: string, values: Values = {}): string {
  const at = (path: string): unknown =>
    path
      .split('.')
      .reduce<unknown>((node, step) => (node as Values | undefined)?.[step], catalogue);
  const plural = 'count' in values && at(`${key}_${values.count === 1 ? 'one' : 'other'}`);
  const text = (plural || at(key) || key) as string;
  return text.replace(/{{(\w+)}}/g, (_slot, name: string) => String(values[name] ?? ''));
}
