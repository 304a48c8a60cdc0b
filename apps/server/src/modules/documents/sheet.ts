import { INK, type Pdf, TINT } from './pdf';
import { type Typeset, typeset } from './typeset';

type Tone = keyof typeof TINT;

/** A5, which reads on a phone without zooming and prints on any paper. */
export const PAGE = { width: 420, height: 595, margin: 32, foot: 38 };
export const WIDTH = PAGE.width - 2 * PAGE.margin;

const GAP = 14;
const RULE = 11;

const STYLES = {
  amount: { font: 'bold', size: 26, colour: INK.text },
  title: { font: 'bold', size: 15, colour: INK.text },
  heading: { font: 'bold', size: 11.5, colour: INK.text },
  strong: { font: 'bold', size: 10, colour: INK.text },
  body: { font: 'regular', size: 10, colour: INK.text },
  label: { font: 'regular', size: 10, colour: INK.quiet },
  note: { font: 'regular', size: 8.5, colour: INK.quiet },
} as const;

export interface Phrase {
  text: string;
  style: keyof typeof STYLES;
  colour?: string;
}

/** Phrases one above the other. An empty one takes no room. */
export type Stack = Phrase[];

export type Row = [left: Stack, right: Stack];

export function phrase(style: Phrase['style'], text?: string | null, colour?: string): Phrase {
  return { text: text ?? '', style, colour };
}

/** Lays blocks down the page, and starts a new page for one that does not fit. */
export class Sheet {
  y = PAGE.margin;
  private floor = PAGE.height - PAGE.foot;

  constructor(readonly pdf: Pdf) {}

  heightOf(stack: Stack, width: number): number {
    return stack
      .filter(({ text }) => text)
      .reduce((sum, item) => sum + this.set(item).height({ width }) + 2, 0);
  }

  write(stack: Stack, x: number, y: number, width: number, align?: 'right'): void {
    let top = y;
    for (const item of stack.filter(({ text }) => text)) {
      this.pdf.fillColor(item.colour ?? STYLES[item.style].colour);
      top = this.set(item).write(x, top, { width, align }) + 2;
    }
  }

  /** Gives the top of a block of this height. */
  reserve(height: number): number {
    this.makeRoom(height);
    this.y += height;
    return this.y - height;
  }

  /** Gives the top of a block at the foot of this page, which later blocks stay above. */
  reserveFoot(height: number): number {
    this.floor -= height;
    return this.floor;
  }

  /** Two stacks side by side. The right one gets the width that it needs, up to most of the row. */
  row(left: Stack, right: Stack, indent = 0): void {
    const { leftWidth, rightWidth, height } = this.measure(left, right, indent);
    const top = this.reserve(height);
    this.write(left, PAGE.margin + indent, top, leftWidth);
    this.write(right, PAGE.margin + WIDTH - rightWidth, top, rightWidth, 'right');
  }

  /** Rows over a ruled total, which never starts a page without the last of them. */
  table(rows: Row[], total: Row): void {
    for (const row of rows) {
      if (row === rows.at(-1))
        this.makeRoom(this.measure(...row).height + RULE + this.measure(...total).height);
      this.row(...row);
    }
    this.rule();
    this.row(...total);
  }

  /** Labelled values. A row with no value is left out. */
  details(rows: [label: string, value: string | null | undefined][]): void {
    for (const [label, value] of rows)
      if (value) this.row([phrase('label', label)], [phrase('strong', value)]);
  }

  rule(): void {
    const y = this.reserve(RULE) + 3;
    this.pdf.moveTo(PAGE.margin, y).lineTo(PAGE.margin + WIDTH, y);
    this.pdf.lineWidth(0.75).stroke(INK.line);
  }

  banner(tone: Tone | { ink: string; tint: string }, title: string, text?: string | null): void {
    const { ink, tint } = typeof tone === 'string' ? { ink: INK[tone], tint: TINT[tone] } : tone;
    const stack = [phrase('strong', title, ink), phrase('note', text, ink)];
    const height = this.heightOf(stack, WIDTH - 24) + 14;
    const top = this.reserve(height + 10);
    this.pdf.roundedRect(PAGE.margin, top, WIDTH, height, 8).fill(tint);
    this.write(stack, PAGE.margin + 12, top + 8, WIDTH - 24);
  }

  /** The document's amount, with its status in a pill. */
  headline(label: string, amount: string, status: string, tone: Tone): void {
    const word = phrase('strong', status, INK[tone]);
    const width = this.set(word).width() + 20;
    const x = PAGE.margin + WIDTH - width;
    const stack = [phrase('label', label), phrase('amount', amount)];
    const top = this.reserve(this.heightOf(stack, WIDTH) + 8);
    this.pdf.roundedRect(x, top - 3, width, 20, 10).fill(TINT[tone]);
    this.write([word], x + 10, top + 1, width);
    this.write(stack, PAGE.margin, top, WIDTH);
  }

  private makeRoom(height: number): void {
    if (this.y + height <= this.floor) return;
    this.pdf.addPage();
    this.y = PAGE.margin;
    this.floor = PAGE.height - PAGE.foot;
  }

  private measure(left: Stack, right: Stack, indent = 0) {
    const wanted = Math.max(0, ...right.map(item => this.set(item).width()));
    const rightWidth = Math.min(wanted + 2, WIDTH * 0.65);
    const leftWidth = WIDTH - indent - rightWidth - GAP;
    const height = Math.max(this.heightOf(left, leftWidth), this.heightOf(right, rightWidth)) + 3;
    return { leftWidth, rightWidth, height };
  }

  private set({ style, text }: Phrase): Typeset {
    return typeset(this.pdf, STYLES[style], text);
  }
}
