import { z } from 'zod';
import { id, instant, line, pageOf } from './fields';

export const noticeKind = z.enum([
  'payment_approved',
  'payment_rejected',
  'reminder',
  'invoice_issued',
  'status_changed',
  'account_changed',
  'overdue',
  'outage',
]);
export type NoticeKind = z.output<typeof noticeKind>;

export const noticeSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  kind: noticeKind,
  title: z.string(),
  body: z.string(),
  /** A path of the app: `/home`, `/payments/{id}` or `/invoices/{id}`. */
  targetRoute: z.string(),
  /** For a reminder, `{due date}:{days before}`, so that a phone shows each step once. */
  reminderKey: z.string().nullable(),
  readAt: instant.nullable(),
  createdAt: instant,
});
export type Notice = z.output<typeof noticeSchema>;

export const inboxSchema = pageOf(noticeSchema).extend({ unreadCount: z.int() });
export type Inbox = z.output<typeof inboxSchema>;

/** Without `ids`, every notice is marked as read. */
export const markReadRequest = z.object({ ids: z.array(id).min(1).max(200).optional() });
export type MarkReadRequest = z.input<typeof markReadRequest>;

export const devicePlatform = z.enum(['ios', 'android', 'web']);
export type DevicePlatform = z.output<typeof devicePlatform>;

export const deviceRequest = z.object({ pushToken: line(200).min(1), platform: devicePlatform });
export type DeviceRequest = z.input<typeof deviceRequest>;
