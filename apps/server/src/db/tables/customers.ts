import type { Day, Instant, ServiceStatus, StatusCause } from '@portal/contract';
import type { Flag } from './flag';

export interface CustomerRow {
  id: string;
  code: string;
  pinHash: string;
  mustChangePin: Flag;
  failedAttempts: number;
  lockedUntil: Instant | null;
  name: string;
  phone: string | null;
  legacyNumber: string | null;
  /** Came from another system, which billed them up to their first due date here. */
  imported: Flag;
  /** The name, code and old number, folded. Customers are listed in its order. */
  searchText: string;
  /** What the search looks in. `search_terms` indexes it. */
  searchWords: string;
  branchId: string;
  planId: string;
  dueDay: number;
  serviceStatus: ServiceStatus;
  statusSince: Day;
  /** Null while active, or when staff did not say. */
  statusCause: StatusCause | null;
  promisedDate: Day | null;
  remindersOn: Flag;
  /** The billing cycle has dealt with every day before this one. */
  billFrom: Day;
  /** The first day from `billFrom` that no invoice covers. Null while cut off. */
  nextBillDate: Day | null;
  /** The cycle bills no day before this one. */
  firstDueDate: Day;
  /** In place of the plan's monthly price. */
  ownPrice: number | null;
  address: string | null;
  sector: string | null;
  idNumber: string | null;
  routerUser: string | null;
  /** This and `oldestDueDate` follow from invoices and credits. Only the ledger writes them. */
  balance: number;
  oldestDueDate: Day | null;
  createdAt: Instant;
}

export interface AuditRow {
  id: string;
  actorId: string | null;
  action: string;
  entityId: string;
  customerId: string | null;
  /** Shared by the entries of one bulk action. */
  bulkId: string | null;
  beforeJson: string | null;
  afterJson: string | null;
  reason: string | null;
  at: Instant;
}

export interface NoteRow {
  id: string;
  customerId: string;
  day: Day;
  text: string;
  authorId: string;
  createdAt: Instant;
  removedAt: Instant | null;
}

export interface SearchTermRow {
  term: string;
  customerId: string;
}

export interface CustomerTables {
  customer_notes: NoteRow;
  search_terms: SearchTermRow;
  customers: CustomerRow;
  audit_log: AuditRow;
}
