import type {
  CardFailure,
  Day,
  DevicePlatform,
  Instant,
  InvoiceKind,
  InvoiceStatus,
  NoticeKind,
  PaymentEventKind,
  PaymentMethod,
  PaymentStatus,
  ServiceStatus,
  StaffRole,
} from '@portal/contract';

/** SQLite binds no booleans, so both engines store 0 and 1. */
export type Flag = 0 | 1;

export interface InstallationRow {
  id: 1;
  mode: 'live' | 'sandbox';
  providerName: string | null;
  publicUrl: string | null;
  setupTokenHash: string | null;
  clockHeldAt: Instant | null;
}

export interface BranchRow {
  id: string;
  name: string;
  /** Starts the branch's invoice and receipt numbers. */
  numberPrefix: string;
  currency: string;
  currencyDigits: number;
  timezone: string;
  cardEnabled: Flag;
  active: Flag;
  phone: string | null;
  legalName: string | null;
  taxId: string | null;
  bankName: string | null;
  bankAccount: string | null;
  bankHolder: string | null;
}

export interface CounterRow {
  branchId: string;
  kind: 'invoice' | 'receipt';
  lastNumber: number;
}

export interface PlanRow {
  id: string;
  branchId: string;
  name: string;
  speedMbps: number;
  monthlyPrice: number;
  active: Flag;
}

export interface StaffRow {
  id: string;
  signInSubject: string;
  passwordHash: string;
  displayName: string;
  role: StaffRole;
  active: Flag;
}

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
  /** The name, code and old number, folded for search. */
  searchText: string;
  branchId: string;
  planId: string;
  dueDay: number;
  serviceStatus: ServiceStatus;
  statusSince: Day;
  remindersOn: Flag;
  /** The billing cycle has dealt with every day before this one. */
  billFrom: Day;
  /** The first day from `billFrom` that no invoice covers. Null while cut off. */
  nextBillDate: Day | null;
  openingCredit: number;
  openingUnapplied: number;
  /** This and `oldestDueDate` follow from invoices and payments. Only the ledger writes them. */
  balance: number;
  oldestDueDate: Day | null;
  createdAt: Instant;
}

export interface SessionRow {
  tokenHash: string;
  ownerType: 'customer' | 'staff';
  ownerId: string;
  expiresAt: Instant;
}

export interface ThrottleRow {
  subject: string;
  failures: number;
  resetAt: Instant;
}

export interface InvoiceRow {
  id: string;
  customerId: string;
  branchId: string;
  sequence: number;
  number: string;
  kind: InvoiceKind;
  description: string | null;
  periodStart: Day | null;
  periodEnd: Day | null;
  amount: number;
  remaining: number;
  currency: string;
  currencyDigits: number;
  dueDate: Day;
  status: InvoiceStatus;
  customerName: string;
  planName: string | null;
  /** An `Issuer` as JSON. */
  issuer: string;
  issuedAt: Instant;
  issuedOn: Day;
  voidedAt: Instant | null;
  voidReason: string | null;
}

export interface PaymentRow {
  id: string;
  customerId: string;
  branchId: string;
  method: PaymentMethod;
  status: PaymentStatus;
  amount: number;
  claimedAmount: number;
  /** The part of an approved, unreversed payment that is credit. */
  unapplied: number;
  currency: string;
  currencyDigits: number;
  transferDate: Day | null;
  bankReference: string | null;
  /** The reference without case or spacing. */
  referenceKey: string | null;
  receiptPhotoKey: string | null;
  photoHash: string | null;
  processorRef: string | null;
  checkoutUrl: string | null;
  failureReason: CardFailure | null;
  rejectionReason: string | null;
  adjustmentReason: string | null;
  idempotencyKey: string | null;
  requestHash: string | null;
  reviewedBy: string | null;
  reviewedAt: Instant | null;
  approvedOn: Day | null;
  reversedAt: Instant | null;
  reversedOn: Day | null;
  reversalReason: string | null;
  createdAt: Instant;
}

/** Money applied to an invoice. A null `paymentId` is imported opening credit. */
export interface AllocationRow {
  id: string;
  customerId: string;
  paymentId: string | null;
  invoiceId: string;
  appliedAmount: number;
  createdAt: Instant;
  undoneAt: Instant | null;
}

export interface PaymentEventRow {
  id: string;
  paymentId: string;
  position: number;
  kind: PaymentEventKind;
  note: string | null;
  at: Instant;
}

export interface ReceiptRow {
  id: string;
  paymentId: string;
  branchId: string;
  sequence: number;
  number: string;
  verificationCode: string;
  customerName: string;
  /** An `Issuer` as JSON. */
  issuer: string;
  /** `ReceiptLine[]` as JSON: what the payment had paid when the receipt was issued. */
  lines: string;
  issuedAt: Instant;
  issuedOn: Day;
  voided: Flag;
  voidedAt: Instant | null;
  voidReason: string | null;
}

export interface DeviceRow {
  id: string;
  ownerType: 'customer' | 'staff';
  ownerId: string;
  pushToken: string;
  platform: DevicePlatform;
  lastSeen: Instant;
}

/** The title and body are worded from `facts` (JSON) in the reader's language. */
export interface NotificationRow {
  id: string;
  ownerId: string;
  kind: NoticeKind;
  facts: string;
  targetRoute: string;
  reminderKey: string | null;
  readAt: Instant | null;
  createdAt: Instant;
}

export interface AuditRow {
  id: string;
  actorId: string | null;
  action: string;
  entityId: string;
  beforeJson: string | null;
  afterJson: string | null;
  reason: string | null;
  at: Instant;
}

export interface CoreTables {
  installation: InstallationRow;
  branches: BranchRow;
  counters: CounterRow;
  plans: PlanRow;
  staff: StaffRow;
  staff_branches: { staffId: string; branchId: string };
  customers: CustomerRow;
  sessions: SessionRow;
  throttles: ThrottleRow;
  invoices: InvoiceRow;
  payments: PaymentRow;
  /** The invoices that the payer chose. What each received is in `allocations`. */
  payment_invoices: { paymentId: string; invoiceId: string };
  allocations: AllocationRow;
  payment_events: PaymentEventRow;
  receipts: ReceiptRow;
  devices: DeviceRow;
  notifications: NotificationRow;
  audit_log: AuditRow;
}
