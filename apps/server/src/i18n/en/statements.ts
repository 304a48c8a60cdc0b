import type { SpreadsheetPreview, SpreadsheetQuestion } from '@portal/contract';

export default {
  fileTooLarge: (megabytes: number) =>
    `The file is larger than ${megabytes} MB. Split it into smaller files.`,
  unpacksTooLarge: (megabytes: number) =>
    `The workbook unpacks to more than ${megabytes} MB. Save only the sheet that you need, as CSV.`,
  tooHeavy: 'The workbook is too large to read. Save only the sheet that you need, as CSV.',
  tooManyRows: (limit: number) =>
    `The file has more than ${limit.toLocaleString('en')} rows. Split it into smaller files.`,
  tooManyColumns: (limit: number) =>
    `The file has more than ${limit} columns. Remove those that you don't need.`,
  notASpreadsheet:
    'This file cannot be read. Use OFX, xls, ods, CSV or xlsx, with no password. A PDF or a picture will not do.',
  severalAccounts: 'The file holds more than one account. Download each account by itself.',
  brokenQuotes: (row: number) =>
    `Row ${row} opens a quotation mark that is never closed. Correct it, or download the file again.`,
  noRows: 'The file has no rows to read. It needs a row of headings with the data below it.',
  extraCells:
    'This row has more cells than there are headings. A separator inside a value needs quotes.',

  missingColumns:
    'Choose the columns that hold the date, the amount or the money in, and the description or the reference.',
  tooManyValues: (column: string) =>
    `${column} has too many different values to ask about. Choose another column in its place, or none.`,
  outOfRange: (years: number) =>
    `This date is in the future or over ${years} years ago. Check the order of day and month.`,
  bothWays: 'This row has both money in and money out.',
  balanceSaysOut: 'The running balance shows this money going out, so it is not read as a deposit.',
  balanceSaysIn: 'This reads as money out, but the running balance shows it coming in.',
  meanings: {
    direction: { in: 'Money in', out: 'Money out' },
    status: { in: 'Completed', out: 'Not completed' },
    currency: { in: "The account's currency", out: 'Another currency' },
  },
  blank: '(empty)',
  otherLines: 'All other lines',
  unanswered: ({ row, column, value }: SpreadsheetQuestion, readings: string[]) =>
    `Row ${row}, ${column}: ${value} could be ${readings.join(' or ')}. Say which in the preview.`,
  rowProblem: ({ row, column, message }: SpreadsheetPreview['problems'][number]) =>
    `Row ${row}, ${column}: ${message}`,

  accountNeeded: 'This branch has several bank accounts. Say which one the statement is of.',
  accountClosed: 'This bank account is closed. An owner can reopen it, or add another.',
  depositTaken: 'This deposit or this payment is already matched to another.',
  depositReturned: 'The bank took this deposit back, so it cannot back a payment.',
  amountsDiffer:
    'The deposit has less than the transfer claims. Approve the amount that was received.',
  sameMoney:
    'A transfer that was already recorded may be the same money. Match the deposit to it, or confirm that it is a separate payment.',
  creditedElsewhere:
    'The same line was uploaded to another account and credited there, so it may be the same money. Set it aside, or confirm that it is a separate payment.',
};
