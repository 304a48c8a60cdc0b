import type { BankAlertKind, Day, Instant } from '@portal/contract';
import type { Flag } from './flag';

export interface BankAccountRow {
  id: string;
  name: string;
  number: string | null;
  /** The number's digits, without leading zeros. */
  numberKey: string | null;
  currency: string;
  currencyDigits: number;
  /** A closed account takes no more statements. Its deposits stay. */
  active: Flag;
}

export interface StatementRow {
  id: string;
  accountId: string;
  /** The branch that uploaded it. */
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
  accountId: string;
  day: Day;
  amount: number;
  /** The part that backs no payment. */
  remaining: number;
  /** The line's description, reference and details. */
  text: string;
  /** What a transfer recorded from this deposit gives as its bank reference. */
  reference: string;
  /** The text's letters and digits, without case. */
  textKey: string;
  /** Counts an account's identical lines from 0. */
  twin: number;
  /** `aside`: staff said that it is no customer's. `withdrawn`: each upload of it was a mistake. */
  state: 'open' | 'aside' | 'withdrawn';
  /** These three tell identical lines apart, where the bank gives them. */
  bankId: string | null;
  time: string | null;
  balance: number | null;
  /** The day on which the bank took it back. */
  returnedOn: Day | null;
  /** Who said whether it was taken back. Statements then no longer decide that. */
  returnRuledBy: string | null;
}

export interface DepositShareRow {
  paymentId: string;
  depositId: string;
  /** 0 for a payment of an earlier version that was credited from a line already spent. */
  amount: number;
  /** When the payment was reversed. */
  freedAt: Instant | null;
}

/** A statement's line that may take a deposit back. Each upload has its own rows. */
export interface WithdrawalRow {
  id: string;
  statementId: string;
  day: Day;
  amount: number;
  text: string;
  /** Counts one file's identical lines from 0. */
  twin: number;
  /** `undone`: money in that the file shows as failed or reverted. */
  kind: 'outgoing' | 'undone';
}

export interface BankAlertRow {
  id: string;
  /** Names the cause, so that it is raised once. */
  about: string;
  kind: BankAlertKind;
  accountId: string;
  depositId: string | null;
  day: Day;
  amount: number;
  text: string;
  paymentId: string | null;
  otherPaymentId: string | null;
  createdAt: Instant;
  resolvedAt: Instant | null;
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
  bank_accounts: BankAccountRow;
  bank_account_branches: { branchId: string; accountId: string };
  /** `layout` is a `SpreadsheetLayout` as JSON. */
  account_layouts: { accountId: string; headingsHash: string; layout: string };
  statements: StatementRow;
  statement_deposits: { depositId: string; statementId: string };
  deposits: DepositRow;
  deposit_shares: DepositShareRow;
  withdrawals: WithdrawalRow;
  bank_alerts: BankAlertRow;
  imported_customers: ImportedCustomerRow;
}
