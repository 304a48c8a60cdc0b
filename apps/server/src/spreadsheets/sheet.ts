import {
  type Columns,
  type DateOrder,
  type Day,
  type DecimalMark,
  type Problem,
  SPREADSHEET_LIMITS,
  type SpreadsheetLayout,
  type SpreadsheetPreview,
  type SpreadsheetQuestion,
} from '@portal/contract';
import type { Message } from '../i18n/catalogue';
import type { Reader } from '../i18n/reader';
import { eachPaced } from '../runtime/pace';
import { markShownBy, readAmount } from './amounts';
import { type Cell, columnLetters, type SpreadsheetRow, textOf } from './cells';
import { type DayReadings, readDay, type YearHint } from './days';
import type { Spreadsheet } from './read-spreadsheet';

const VALUE_CHARACTERS = 60;

type Fault = Problem | Message;

/** The one thing that a set holds, if it holds just one. */
const sole = <Value>(values: Set<Value>): Value | undefined =>
  values.size === 1 ? [...values][0] : undefined;

/**
 * A table's cells by field. It gathers the problems and questions of the cells that are read.
 * A cell that reads two ways follows the rest of its file; where that is silent or mixed, staff are asked.
 */
export class Sheet<Field extends string> {
  /** Set it before `survey` to read days that have no year. */
  yearHint: YearHint | undefined;
  private readonly days = new Map<Cell, DayReadings>();
  private readonly orders = new Set<DateOrder>();
  private readonly marks = new Set<DecimalMark>();
  private readonly questions = new Map<string, SpreadsheetQuestion>();
  private readonly problems: SpreadsheetPreview['problems'] = [];
  private readonly problemRows = new Set<number>();
  private readonly ignoredRows: number[] = [];

  constructor(
    readonly table: Spreadsheet,
    readonly columns: Columns<Field>,
    private readonly answers: SpreadsheetLayout,
    private readonly digits: number,
    private readonly reader: Reader,
  ) {}

  /** Learns the file's date order and decimal mark. Call it before reading any day or amount. */
  async survey(dayFields: Field[], amountFields: Field[]): Promise<void> {
    const amounts = new Set<Cell>();
    await eachPaced(this.table.rows, row => {
      for (const field of amountFields) amounts.add(this.cell(row, field));
      for (const field of dayFields) {
        const { day_first, month_first } = this.readingsOf(row, field);
        if (!day_first !== !month_first) this.orders.add(day_first ? 'day_first' : 'month_first');
      }
    });
    await eachPaced(amounts, cell => {
      const mark = markShownBy(cell, this.digits);
      if (mark) this.marks.add(mark);
    });
  }

  /** What the file and the answers settled, to be remembered for the next file like it. */
  get layout(): SpreadsheetLayout {
    return {
      columns: this.columns as Record<string, number>,
      dateOrder: sole(this.orders) ?? this.answers.dateOrder,
      decimalMark: sole(this.marks) ?? this.answers.decimalMark,
    };
  }

  has(field: Field): boolean {
    return this.columns[field] !== undefined;
  }

  heading(field: Field): string {
    return this.table.headings[this.columns[field] ?? -1] ?? '';
  }

  text(row: SpreadsheetRow, field: Field): string {
    const cell = this.cell(row, field);
    return cell === '' ? cell : textOf(cell);
  }

  /** Empty, or the dash that stands for nothing. */
  isBlank(row: SpreadsheetRow, field: Field): boolean {
    return /^[-–—]?$/.test(this.text(row, field));
  }

  looksLikeDay(row: SpreadsheetRow, field: Field): boolean {
    return Object.values(this.readingsOf(row, field)).some(Boolean);
  }

  /** Null for a problem, and for a cell that waits for an answer. */
  day(row: SpreadsheetRow, field: Field): Day | null {
    const readings = this.readingsOf(row, field);
    const { day_first, month_first } = readings;
    if (!day_first || !month_first || day_first === month_first) {
      const key = this.text(row, field) ? 'dayInvalid' : 'required';
      return day_first ?? month_first ?? this.fault(row, field, { key });
    }
    const order =
      sole(this.orders) ??
      this.ask(row, field, 'dateOrder', () => ({
        day_first: this.reader.day(day_first, 'long'),
        month_first: this.reader.day(month_first, 'long'),
      }));
    return order ? readings[order] : null;
  }

  /** Signed minor units. Null for a problem, and for a cell that waits for an answer. */
  amount(row: SpreadsheetRow, field: Field): number | null {
    const cell = this.amountCell(row, field);
    let parsed = readAmount(cell, this.digits, sole(this.marks));
    if (!parsed.ok && ['amountAmbiguous', 'amountDecimalsOrWhole'].includes(parsed.problem.key)) {
      const { first, second } = parsed.problem.params ?? {};
      const [byPoint, byComma] = String(cell).includes(',') ? [first, second] : [second, first];
      const mark = this.ask(row, field, 'decimalMark', () => ({
        '.': this.number(byPoint),
        ',': this.number(byComma),
      }));
      if (!mark) return null;
      parsed = readAmount(cell, this.digits, mark);
    }
    return parsed.ok ? parsed.amount : this.fault(row, field, parsed.problem);
  }

  /** As `amount`, for a cell that only checks others: it raises no problem and no question. */
  figure(row: SpreadsheetRow, field: Field): number | null {
    const cell = this.amountCell(row, field);
    if (cell === '') return null;
    const parsed = readAmount(cell, this.digits, sole(this.marks) ?? this.answers.decimalMark);
    return parsed.ok ? parsed.amount : null;
  }

  /** False, with a problem, for a row whose cells have slipped out from under their headings. */
  isAligned(row: SpreadsheetRow): boolean {
    const { headedWidth } = this.table;
    const used = Math.max(
      headedWidth,
      ...Object.values<number | undefined>(this.columns).map(at => (at ?? 0) + 1),
    );
    if (row.cells.length <= used) return true;
    this.report(row, used, words => words.statements.extraCells);
    return false;
  }

  fault(row: SpreadsheetRow, field: Field, problem: Fault): null {
    this.report(row, this.columns[field], problem);
    return null;
  }

  ignore(row: SpreadsheetRow): void {
    if (this.ignoredRows.length < SPREADSHEET_LIMITS.problemsShown)
      this.ignoredRows.push(row.number);
  }

  preview(missingColumns: Fault | null): SpreadsheetPreview {
    const { headings, rows } = this.table;
    const firstRows = rows.slice(0, 20);
    return {
      headings: headings.map((heading, at) => ({
        heading,
        example: this.shown(firstRows.find(row => row.cells[at])?.cells[at]),
      })),
      columns: this.columns as Record<string, number>,
      missingColumns: missingColumns && this.worded(missingColumns),
      questions: [...this.questions.values()],
      problems: this.problems,
      problemRows: this.problemRows.size,
      ignoredRows: this.ignoredRows,
    };
  }

  private cell(row: SpreadsheetRow, field: Field): Cell {
    return row.cells[this.columns[field] ?? -1] ?? '';
  }

  private amountCell(row: SpreadsheetRow, field: Field): Cell {
    const cell = this.cell(row, field);
    return typeof cell === 'number' ? cell : textOf(cell);
  }

  private readingsOf(row: SpreadsheetRow, field: Field): DayReadings {
    const cell = this.cell(row, field);
    const readings = this.days.get(cell) ?? readDay(cell, this.yearHint);
    this.days.set(cell, readings);
    return readings;
  }

  private shown(cell: Cell = ''): string {
    return [...String(cell).slice(0, 2 * VALUE_CHARACTERS)].slice(0, VALUE_CHARACTERS).join('');
  }

  /** Without grouping, which is the very thing in doubt. */
  private number(value: string | number | undefined): string {
    return Number(value).toLocaleString(this.reader.locale, { useGrouping: false });
  }

  private place(
    row: SpreadsheetRow,
    at: number | undefined,
  ): Omit<SpreadsheetPreview['problems'][0], 'message'> {
    const column = at === undefined ? '' : (this.table.headings[at] ?? columnLetters(at));
    return { row: row.number, column, value: this.shown(row.cells[at ?? -1]) };
  }

  private report(row: SpreadsheetRow, at: number | undefined, problem: Fault): void {
    this.problemRows.add(row.number);
    if (this.problems.length >= SPREADSHEET_LIMITS.problemsShown) return;
    this.problems.push({ ...this.place(row, at), message: this.worded(problem) });
  }

  private worded(problem: Fault): string {
    return typeof problem === 'function'
      ? problem(this.reader.words)
      : this.reader.problem(problem);
  }

  /** Notes the first cell that raises a question, and gives the answer if there is one. */
  private ask<About extends 'dateOrder' | 'decimalMark'>(
    row: SpreadsheetRow,
    field: Field,
    about: About,
    readings: () => Record<NonNullable<SpreadsheetLayout[About]>, string>,
  ): SpreadsheetLayout[About] {
    const answer = this.answers[about];
    if (!this.questions.has(about)) {
      const choices = Object.entries<string>(readings()).map(([answer, reading]) => ({
        answer,
        reading,
      }));
      const place = this.place(row, this.columns[field]);
      this.questions.set(about, { ...place, about, choices, answer: answer ?? null });
    }
    return answer;
  }
}
