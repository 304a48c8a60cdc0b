/** A word as the reader's process gives it, with its box in pixels. */
export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  /** What a second look at a doubtful word read. */
  again?: string;
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

/** A stretch of a line that matched a pattern, with what the page says it is. */
export interface Find {
  match: RegExpExecArray;
  /** The words that may name it, in lower case and without accents, likeliest first. */
  labels: string[];
  words: Word[];
  /** Its height against the page's usual word. */
  size: number;
  /** The text that starts the next line under it, unless a label stands there. */
  runsOn: string;
}

const MOST_LINES = 200;
const LABEL_WORDS = 6;
const SURE = 80;

/** Between the columns of a line. A pattern's space does not match it. */
const GUTTER = '\t';

const heightOf = (word: Word): number => word.y1 - word.y0;

/** Accented letters are often read as digits, so one digit does not make a value. */
const isValue = ({ text }: Word): boolean => /\d.*\d/.test(text);

const plain = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export const withoutPunctuation = (text: string): string => text.replace(/[^\p{L}\d]/gu, '');

/** Whether the reader was confident of each word with a digit, or read it the same way twice. */
export function isSure(words: Word[], essence = withoutPunctuation): boolean {
  return words
    .filter(({ text }) => /\d/.test(text))
    .every(({ text, confidence, again }) =>
      again === undefined ? confidence >= SURE : essence(again) === essence(text),
    );
}

interface Line {
  words: Word[];
  /** Runs of words with no wide gap between them. */
  cells: Word[][];
  text: string;
  /** Where each word starts in `text`. */
  starts: number[];
}

function lineOf(words: Word[], usualHeight: number): Line {
  const line: Line = { words, cells: [], text: '', starts: [] };
  for (const [index, word] of words.entries()) {
    const before = words[index - 1];
    const apart = !before || word.x0 - before.x1 > 1.7 * Math.max(usualHeight, heightOf(word));
    if (apart) line.cells.push([]);
    line.cells.at(-1)?.push(word);
    if (before) line.text += apart ? GUTTER : ' ';
    line.starts.push(line.text.length);
    line.text += word.text;
  }
  return line;
}

/** The last few words after the last value. */
function labelIn(words: Word[]): string {
  const tail = words.slice(words.findLastIndex(isValue) + 1).slice(-LABEL_WORDS);
  return plain(tail.map(word => word.text).join(' '));
}

function cellAcross(line: Line | undefined, cell: Word[]): Word[] | undefined {
  const edges = (words: Word[]): [number, number] => [words[0]?.x0 ?? 0, words.at(-1)?.x1 ?? 0];
  const [left, right] = edges(cell);
  return line?.cells.find(other => edges(other)[0] < right && edges(other)[1] > left);
}

const gapBetween = (upper: Word[], lower: Word[]): number =>
  Math.min(...lower.map(word => word.y0)) - Math.max(...upper.map(word => word.y1));

/** A picture's text, which knows what stands beside, above and below each value. */
export class Page {
  private readonly lines: Line[];
  private readonly usualHeight: number;

  constructor(read: Word[][]) {
    // Rules, borders and icons are read as stray marks.
    const lines = read
      .slice(0, MOST_LINES)
      .map(words => words.filter(({ text }) => /[\p{L}\d\p{Sc}#*•/]|^-$/u.test(text)))
      .filter(words => words.some(({ text, confidence }) => confidence > 40 || /\d/.test(text)));
    const heights = lines.flat().map(heightOf);
    this.usualHeight = heights.sort((a, b) => a - b)[heights.length >> 1] ?? 1;
    this.lines = lines.map(words => lineOf(words, this.usualHeight));
  }

  /** A caption over a value, or under it where that is clearly closer. */
  private caption(row: number, cell: Word[], labelledBeside: boolean): string {
    const [upper, lower] = [this.lines[row - 1], this.lines[row + 1]];
    const [above, below] = [cellAcross(upper, cell), cellAcross(lower, cell)];
    const gapAbove = above ? gapBetween(above, cell) : Infinity;
    const gapBelow = below && !lower?.words.some(isValue) ? gapBetween(cell, below) : Infinity;
    if (below && gapBelow < 1.5 * this.usualHeight && gapBelow < 0.6 * gapAbove)
      return labelIn(below);
    if (!above || !upper || gapAbove > 3 * this.usualHeight) return '';
    // A label with a value beside it is taken, and text beside this value is a label or a grid's cell.
    const taken = upper.words.some(word => isValue(word) && !above.includes(word));
    return taken || (labelledBeside && upper.cells.length < 2) ? '' : labelIn(above);
  }

  /** The end of the line above, where a sentence runs over to the value. */
  private sentence(row: number, before: Word[]): string {
    const upper = this.lines[row - 1];
    const prose = upper?.cells.length === 1 && upper.words.length > 3 && before.length < 3;
    return prose ? labelIn([...upper.words, ...before]) : '';
  }

  /** Every match of a global pattern. None crosses a line or a gutter. */
  find(pattern: RegExp): Find[] {
    return this.lines.flatMap((line, row) =>
      [...line.text.matchAll(pattern)].map(match => {
        const wordAt = (offset: number): number => line.starts.findLastIndex(at => at <= offset);
        const first = wordAt(match.index);
        const words = line.words.slice(first, wordAt(match.index + match[0].length - 1) + 1);
        const cell = line.cells.find(one => one.some(word => words.includes(word))) ?? words;
        const before = line.words.slice(0, first);
        const joined = plain(line.text.slice(line.starts[first], match.index));
        const beside = `${labelIn(before)} ${joined}`.trim();
        const labelled = /\p{L}{3}/u.test(beside);
        const lower = this.lines[row + 1];
        const under = lower?.cells.length === 1 ? cellAcross(lower, cell) : undefined;
        const labels = [beside, this.caption(row, cell, labelled), this.sentence(row, before)];
        return {
          match,
          words,
          labels: labels.filter(Boolean),
          size: Math.max(...words.map(heightOf)) / this.usualHeight,
          runsOn: under?.map(word => word.text).join(' ') ?? '',
        };
      }),
    );
  }
}

/** What a value is, by the first of its labels that any pattern knows. Earlier patterns win. */
export function kindOf<Kind extends string>(
  { labels }: Find,
  kinds: Record<Kind, RegExp>,
): Kind | undefined {
  const patterns = Object.entries<RegExp>(kinds) as [Kind, RegExp][];
  return labels.flatMap(label => patterns.find(([, words]) => words.test(label))?.[0] ?? [])[0];
}

/** The value that they all have, or null if any is unsure or they differ. */
export function agreed<Value>(values: (Value | null)[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
