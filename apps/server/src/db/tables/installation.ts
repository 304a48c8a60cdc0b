import type { Instant } from '@portal/contract';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

export interface InstallationRow {
  id: 1;
  mode: 'live' | 'sandbox';
  providerName: string | null;
  publicUrl: string | null;
  colour: string | null;
  logoVersion: string | null;
  setupTokenHash: string | null;
  clockHeldAt: Instant | null;
  /** The last time that was trusted: the jobs ran at it, or an owner confirmed it. */
  jobsRanAt: Instant | null;
  /** A backup was restored, and nobody has yet said which numbers were issued after it. */
  numbersInDoubt: Flag;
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

/** Numbers that were issued after a backup, and lost when it was restored. */
export interface NumberGapRow extends CounterRow {
  firstNumber: number;
  recordedAt: Instant;
}

/** The nightly backup and check. */
export interface NightlyRow {
  id: 1;
  since: Instant;
  dueAt: Instant;
  /** Null unless one is under way. */
  startedAt: Instant | null;
  lastGoodAt: Instant | null;
  lastGoodPlace: string | null;
  failure: string | null;
  problemCount: number;
  /** The first few, one on each line. */
  problems: string | null;
}

export interface InstallationTables {
  number_gaps: NumberGapRow;
  nightly: NightlyRow;
  /** At most one, in base64. It stands apart because the installation's row is read so often. */
  logos: { hash: string; png: string };
  /** A customer's locks since they last gave the right PIN. */
  pin_locks: { customerId: string; inARow: number; lastAt: Instant };
  call_steps: CallStepRow;
  installation: Omit<InstallationRow, 'numbersInDoubt'> & { numbersInDoubt: Generated<Flag> };
  sessions: SessionRow;
  throttles: ThrottleRow;
  counters: CounterRow;
}
