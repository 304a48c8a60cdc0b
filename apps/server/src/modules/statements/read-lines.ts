import {
  addDays,
  type Day,
  LIMITS,
  type StatementField,
  SPREADSHEET_LIMITS,
} from '@portal/contract';
import type { DepositRow } from '../../db/tables/statements';
import type { Text } from '../../i18n/reader';
import { eachPaced } from '../../runtime/pace';
import { hasTotalLabel, type SpreadsheetRow } from '../../spreadsheets/cells';
import type { Sheet } from '../../spreadsheets/sheet';
import { textKeyOf } from '../deposits/references';
import { isCarriedBalance, saysOutgoing } from './vocabulary';

export interface Line extends Pick<
  DepositRow,
  'day' | 'amount' | 'text' | 'reference' | 'textKey' | 'twin'
> {
  row: number;
}

export interface Lines {
  deposits: Line[];
  /** The days of the lines that bring no money in. */
  otherDays: Day[];
}

type StatementSheet = Sheet<StatementField>;

/** Banks date a weekend's transfers on the next working day, and some run a day ahead of the branch. */
const DAYS_AHEAD = 7;
const YEARS_BACK = 5;

const OUT_OF_RANGE: Text = {
  en: `This date is in the future or over ${YEARS_BACK} years ago. Check the order of day and month.`,
  es: `Esta fecha es futura o de hace más de ${YEARS_BACK} años. Revisa el orden del día y el mes.`,
};

export function missingColumns(sheet: StatementSheet): Text | null {
  const complete =
    sheet.has('date') &&
    (sheet.has('amount') || sheet.has('credit')) &&
    (sheet.has('description') || sheet.has('reference'));
  if (complete) return null;
  return {
    en: 'Choose the columns that hold the date, the amount or the money in, and the description or the reference.',
    es: 'Elige las columnas de la fecha, del importe o los abonos, y de la descripción o la referencia.',
  };
}

/** What makes two lines, in any two files, the same deposit. */
export function identityOf({
  day,
  amount,
  textKey,
  twin,
}: Pick<Line, 'day' | 'amount' | 'textKey' | 'twin'>): string {
  return `${day} ${amount} ${textKey} ${twin}`;
}

function cut(text: string, characters: number): string {
  return text.length <= characters ? text : [...text].slice(0, characters).join('').trim();
}

/** A total, a carried balance or a note: no movement of money. */
function isRemark(sheet: StatementSheet, row: SpreadsheetRow, money: StatementField): boolean {
  if (isCarriedBalance(sheet.text(row, 'description')) && !sheet.text(row, 'reference'))
    return true;
  if (sheet.looksLikeDay(row, 'date')) return false;
  const onlyFigures =
    !sheet.text(row, 'date') && !row.cells.some(cell => /\p{L}/u.test(String(cell)));
  return (
    !/\d/.test(sheet.text(row, money)) ||
    hasTotalLabel(row) ||
    isCarriedBalance(sheet.text(row, 'date')) ||
    (onlyFigures && row === sheet.table.rows.at(-1))
  );
}

/** Above zero when money came in. */
function moneyIn(sheet: StatementSheet, row: SpreadsheetRow, money: StatementField): number | null {
  if (sheet.isBlank(row, money) && (money === 'credit' || sheet.text(row, 'debit'))) return 0;
  if (saysOutgoing(sheet.text(row, 'direction'))) return 0;
  return sheet.amount(row, money);
}

export async function readLines(sheet: StatementSheet, today: Day): Promise<Lines> {
  const money = sheet.has('credit') ? 'credit' : 'amount';
  await sheet.survey(['date'], [money, 'debit']);
  const [earliest, latest] = [addDays(today, -365 * YEARS_BACK), addDays(today, DAYS_AHEAD)];
  const lines: Lines = { deposits: [], otherDays: [] };
  const twins = new Map<string, number>();

  await eachPaced(sheet.table.rows, row => {
    if (isRemark(sheet, row, money)) return sheet.ignore(row);
    if (!sheet.isAligned(row)) return;
    const day = sheet.day(row, 'date');
    const amount = moneyIn(sheet, row, money);
    if (day && (day < earliest || day > latest)) return void sheet.fault(row, 'date', OUT_OF_RANGE);
    if (!day || amount === null) return;
    if (amount <= 0) return void lines.otherDays.push(day);

    // The reference goes first, so that cutting a long line never loses it.
    const parts = (['reference', 'description', 'details'] as const)
      .map(field => sheet.text(row, field))
      .filter(Boolean);
    const text = cut(parts.join(' · '), SPREADSHEET_LIMITS.lineCharacters);
    const textKey = cut(textKeyOf(text), SPREADSHEET_LIMITS.lineCharacters);
    const first = identityOf({ day, amount, textKey, twin: 0 });
    const twin = twins.get(first) ?? 0;
    twins.set(first, twin + 1);
    const reference = cut(parts[0] ?? day, LIMITS.bankReference);
    lines.deposits.push({ row: row.number, day, amount, text, reference, textKey, twin });
  });
  return lines;
}
