function channels(colour: string): number[] {
  return [1, 3, 5].map(start => parseInt(colour.slice(start, start + 2), 16));
}

function luminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channels(colour).map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two `#rrggbb` colours. */
export function contrast(first: string, second: string): number {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

/** `from` moved a `share` (0 to 1) of the way to `to`. */
export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, at) => value + ((target[at] ?? 0) - value) * share);
  return `#${mixed.map(value => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** The shade nearest to `colour`, on the way to `limit`, that reads at 4.5:1 on every ground. */
export function readableShade(colour: string, limit: string, grounds: string[]): string {
  for (let share = 0; share < 1; share += 0.02) {
    const shade = mix(colour, limit, share);
    if (grounds.every(ground => contrast(shade, ground) >= 4.5)) return shade;
  }
  return limit;
}
