import bidiFactory from 'bidi-js';
import { fallbackFor, fontIn, FONTS, type Weight } from './pdf-fonts';

type Pdf = PDFKit.PDFDocument;

export interface Face {
  font: Weight;
  size: number;
}

export interface TextBox {
  width: number;
  /** Text that needs more is cut short with an ellipsis. */
  height?: number;
  align?: 'right';
}

/** Neighbouring characters in one font and direction. */
interface Run {
  text: string;
  file: string | undefined;
  level: number;
}

/** In ems. Thai and Devanagari stack marks above and below their letters. */
const LINE = 1.35;
const ASCENT = FONTS.regular.ascent / FONTS.regular.unitsPerEm;

const bidi = bidiFactory();
const words = new Intl.Segmenter('und', { granularity: 'word' });
const letters = new Intl.Segmenter('und', { granularity: 'grapheme' });

const split = (by: Intl.Segmenter, text: string): string[] =>
  Array.from(by.segment(text), ({ segment }) => segment);

/** A line's runs from left to right, by the Unicode bidirectional algorithm. */
function runsOf(line: string, weight: Weight, direction: 'ltr' | 'rtl'): Run[] {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: Run[] = [];
  const runAt: Run[] = [];
  for (const { segment, index } of letters.segment(line)) {
    // Direction marks have done their work by now, and print nothing.
    if (/^\p{Cf}+$/u.test(segment)) continue;
    const level = embedding.levels[index] ?? 0;
    const file = fallbackFor(segment, weight);
    const last = runs.at(-1);
    // fontkit turns an Arabic word around. Spaces and signs between the words are placed one by one.
    const loose = level % 2 === 1 && !file;
    if (last && !loose && last.file === file && last.level === level) last.text += segment;
    else {
      const text = (loose && bidi.getMirroredCharacter(segment)) || segment;
      runs.push((runAt[index] = { text, file, level }));
    }
  }
  return bidi.getReorderedIndices(line, embedding).flatMap(index => runAt[index] ?? []);
}

/** Lays out text that needs more fonts than Inter: pdfkit takes one font and one direction. */
export class MixedText {
  private readonly direction: 'ltr' | 'rtl';

  constructor(
    private readonly pdf: Pdf,
    private readonly face: Face,
    private readonly text: string,
  ) {
    this.direction = bidi.getEmbeddingLevels(text).paragraphs[0]?.level ? 'rtl' : 'ltr';
  }

  static isNeededFor(text: string): boolean {
    return [...text].some(character => fallbackFor(character, 'regular'));
  }

  width(line = this.text): number {
    return this.runs(line).reduce((sum, run) => sum + this.use(run).widthOfString(run.text), 0);
  }

  height(box: TextBox): number {
    return this.lines(box).length * LINE * this.face.size;
  }

  /** Gives the foot of the last line. */
  write(x: number, y: number, box: TextBox): number {
    let top = y;
    for (const line of this.lines(box)) {
      let left = box.align === 'right' ? x + box.width - this.width(line) : x;
      const baseline = top + ASCENT * this.face.size;
      for (const run of this.runs(line)) {
        this.use(run).text(run.text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
        left += this.pdf.widthOfString(run.text);
      }
      top += LINE * this.face.size;
    }
    return top;
  }

  private lines({ width, height = Infinity }: TextBox): string[] {
    const fits = (line: string): boolean => this.width(line.trimEnd()) <= width;
    const lines = this.text.split('\n').flatMap(paragraph => {
      const pieces = split(words, paragraph).flatMap(word =>
        fits(word) ? word : split(letters, word),
      );
      const full: string[] = [];
      let line = '';
      for (const piece of pieces) {
        if (line && !fits(line + piece)) {
          full.push(line.trimEnd());
          line = '';
        }
        line += piece;
      }
      return [...full, line.trimEnd()];
    });
    const most = Math.max(1, Math.floor(height / (LINE * this.face.size)));
    if (lines.length <= most) return lines;
    const last = split(letters, lines[most - 1] ?? '');
    while (last.length > 0 && !fits(`${last.join('')}…`)) last.pop();
    return [...lines.slice(0, most - 1), `${last.join('')}…`];
  }

  private runs(line: string): Run[] {
    return runsOf(line, this.face.font, this.direction);
  }

  private use({ file }: Run): Pdf {
    // pdfkit takes a parsed font, although its types list only paths and bytes.
    if (file) this.pdf.registerFont(file, fontIn(file) as never);
    return this.pdf.font(file ?? this.face.font).fontSize(this.face.size);
  }
}
