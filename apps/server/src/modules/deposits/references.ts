import { MATCHING } from '@portal/contract';
import { referenceKeyOf } from '../payments/reference-key';

const RUN = /\p{L}+|\p{N}+/gu;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** The text's runs of letters and runs of digits, without case. */
function runsOf(text: string): string[] {
  return text.normalize('NFKC').toUpperCase().match(RUN) ?? [];
}

/** Letters and digits only. It finds candidates, and `appearsWhole` decides. */
export function textKeyOf(text: string): string {
  return runsOf(text).join('');
}

/** Whether a reference could name one deposit. `123` and `TRANSFER` could be anyone's. */
export function isTelling(reference: string): boolean {
  const key = textKeyOf(reference);
  return key.length >= MATCHING.referenceLength && /\d/.test(key);
}

/** Whether the word that ends in `edge` goes on, as 804211 does in 8042119 and in 804211-2. */
function continues(edge = '', next = '', afterNext = ''): boolean {
  if (!WORD_CHARACTER.test(edge)) return false;
  return WORD_CHARACTER.test(next) || /^\d[-.,/_]\d$/.test(edge + next + afterNext);
}

/** Whether the line holds the reference, ignoring case and spacing, and not inside a longer one. */
export function appearsWhole(reference: string, text: string): boolean {
  const wanted = referenceKeyOf(reference);
  const line = text.normalize('NFKC').toUpperCase().replace(/\s/g, ' ');
  const packed = line.replaceAll(' ', '');
  let at = wanted ? packed.indexOf(wanted) : -1;
  if (at < 0) return false;

  const places: number[] = [];
  for (let place = 0; place < line.length; place++) {
    if (line[place] !== ' ') places.push(place);
  }
  for (; at >= 0; at = packed.indexOf(wanted, at + 1)) {
    const [first = 0, last = 0] = [places[at], places[at + wanted.length - 1]];
    const opens = !continues(line[first], line[first - 1], line[first - 2]);
    if (opens && !continues(line[last], line[last + 1], line[last + 2])) return true;
  }
  return false;
}

/** Many references, looked for in a line at once. */
export class ReferenceSet {
  private readonly keys = new Set<string>();
  private readonly lengths = new Set<number>();
  private longest = 0;

  add(reference: string): void {
    const key = textKeyOf(reference);
    this.keys.add(key);
    this.lengths.add(key.length);
    this.longest = Math.max(this.longest, key.length);
  }

  /** The keys of those that the text spells out in whole runs. */
  spelledIn(text: string): string[] {
    const runs = runsOf(text);
    const found: string[] = [];
    for (let start = 0; start < runs.length; start++) {
      let key = '';
      for (let end = start; end < runs.length && key.length < this.longest; end++) {
        key += runs[end];
        if (this.lengths.has(key.length) && this.keys.has(key)) found.push(key);
      }
    }
    return found;
  }
}
