import { type Face, MixedText, type TextBox } from './mixed-text';
import type { Pdf } from './pdf';

export type Typeset = Pick<MixedText, 'height' | 'write'> & { width(): number };

/** Text in any script that the fonts cover, ready to be measured and written. */
export function typeset(pdf: Pdf, face: Face, text: string): Typeset {
  if (MixedText.isNeededFor(text)) return new MixedText(pdf, face, text);
  const use = (): Pdf => pdf.font(face.font).fontSize(face.size);
  const options = (box: TextBox) => ({ ...box, ellipsis: box.height !== undefined });
  return {
    width: () => use().widthOfString(text),
    height: box => use().heightOfString(text, options(box)),
    write: (x, y, box) => use().text(text, x, y, options(box)).y,
  };
}
