import type { SpreadsheetLayout, StatementPreview } from '@portal/contract';
import { eachPaced } from '../../runtime/pace';
import { markReader, type Meaning, spendingWord } from './marks';
import { isMovement, moneyField, type Movement, type StatementSheet } from './movements';
import { proveByBalance, type Step } from './running-balance';
import { MOST_VALUES, OTHER_LINES, ValueMeanings } from './value-question';

export interface Directions {
  /** A movement is absent while it waits for an answer, or when it has a problem. */
  ways: Map<Movement, 'in' | 'out'>;
  meanings: ValueMeanings;
  /** The amounts carry their own signs. */
  signed: boolean;
  proof: StatementPreview['proof'];
}

type Proven = Map<Step, 'in' | 'out'>;
type Decide = (line: Movement) => Meaning;

interface File {
  sheet: StatementSheet;
  lines: Movement[];
  proven: Proven;
  meanings: ValueMeanings;
}

/** Each line's mark decides. An unknown mark means what the balance shows of it, or else is asked about. */
function byMarks(
  { sheet, lines, proven, meanings }: File,
  markOf: (line: Movement) => string,
): Decide {
  const shown = new Map<string, Set<'in' | 'out'>>();
  for (const line of lines) {
    const ways = shown.get(markOf(line)) ?? new Set();
    const way = proven.get(line);
    shown.set(markOf(line), way ? ways.add(way) : ways);
  }
  const read = markReader(sheet.heading('direction'), shown.keys());
  const known = new Map<string, Meaning>();
  for (const [mark, ways] of shown) {
    const [way] = ways;
    // A short mark has one meaning. "Transfer" may go either way, whatever one line of it did.
    const learnt = !read(mark) && way && ways.size === 1 && mark.length <= 2 ? way : undefined;
    if (learnt) meanings.learn(mark, learnt);
    known.set(mark, read(mark) ?? learnt);
  }
  // Some banks mark only the lines that go out.
  const written = [...known].filter(([mark]) => mark !== '');
  if (written.length > 0 && written.every(([, meaning]) => meaning === 'out')) known.set('', 'in');
  return line => {
    const meaning = known.get(markOf(line));
    return (meaning ? undefined : proven.get(line)) ?? meanings.of(markOf(line), meaning, line);
  };
}

/** Amounts above zero are money in, unless the mark beside one says otherwise. */
function bySigns({ sheet, proven, meanings }: File): Decide {
  const read = markReader(sheet.heading('direction'), []);
  const denies = new Map<string, boolean>();
  return line => {
    const mark = sheet.text(line.cells, 'direction');
    if (!denies.has(mark)) denies.set(mark, read(mark) === 'out');
    return denies.get(mark) ? (proven.get(line) ?? meanings.of(mark, undefined, line)) : 'in';
  };
}

/** With no sign or mark, the balance decides, and staff are asked about the rest by their wording. */
function byWording({ sheet, lines, proven, meanings }: File): Decide {
  const firstWord = (line: Movement): string =>
    /\p{L}+/u.exec(sheet.text(line.cells, 'description'))?.[0] ?? OTHER_LINES;
  const unproven = lines.filter(line => !proven.has(line));
  const few = new Set(unproven.map(firstWord)).size <= MOST_VALUES;
  const valueOf = (line: Movement): string =>
    spendingWord(line.text) ?? (few ? firstWord(line) : OTHER_LINES);
  return line => proven.get(line) ?? meanings.of(valueOf(line), undefined, line);
}

/** One correction below zero does not make a file of short marks a signed one. */
function marksOutrankSigns({ sheet, lines }: File): boolean {
  const markOf = (line: Movement): string => sheet.text(line.cells, 'direction');
  const below = new Set(lines.filter(line => line.amount < 0).map(markOf));
  return (
    lines.every(line => markOf(line).length === 1) &&
    lines.some(line => line.amount > 0 && below.has(markOf(line)))
  );
}

/** A credit card's statement has its purchases above zero. */
function spendsAboveZero({ sheet, lines }: File): boolean {
  if (sheet.has('credit') || sheet.has('direction')) return false;
  const spending = lines.filter(line => spendingWord(line.text));
  return spending.filter(line => line.amount > 0).length * 2 > spending.length;
}

/** Null for a bare list of amounts, with nothing in it to suggest that any went out. */
function chooseRule(file: File, signed: boolean, doubtful: boolean): Decide | null {
  const { sheet, lines, proven } = file;
  if (signed && spendsAboveZero(file)) return byWording(file);
  if (sheet.has('credit') || (signed && !marksOutrankSigns(file))) return bySigns(file);
  if (sheet.has('direction')) return byMarks(file, line => sheet.text(line.cells, 'direction'));
  const plusOf = (line: Movement): string =>
    /^\+|\+$|(?<![a-z])CR\.?$/i.test(sheet.text(line.cells, 'amount')) ? '+' : '';
  if (lines.some(plusOf)) return byMarks(file, plusOf);
  const mixed = lines.some(line =>
    proven.has(line) ? proven.get(line) === 'out' : spendingWord(line.text),
  );
  return mixed || doubtful ? byWording(file) : null;
}

/**
 * Says which way each movement went, and holds that against the running balance.
 * `doubtful`: no heading says what the amounts are, and nobody has confirmed the columns.
 */
export async function readDirections(
  sheet: StatementSheet,
  steps: Step[],
  answers: SpreadsheetLayout,
  doubtful: boolean,
): Promise<Directions> {
  const lines = steps.filter(isMovement);
  const proven = proveByBalance(steps);
  const column = sheet.heading('direction') || sheet.heading(moneyField(sheet));
  const meanings = new ValueMeanings('direction', column, answers.direction);
  const file = { sheet, lines, proven, meanings };
  const signed = lines.some(line => line.amount < 0) && !marksOutrankSigns(file);
  const decide = chooseRule(file, signed || answers.signed === true, doubtful);

  const ways: Directions['ways'] = new Map();
  await eachPaced(lines, line => {
    const way = line.amount <= 0 ? 'out' : decide ? decide(line) : 'in';
    if (way) ways.set(line, way);
  });
  const checked = [...ways].filter(([line]) => proven.has(line));
  const wrong = new Set(checked.flatMap(([line, way]) => (proven.get(line) === way ? [] : line)));
  // When most lines read the wrong way round, so do those that the balance cannot speak for.
  const inverted = wrong.size * 2 > checked.length;
  for (const [line, way] of ways) {
    if (!wrong.has(line) && !(inverted && way === 'in' && !proven.has(line))) continue;
    ways.delete(line);
    const key = way === 'in' ? 'balanceSaysOut' : 'balanceSaysIn';
    sheet.fault(line.cells, moneyField(sheet), words => words.statements[key]);
  }
  const borneOut = wrong.size === 0 && checked.length * 2 >= Math.max(lines.length, 1);
  return { ways, meanings, signed, proof: borneOut ? 'balance' : decide ? 'marks' : 'none' };
}
