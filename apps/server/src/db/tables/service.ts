import type { Instant } from '@portal/contract';

export interface OutageRow {
  id: string;
  branchId: string;
  sector: string | null;
  message: string;
  startsAt: Instant;
  expectedEnd: Instant | null;
  resolvedAt: Instant | null;
  /** The facts (JSON) of a notice that some customers have yet to get. */
  untold: string | null;
  /** Customers up to this id have had it. */
  toldThrough: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface FeedKeyRow {
  id: string;
  name: string;
  keyHash: string;
  branchId: string | null;
  createdAt: Instant;
  lastUsedAt: Instant | null;
  revokedAt: Instant | null;
}

export interface ServiceTables {
  outages: OutageRow;
  feed_keys: FeedKeyRow;
}
