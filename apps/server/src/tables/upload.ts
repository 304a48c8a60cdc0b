import {
  check,
  type Columns,
  oneBranchQuery,
  TABLE_LIMITS,
  type TableLayout,
  tableLayoutSchema,
} from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import type { BranchRow } from '../db/tables/core';
import type { Db } from '../db/types';
import { findBranch } from '../modules/branches/queries';
import type { Scope } from '../modules/caller';
import { readMultipart } from '../modules/multipart';
import { invalid, invalidFields } from '../refusal';
import type { Vocabulary } from './headings';
import { readTable, type Table } from './read-table';
import { fileTooLarge } from './refusals';

export interface TableUpload {
  branch: BranchRow;
  table: Table;
  layout: TableLayout;
  fields: URLSearchParams;
}

function layoutOf(json: string): TableLayout {
  try {
    return tableLayoutSchema.parse(JSON.parse(json));
  } catch {
    throw invalid('layout', 'invalid');
  }
}

/** Each chosen column must exist, and belong to one known field. */
function fits(columns: Columns, table: Table, vocabulary: Vocabulary): boolean {
  const positions = Object.values(columns);
  return (
    Object.keys(columns).every(field => Object.hasOwn(vocabulary, field)) &&
    positions.every(position => table.headings[position ?? -1] !== undefined) &&
    new Set(positions).size === positions.length
  );
}

export async function readTableUpload(
  db: Db,
  scope: Scope,
  request: FastifyRequest,
  { maxRows, vocabulary }: { maxRows: number; vocabulary: Vocabulary },
): Promise<TableUpload> {
  const { fields, file } = await readMultipart(request, {
    name: 'file',
    bytes: TABLE_LIMITS.fileBytes,
    tooLarge: fileTooLarge,
  });
  const given = check(oneBranchQuery, { branchId: fields.get('branchId') });
  if (!given.ok) throw invalidFields(given.fields);
  const branch = await findBranch(db, scope, given.value.branchId);
  const layout = layoutOf(fields.get('layout') || '{}');
  if (!file) throw invalid('file', 'required');
  const table = await readTable(file, maxRows, vocabulary);
  if (layout.columns && !fits(layout.columns, table, vocabulary))
    throw invalid('layout', 'invalid');
  return { branch, table, layout, fields };
}
