import type { DevicePlatform, Instant, NoticeKind } from '@portal/contract';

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

export interface NotificationTables {
  devices: DeviceRow;
  notifications: NotificationRow;
}
