const UNITLESS = /^(flex(Grow|Shrink)?|opacity|zIndex|fontWeight|aspectRatio|WebkitLineClamp)$/;
const SHORTHAND = /^(flex|inset|margin|padding|border(Width|Color|Radius))$/;
const AXIS = /(Horizontal|Vertical)$/;

/** In React Native the narrower property wins wherever it stands. In CSS the later one does. */
function rank(name: string): number {
  // `Column` sets it inline, which react-native-web lets outrank a style sheet's `rowGap`.
  if (name === 'gap') return 3;
  return SHORTHAND.test(name) ? 0 : AXIS.test(name) ? 1 : 2;
}

const properties = new Map<string, { css: string; rank: number; unit: string }>();

function propertyOf(name: string): { css: string; rank: number; unit: string } {
  let property = properties.get(name);
  if (!property) {
    const css = name
      .replace('Horizontal', 'Inline')
      .replace('Vertical', 'Block')
      .replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    property = { css, rank: rank(name), unit: UNITLESS.test(name) ? '' : 'px' };
    properties.set(name, property);
  }
  return property;
}

/** A React Native style, or nested lists of them, as the text of a `style` attribute. */
export function cssOf(style: unknown): string {
  const flat = Object.assign({}, ...[style].flat(9)) as Record<string, unknown>;
  const ranks = ['', '', '', ''];
  for (const name in flat) {
    const value = flat[name];
    if (value === undefined || value === null) continue;
    const { css, rank, unit } = propertyOf(name);
    ranks[rank] += `${css}:${String(value)}${typeof value === 'number' ? unit : ''};`;
  }
  return ranks.join('');
}
