import type { Instant } from '@portal/contract';

export interface InstallationRow {
  id: 1;
  mode: 'live' | 'sandbox';
  providerName: string | null;
  publicUrl: string | null;
  setupTokenHash: string | null;
  clockHeldAt: Instant | null;
}

export interface SessionRow {
  tokenHash: string;
  ownerType: 'customer' | 'staff';
  ownerId: string;
  expiresAt: Instant;
  /** The PIN or password that this sign-in last replaced, by which a retry of that call is known. */
  replacedHash: string | null;
}

export interface ThrottleRow {
  subject: string;
  failures: number;
  resetAt: Instant;
}

export interface CounterRow {
  branchId: string;
  kind: 'invoice' | 'receipt';
  lastNumber: number;
}

/** One committed transaction, or the reply, of a call that came with an Idempotency-Key. */
export interface CallStepRow {
  /** A hash of the caller and the key. */
  callId: string;
  step: number;
  requestHash: string;
  result: string | null;
  /** By the machine's clock, which a sandbox does not hold. */
  at: Instant;
}

export interface InstallationTables {
  call_steps: CallStepRow;
  installation: InstallationRow;
  sessions: SessionRow;
  throttles: ThrottleRow;
  counters: CounterRow;
}
