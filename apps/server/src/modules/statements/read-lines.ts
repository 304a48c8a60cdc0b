import type { Currency, Day, LeftOutLine, SpreadsheetLayout } from '@portal/contract';
import { eachPaced } from '../../runtime/pace';
import { readDirections } from './directions';
import { type Line, type Lines, noLines } from './lines';
import {
  currencyReader,
  isCurrencyCode,
  type Meaning,
  saysUndone,
  statusInText,
  statusMeaning,
} from './marks';
import { isMovement, moneyField, type Movement, readSteps, type StatementSheet } from './movements';
import type { Step } from './running-balance';
import { ValueMeanings } from './value-question';

export interface Reading {
  today: Day;
  unit: Currency;
  answers: SpreadsheetLayout;
  /** The amount's column was proposed from its contents. */
  proposed: boolean;
}

export interface ReadLines extends Lines {
  meanings: Record<'direction' | 'status' | 'currency', ValueMeanings>;
  signed: boolean;
}

/** The currency that the amount's heading, or a title above the table, gives for every line. */
function fileCurrency(sheet: StatementSheet): string {
  const titles = sheet.table.titles.map(({ cells }) => cells.join(' ')).join('\n');
  const codes = [
    /[\s([]([A-Z]{3})[)\]]?$/.exec(sheet.heading(moneyField(sheet)))?.[1],
    /(?:currency|moneda|divisa)\W+(\w{3})\b/i.exec(titles)?.[1],
  ];
  return codes.find(code => code && isCurrencyCode(code)) ?? '';
}

/** A test that a line must pass to have moved the account's money at all. */
interface Gate {
  reason: LeftOutLine['reason'];
  meanings: ValueMeanings;
  valueOf: (line: Movement) => string;
  read: (value: string) => Meaning;
}

function gatesOf(
  sheet: StatementSheet,
  lines: Movement[],
  { unit, answers }: Reading,
): [Gate, Gate] {
  const money = moneyField(sheet);
  const everywhere = fileCurrency(sheet);
  const statusOf = (line: Movement): string => sheet.text(line.cells, 'status');
  // Some banks write a status only on the lines that are not through yet.
  const blankIsDone = ![...new Set(lines.map(statusOf))].some(one => statusMeaning(one) === 'in');
  return [
    {
      reason: 'status',
      meanings: new ValueMeanings('status', sheet.heading('status'), answers.status),
      valueOf: line => statusInText(sheet.text(line.cells, 'description')) || statusOf(line),
      read: value => (value === '' && blankIsDone ? 'in' : statusMeaning(value)),
    },
    {
      reason: 'currency',
      meanings: new ValueMeanings(
        'currency',
        sheet.heading('currency') || sheet.heading(money),
        answers.currency,
      ),
      valueOf: ({ cells }) =>
        sheet.text(cells, 'currency') ||
        (/[A-Za-z]{0,3}\p{Sc}|[A-Z]{3}/u.exec(sheet.text(cells, money))?.[0] ?? everywhere),
      read: currencyReader(unit),
    },
  ];
}

/** Sorts a statement's rows. A line is a deposit only when nothing in the file says otherwise. */
export async function readLines(sheet: StatementSheet, reading: Reading): Promise<ReadLines> {
  const steps = await readSteps(sheet, reading.today);
  const movements = steps.filter(isMovement);
  const gates = gatesOf(sheet, movements, reading);
  const lines = noLines();
  const undone: Movement[] = [];
  const known = new Map<string, Meaning>();

  function passes(line: Movement, { reason, meanings, valueOf, read }: Gate): boolean {
    const value = valueOf(line);
    const key = `${reason} ${value}`;
    if (!known.has(key)) known.set(key, read(value));
    if (line.amount <= 0 && known.get(key) !== 'out') return true;
    const meaning = line.amount > 0 ? meanings.of(value, known.get(key), line) : 'out';
    if (meaning !== 'out') return meaning === 'in';
    if (line.amount <= 0) lines.otherLines++;
    else lines.leftOut.push({ ...line, reason, value });
    if (line.amount > 0 && (reason === 'currency' || saysUndone(value))) undone.push(line);
    return false;
  }
  const counted: Step[] = [];
  await eachPaced(steps, step => {
    if (!isMovement(step) || gates.every(gate => passes(step, gate))) counted.push(step);
  });

  const { ways, meanings, signed, proof } = await readDirections(
    sheet,
    counted,
    reading.answers,
    reading.proposed,
  );
  const twins = new Map<string, number>();
  const wording = ({ day, amount, textKey }: Line): string => `${day} ${amount} ${textKey}`;
  function withdraw(line: Movement, kind: 'outgoing' | 'undone'): void {
    const twin = twins.get(kind + wording(line)) ?? 0;
    twins.set(kind + wording(line), twin + 1);
    const { day, amount, text } = line;
    lines.withdrawals.push({ day, amount: Math.abs(amount), text, twin, kind });
  }
  await eachPaced(ways, ([line, way]) => {
    const change = Math.abs(line.amount) * (way === 'in' ? 1 : -1);
    if (line.balance !== null)
      lines.balances.push({ day: line.day, before: line.balance - change, after: line.balance });
    if (way === 'in') return void lines.deposits.push(line);
    lines.otherLines++;
    if (line.amount !== 0) withdraw(line, 'outgoing');
    if (line.amount > 0) undone.push(line);
  });
  // An earlier file, or an earlier reading of this one, may have taken these for deposits.
  const arrived = new Set(undone.length > 0 ? lines.deposits.map(wording) : []);
  for (const line of undone) if (!arrived.has(wording(line))) withdraw(line, 'undone');

  const days = [...new Set(movements.map(line => line.day))].sort();
  return {
    ...lines,
    ...{ proof, signed, firstDay: days[0] ?? null, lastDay: days.at(-1) ?? null },
    meanings: { direction: meanings, status: gates[0].meanings, currency: gates[1].meanings },
  };
}
