import type { DevicePlatform, DeviceRequest, Inbox, Notice } from '@portal/contract';
import { Platform } from 'react-native';
import { storageKey } from '../../config/storage-keys';
import { readStored, writeStored } from '../storage';
import { unschedule, withLedger, type Ledger } from './ledger';
import { requestPermission } from './permission';
import { tray } from './tray';
import type { NoticePermission, OpenedNotice, PushChannel } from './types';

export type { NoticePermission, OpenedNotice, PushChannel };

/** A device's first poll may find months of unread notices. The inbox has the rest. */
const FIRST_POLL_NOTICES = 3;

const TOKEN_KEY = storageKey('deviceToken');

export interface InboxSource {
  registerDevice(request: DeviceRequest): Promise<unknown>;
  fetchInbox(): Promise<Inbox>;
}

export interface PollingChannel extends PushChannel {
  requestPermission(): Promise<NoticePermission>;
  poll(): Promise<void>;
}

/** Names this installation in the server's list of devices. It grants nothing, so it is no secret. */
export async function deviceToken(): Promise<string> {
  const saved = await readStored<string>(TOKEN_KEY);
  const token = saved ?? `poll-${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  if (!saved) await writeStored(TOKEN_KEY, token);
  return token;
}

async function show(notice: Notice, ledger: Ledger): Promise<void> {
  const { id, title, body, targetRoute, reminderKey } = notice;
  if (reminderKey) {
    if (ledger.reminded.includes(reminderKey)) return;
    await unschedule(ledger, reminderKey);
    ledger.reminded.push(reminderKey);
  }
  await tray.show({ id, title, body, route: targetRoute, noticeId: id });
}

/** Returns the unread notices that are new to this device, oldest first. */
async function deliver(inbox: Inbox, ledger: Ledger): Promise<Notice[]> {
  const known = ledger.delivered;
  const unknown = inbox.items.filter(notice => !known?.includes(notice.id));
  ledger.delivered = [...(known ?? []), ...unknown.map(notice => notice.id).reverse()];
  const unread = unknown.filter(notice => !notice.readAt);
  const fresh = unread.slice(0, known ? undefined : FIRST_POLL_NOTICES).reverse();
  if ((await tray.permission()) === 'granted') {
    // A notice that the tray refuses is still in the inbox.
    for (const notice of fresh) await show(notice, ledger).catch(() => {});
  }
  return fresh;
}

export function createPollingChannel({ registerDevice, fetchInbox }: InboxSource): PollingChannel {
  const handlers = new Set<(notice: Notice) => void>();
  return {
    async register(pushToken) {
      await registerDevice({ pushToken, platform: Platform.OS as DevicePlatform });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    permission: tray.permission,
    requestPermission,
    async poll() {
      // Fetching in turn keeps a late reply from showing a notice after a sign-out has cleared them.
      const fresh = await withLedger(async ledger => deliver(await fetchInbox(), ledger));
      for (const notice of fresh) handlers.forEach(handler => handler(notice));
    },
  };
}

let listener: ((opened: OpenedNotice) => void) | undefined;
let heldTap: OpenedNotice | undefined;

// Android delivers a tap before any screen exists, so watching starts on import.
tray.watchTaps(opened => {
  if (listener) listener(opened);
  else heldTap = opened;
});

/** A tap that came before anyone listened, as on a cold start, is reported at once. */
export function onNoticeOpened(handler: (opened: OpenedNotice) => void): () => void {
  listener = handler;
  const held = heldTap;
  heldTap = undefined;
  if (held) handler(held);
  return () => {
    if (listener === handler) listener = undefined;
  };
}
