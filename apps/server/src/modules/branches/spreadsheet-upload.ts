import {
  check,
  type Columns,
  oneBranchQuery,
  SPREADSHEET_LIMITS,
  type SpreadsheetLayout,
  spreadsheetLayoutSchema,
} from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import type { BranchRow } from '../../db/tables/branches';
import type { Db } from '../../db/types';
import { invalid, invalidFields } from '../../refusal';
import type { Vocabulary } from '../../spreadsheets/headings';
import { readSpreadsheet, type Spreadsheet } from '../../spreadsheets/read-spreadsheet';
import { fileTooLarge } from '../../spreadsheets/refusals';
import type { Scope } from '../caller';
import { readMultipart } from '../multipart';
import { findBranch } from './queries';

export interface SpreadsheetUpload {
  branch: BranchRow;
  table: Spreadsheet;
  layout: SpreadsheetLayout;
  fields: URLSearchParams;
}

function layoutOf(json: string): SpreadsheetLayout {
  try {
    return spreadsheetLayoutSchema.parse(JSON.parse(json));
  } catch {
    throw invalid('layout', 'invalid');
  }
}

/** Each chosen column must exist, and belong to one known field. */
function fits(columns: Columns, table: Spreadsheet, vocabulary: Vocabulary): boolean {
  const positions = Object.values(columns);
  return (
    Object.keys(columns).every(field => Object.hasOwn(vocabulary, field)) &&
    positions.every(position => table.headings[position ?? -1] !== undefined) &&
    new Set(positions).size === positions.length
  );
}

export async function readSpreadsheetUpload(
  db: Db,
  scope: Scope,
  request: FastifyRequest,
  { maxRows, vocabulary }: { maxRows: number; vocabulary: Vocabulary },
): Promise<SpreadsheetUpload> {
  const { fields, file } = await readMultipart(request, {
    name: 'file',
    bytes: SPREADSHEET_LIMITS.fileBytes,
    tooLarge: fileTooLarge,
  });
  const given = check(oneBranchQuery, { branchId: fields.get('branchId') });
  if (!given.ok) throw invalidFields(given.fields);
  const branch = await findBranch(db, scope, given.value.branchId);
  const layout = layoutOf(fields.get('layout') || '{}');
  if (!file) throw invalid('file', 'required');
  const table = await readSpreadsheet(file, maxRows, vocabulary);
  if (layout.columns && !fits(layout.columns, table, vocabulary))
    throw invalid('layout', 'invalid');
  return { branch, table, layout, fields };
}
