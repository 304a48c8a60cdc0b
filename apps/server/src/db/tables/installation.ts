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

export interface InstallationTables {
  installation: InstallationRow;
  sessions: SessionRow;
  throttles: ThrottleRow;
  counters: CounterRow;
}
