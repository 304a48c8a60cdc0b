import { SPREADSHEET_LIMITS } from '@portal/contract';
import type { Message } from '../i18n/catalogue';
import { Refusal } from '../refusal';

const megabytes = (bytes: number): number => bytes / 1024 / 1024;

function tooLarge(text: Message): Refusal {
  return new Refusal('too_large', 'too_large', text);
}

function notATable(text: Message): Refusal {
  return new Refusal('invalid', 'not_a_table', text);
}

export function fileTooLarge(): Refusal {
  return tooLarge(words => words.statements.fileTooLarge(megabytes(SPREADSHEET_LIMITS.fileBytes)));
}

export function unpacksTooLarge(): Refusal {
  const limit = megabytes(SPREADSHEET_LIMITS.unpackedBytes);
  return tooLarge(words => words.statements.unpacksTooLarge(limit));
}

export function tooHeavy(): Refusal {
  return tooLarge(words => words.statements.tooHeavy);
}

export function tooManyRows(limit: number): Refusal {
  return tooLarge(words => words.statements.tooManyRows(limit));
}

export function tooManyColumns(): Refusal {
  return tooLarge(words => words.statements.tooManyColumns(SPREADSHEET_LIMITS.columns));
}

export function notASpreadsheet(): Refusal {
  return notATable(words => words.statements.notASpreadsheet);
}

export function severalAccounts(): Refusal {
  return notATable(words => words.statements.severalAccounts);
}

export function brokenQuotes(row: number): Refusal {
  return notATable(words => words.statements.brokenQuotes(row));
}

export function noRows(): Refusal {
  return new Refusal('invalid', 'empty_table', words => words.statements.noRows);
}
