import { SPREADSHEET_LIMITS } from '@portal/contract';
import type { Text } from '../i18n/reader';
import { Refusal } from '../refusal';

const megabytes = (bytes: number): number => bytes / 1024 / 1024;

function tooLarge(text: Text): Refusal {
  return new Refusal('too_large', 'too_large', text);
}

export function fileTooLarge(): Refusal {
  const limit = megabytes(SPREADSHEET_LIMITS.fileBytes);
  return tooLarge({
    en: `The file is larger than ${limit} MB. Split it into smaller files.`,
    es: `El archivo supera los ${limit} MB. Divídelo en archivos más pequeños.`,
  });
}

export function unpacksTooLarge(): Refusal {
  const limit = megabytes(SPREADSHEET_LIMITS.unpackedBytes);
  return tooLarge({
    en: `The workbook unpacks to more than ${limit} MB. Save only the sheet that you need, as CSV.`,
    es: `El libro ocupa más de ${limit} MB descomprimido. Guarda solo la hoja necesaria, como CSV.`,
  });
}

export function tooManyRows(limit: number): Refusal {
  return tooLarge({
    en: `The file has more than ${limit.toLocaleString('en')} rows. Split it into smaller files.`,
    es: `El archivo tiene más de ${limit.toLocaleString('es')} filas. Divídelo en archivos más pequeños.`,
  });
}

export function tooManyColumns(): Refusal {
  return tooLarge({
    en: `The file has more than ${SPREADSHEET_LIMITS.columns} columns. Remove those that you don't need.`,
    es: `El archivo tiene más de ${SPREADSHEET_LIMITS.columns} columnas. Quita las que no necesites.`,
  });
}

export function notASpreadsheet(): Refusal {
  return new Refusal('invalid', 'not_a_table', {
    en: 'This file cannot be read as CSV or xlsx. Open it in a spreadsheet and save it as one of those, with no password.',
    es: 'Este archivo no se puede leer como CSV ni xlsx. Ábrelo en una hoja de cálculo y guárdalo en uno de esos formatos, sin contraseña.',
  });
}

export function brokenQuotes(row: number): Refusal {
  return new Refusal('invalid', 'not_a_table', {
    en: `Row ${row} opens a quotation mark that is never closed. Correct it, or download the file again.`,
    es: `La fila ${row} abre unas comillas que no se cierran. Corrígela o vuelve a descargar el archivo.`,
  });
}

export function noRows(): Refusal {
  return new Refusal('invalid', 'empty_table', {
    en: 'The file has no rows to read. It needs a row of headings with the data below it.',
    es: 'El archivo no tiene filas que leer. Necesita una fila de encabezados y los datos debajo.',
  });
}
