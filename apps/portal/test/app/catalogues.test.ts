import { catalogues } from '../../src/i18n/catalogues';

/** Each key, with the names of the values that its text shows. */
function outline(tree: object, prefix = ''): string[] {
  return Object.entries(tree)
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') return outline(value, `${prefix}${key}.`);
      const names = [...value.matchAll(/{{(\w+)/g)].map(match => match[1]);
      // One language may spell out a count of one where the other shows the figure.
      const shown = names.filter(name => name !== 'count' || !key.endsWith('_one'));
      return `${prefix}${key} ${value ? [...new Set(shown)].sort() : 'is empty'}`;
    })
    .sort();
}

it.each(Object.entries(catalogues))(
  '%s has the same keys and values in both languages',
  async (_name, { en, es }) => {
    const english = outline((await en()).default);
    expect(english).not.toHaveLength(0);
    expect(outline((await es()).default)).toEqual(english);
  },
);
