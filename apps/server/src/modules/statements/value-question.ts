import type { Meanings, SpreadsheetQuestion, ValueQuestion } from '@portal/contract';
import type { Reader } from '../../i18n/reader';
import { wordKey } from '../../spreadsheets/cells';
import type { Meaning } from './marks';

/** More would not be a column of marks, and nobody could answer for them all. */
export const MOST_VALUES = 30;

/** Stands for every line that no value of its own describes. */
export const OTHER_LINES = '…';

const keyOf = (value: string): string => (wordKey(value) || value).slice(0, 40);

type Value = NonNullable<SpreadsheetQuestion['values']>[number] & { row: number };

/** The distinct values of one column, what each means, and the question if any is unknown. */
export class ValueMeanings {
  private readonly values = new Map<string, Value>();
  private readonly answers: Map<string, 'in' | 'out'>;
  private readonly learnt = new Map<string, 'in' | 'out'>();
  private asked = false;

  constructor(
    private readonly about: ValueQuestion,
    readonly column: string,
    answers: Meanings = {},
  ) {
    this.answers = new Map(Object.entries(answers));
  }

  /** Staff's answer for the value, or else `known`. Without either, it becomes a question. */
  of(value: string, known: Meaning, line: { row: number; text: string }): Meaning {
    const key = keyOf(value);
    const answer = this.answers.get(key) ?? known ?? null;
    this.asked ||= this.answers.has(key) || !known;
    const seen = this.values.get(key);
    if (seen) seen.rows++;
    else this.values.set(key, { key, value, answer, rows: 1, row: line.row, example: line.text });
    return answer ?? undefined;
  }

  /** Keeps what the file proved about a value, for a later file that cannot. */
  learn(value: string, meaning: 'in' | 'out'): void {
    this.learnt.set(keyOf(value), meaning);
  }

  get remembered(): Meanings | undefined {
    const all = [...this.learnt, ...this.answers];
    return all.length > 0 ? Object.fromEntries(all) : undefined;
  }

  get tooMany(): boolean {
    return [...this.values.values()].filter(({ answer }) => !answer).length > MOST_VALUES;
  }

  questions({ words }: Reader): SpreadsheetQuestion[] {
    const label = (value: string): string =>
      value === OTHER_LINES
        ? words.statements.otherLines
        : value.slice(0, 80) || words.statements.blank;
    const all = [...this.values.values()];
    const open = all.filter(({ answer }) => !answer);
    const first = open[0] ?? all[0];
    if (!this.asked || !first || this.tooMany) return [];
    const shown = new Set([...open, ...all].slice(0, 2 * MOST_VALUES));
    const readings = Object.entries(words.statements.meanings[this.about]);
    return [
      {
        ...{ about: this.about, column: this.column, row: first.row, value: label(first.value) },
        choices: readings.map(([answer, reading]) => ({ answer, reading })),
        answer: open.length > 0 ? null : 'given',
        values: all.filter(one => shown.has(one)).map(one => ({ ...one, value: label(one.value) })),
      },
    ];
  }
}
