import { createInstance } from 'i18next';
import { catalogues } from '../../src/i18n/catalogues';
import { translate } from '../../web/early/libraries/translate';

function keysOf(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : keysOf(value, `${prefix}${key}.`),
  );
}

it.each(['en', 'es'] as const)('the early view words all of %s as i18next does', async lng => {
  for (const namespace of ['auth', 'common', 'home'] as const) {
    const translation = (await catalogues[namespace][lng]()).default;
    const i18n = createInstance();
    await i18n.init({
      lng,
      resources: { [lng]: { translation } },
      interpolation: { escapeValue: false },
    });
    const slots = [...JSON.stringify(translation).matchAll(/{{(\w+)}}/g)];
    const values = Object.fromEntries(slots.map(([, name]) => [name, `<${name}> $&`]));
    const t = i18n.t as (key: string, values: object) => string;
    for (const key of keysOf(translation).map(one => one.replace(/_(zero|one|many|other)$/, '')))
      for (const count of [0, 1, 2, 31])
        expect(translate(translation, key, { ...values, count })).toBe(
          t(key, { ...values, count }),
        );
  }
});
