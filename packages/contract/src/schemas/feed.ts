import { z } from 'zod';
import { serviceStatus } from './customers';
import { id, instant, name } from './fields';

export const feedKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null for every branch. */
  branchId: z.string().nullable(),
  createdAt: instant,
  /** To within five minutes. */
  lastUsedAt: instant.nullable(),
  revokedAt: instant.nullable(),
});
export type FeedKey = z.output<typeof feedKeySchema>;

export const newFeedKeySchema = feedKeySchema.extend({ key: z.string() });
export type NewFeedKey = z.output<typeof newFeedKeySchema>;

export const feedKeyRequest = z.object({ name, branchId: id.nullish() });
export type FeedKeyRequest = z.input<typeof feedKeyRequest>;

export const feedItemSchema = z.object({
  routerUser: z.string(),
  serviceStatus,
  speedMbps: z.int(),
});
export type FeedItem = z.output<typeof feedItemSchema>;

export const feedQuery = z.object({ format: z.enum(['json', 'csv']).optional() });
