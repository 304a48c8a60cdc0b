import {
  addDays,
  type Day,
  LIMITS,
  SPREADSHEET_LIMITS,
  type StatementField,
} from '@portal/contract';
import { eachPaced } from '../../runtime/pace';
import { hasTotalLabel, type SpreadsheetRow, wordKey } from '../../spreadsheets/cells';
import { readTime } from '../../spreadsheets/days';
import type { Sheet } from '../../spreadsheets/sheet';
import { textKeyOf } from '../deposits/references';
import type { Line } from './lines';
import type { Step } from './running-balance';
import { isCarriedBalance } from './vocabulary';

export type StatementSheet = Sheet<StatementField>;

/** A row that moves money. Its amount is as written: below zero it went out, but above is not yet in. */
export interface Movement extends Line {
  cells: SpreadsheetRow;
}

/** Banks date a weekend's transfers on the next working day, and some run a day ahead of the branch. */
export const DAYS_AHEAD = 7;
const YEARS_BACK = 5;

export const isMovement = (step: Step): step is Movement => 'cells' in step;

export const moneyField = (sheet: StatementSheet): StatementField =>
  sheet.has('credit') ? 'credit' : 'amount';

function cut(text: string, characters: number): string {
  return text.length <= characters ? text : [...text].slice(0, characters).join('').trim();
}

/** A total, a carried balance or a note: no movement of money. */
function isRemark(sheet: StatementSheet, row: SpreadsheetRow, money: StatementField): boolean {
  if (isCarriedBalance(sheet.text(row, 'description')) && !sheet.text(row, 'reference'))
    return true;
  if (sheet.looksLikeDay(row, 'date')) {
    const onlyBalance = sheet.isBlank(row, money) && sheet.isBlank(row, 'debit');
    return onlyBalance && sheet.figure(row, 'balance') !== null;
  }
  const onlyFigures =
    !sheet.text(row, 'date') && !row.cells.some(cell => /\p{L}/u.test(String(cell)));
  return (
    !/\d/.test(sheet.text(row, money)) ||
    hasTotalLabel(row) ||
    isCarriedBalance(sheet.text(row, 'date')) ||
    (onlyFigures && row === sheet.table.rows.at(-1))
  );
}

function amountOf(
  sheet: StatementSheet,
  row: SpreadsheetRow,
  money: StatementField,
): number | null {
  const debit = Math.abs(sheet.figure(row, 'debit') ?? 0);
  if (sheet.isBlank(row, money) && (money === 'credit' || sheet.text(row, 'debit'))) return -debit;
  const amount = sheet.amount(row, money);
  if (amount === null || debit === 0) return amount;
  if (money === 'credit' && amount > 0)
    return sheet.fault(row, money, words => words.statements.bothWays);
  return -debit;
}

/** A column of row numbers, or one that repeats, is not the bank's id of each line. */
function dropFalseIds(sheet: StatementSheet, movements: Movement[]): void {
  const ids = movements.flatMap(({ bankId }) => bankId ?? []);
  const counted = wordKey(sheet.heading('bankId')) !== 'fitid' && ids.includes('1');
  if (counted || new Set(ids).size < ids.length) for (const one of movements) one.bankId = null;
}

/** The file's movements in its own order, with the rows between them that only state the balance. */
export async function readSteps(sheet: StatementSheet, today: Day): Promise<Step[]> {
  const money = moneyField(sheet);
  await sheet.survey(['date'], [money, 'debit']);
  const [earliest, latest] = [addDays(today, -365 * YEARS_BACK), addDays(today, DAYS_AHEAD)];
  const steps: Step[] = [];

  await eachPaced(sheet.table.rows, row => {
    const balance = sheet.figure(row, 'balance');
    if (isRemark(sheet, row, money)) {
      if (balance !== null) steps.push({ day: null, time: null, amount: 0, balance });
      return sheet.ignore(row);
    }
    if (!sheet.isAligned(row)) return;
    const day = sheet.day(row, 'date');
    const amount = amountOf(sheet, row, money);
    if (day && (day < earliest || day > latest))
      return void sheet.fault(row, 'date', words => words.statements.outOfRange(YEARS_BACK));
    if (!day || amount === null) return;

    // The reference goes first, so that cutting a long line never loses it.
    const parts = (['reference', 'description', 'details'] as const)
      .map(field => sheet.text(row, field))
      .filter(Boolean);
    const text = cut(parts.join(' · '), SPREADSHEET_LIMITS.lineCharacters);
    const movement: Movement = {
      cells: row,
      row: row.number,
      day,
      amount,
      balance,
      text,
      textKey: cut(textKeyOf(text), SPREADSHEET_LIMITS.lineCharacters),
      reference: cut(parts[0] ?? day, LIMITS.bankReference),
      time: readTime(sheet.text(row, 'time')) ?? readTime(sheet.text(row, 'date')),
      bankId: cut(sheet.text(row, 'bankId'), SPREADSHEET_LIMITS.lineCharacters) || null,
    };
    steps.push(movement);
  });
  dropFalseIds(sheet, steps.filter(isMovement));
  return steps;
}
