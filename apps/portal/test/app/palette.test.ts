import fc from 'fast-check';
import { contrast, paletteFor } from '@portal/contract';

const colour = fc
  .integer({ min: 0, max: 0xffffff })
  .map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

it.each(['light', 'dark'] as const)('keeps all %s text at 4.5:1 for any brand colour', scheme => {
  const readable = fc.property(colour, brandColour => {
    const palette = paletteFor(scheme, brandColour);
    const pairs = [
      [palette.onFill, palette.fill],
      [palette.text, palette.brandTint],
      [palette.quiet, palette.brandTint],
    ];
    for (const tone of ['brand', 'good', 'warning', 'bad', 'quiet'] as const)
      for (const ground of ['page', 'surface', 'card', `${tone}Tint`] as const)
        pairs.push([palette[tone], palette[ground]]);
    expect(pairs.filter(([text, ground]) => contrast(text!, ground!) < 4.5)).toEqual([]);
  });
  fc.assert(readable, {
    seed: 1,
    numRuns: 300,
    examples: [['#1a73e8'], ['#ffff00'], ['#ffffff'], ['#000000']],
  });
});
