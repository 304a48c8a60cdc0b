import { isBankWord, wordsOf } from './wording';

/** Banks cut long lines, so names are filed by the start of their words. */
const STEM = 4;
/** How many words apart a first name and a surname may stand. */
const SPAN = 3;

interface Entry<Person> {
  person: Person;
  words: string[];
}

export interface NameMatch<Person> {
  person: Person;
  /** Every word of their name is in the line. */
  whole: boolean;
}

function pairKey(one: string, other: string): string {
  const [first, second] = [one.slice(0, STEM), other.slice(0, STEM)];
  return first < second ? `${first} ${second}` : `${second} ${first}`;
}

function keysIn(line: string[]): string[] {
  return line.flatMap((word, at) => [
    word,
    ...line.slice(at + 1, at + 1 + SPAN).map(next => pairKey(word, next)),
  ]);
}

/** Finds people by their names in a line, in any order, however many people there are. */
export class NameIndex<Person extends { name: string }> {
  private readonly filed = new Map<string, Entry<Person>[]>();
  private readonly nameWords = new Set<string>();

  /** Add the lines first: people are filed only where some line will look for them. */
  addLine(line: string[]): void {
    for (const key of keysIn(line)) this.filed.set(key, []);
  }

  add(person: Person): void {
    const words = wordsOf(person.name);
    const [first, ...rest] = words;
    if (!first || words.every(isBankWord)) return;
    for (const word of words) if (!isBankWord(word)) this.nameWords.add(word);
    // One short Latin word, such as Ana or Sol, is in too many lines to name anybody.
    if (rest.length === 0 && /^[a-z]{1,4}$/.test(first)) return;
    const entry = { person, words };
    for (const key of new Set(rest.length ? rest.map(word => pairKey(first, word)) : [first]))
      this.filed.get(key)?.push(entry);
  }

  /** Those with the most words of their name among a line's. More than one are namesakes. */
  find(line: string[]): NameMatch<Person>[] {
    const entries = new Set<Entry<Person>>();
    for (const key of keysIn(line))
      for (const entry of this.filed.get(key) ?? []) entries.add(entry);
    let best: NameMatch<Person>[] = [];
    let most = 1;
    const last = line.at(-1) ?? '';
    const mayBeThere = (word: string): boolean => line.includes(word) || word.startsWith(last);
    for (const { person, words } of entries) {
      if (words.filter(mayBeThere).length < most) continue;
      const count = this.wordsFound(words, line);
      if (count > most) [best, most] = [[], count];
      if (count === most) best.push({ person, whole: count === words.length });
    }
    return best;
  }

  /** 0 when the line names somebody else, as Ana María López is not Ana María Díaz. */
  private wordsFound(name: string[], line: string[]): number {
    const places = new Set<number>();
    for (const [position, word] of name.entries()) {
      const at = line.findIndex(
        (written, place) =>
          !places.has(place) &&
          (written === word ||
            (place === line.length - 1 && written.length >= STEM && word.startsWith(written))),
      );
      if (at >= 0) places.add(at);
      else if (position === 0) return 0;
    }
    if (places.size === name.length && name.length > 1) return places.size;
    if (places.size < Math.min(2, name.length)) return 0;
    const around = line.slice(Math.max(0, Math.min(...places) - 1), Math.max(...places) + 2);
    const stranger = around.some(word => this.nameWords.has(word) && !name.includes(word));
    return stranger ? 0 : places.size;
  }
}
