import type { Day, Instant } from '@portal/contract';

export interface StatementRow {
  id: string;
  branchId: string;
  firstDay: Day;
  lastDay: Day;
  deposits: number;
  added: number;
  uploadedAt: Instant;
  withdrawnAt: Instant | null;
}

export interface DepositRow {
  id: string;
  branchId: string;
  /** The statement that added it. */
  statementId: string;
  day: Day;
  amount: number;
  /** The line's description, reference and details. */
  text: string;
  /** What a transfer recorded from this deposit gives as its bank reference. */
  reference: string;
  /** The text's letters and digits, without case. */
  textKey: string;
  /** Counts identical lines of one file from 0, so that twins stay and repeats do not. */
  twin: number;
  /** `aside`: staff said that it is no customer's. `withdrawn`: its upload was a mistake. */
  state: 'open' | 'used' | 'aside' | 'withdrawn';
  /** Set once, and never cleared. */
  paymentId: string | null;
}

/** Who a row of an import was at the time, so that a later edit does not make them new again. */
export interface ImportedCustomerRow {
  /** The customer's id. */
  id: string;
  branchId: string;
  numberKey: string | null;
  nameKey: string;
  phoneKey: string;
  /** A hash of the row that they came from. Null for an import by the first version. */
  rowKey: string | null;
}

export interface StatementTables {
  statements: StatementRow;
  /** `layout` is a `SpreadsheetLayout` as JSON. */
  statement_layouts: { branchId: string; headingsHash: string; layout: string };
  deposits: DepositRow;
  imported_customers: ImportedCustomerRow;
}
