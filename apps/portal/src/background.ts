// What a phone does for a signed-in customer while the app is closed. No screen or store may exist.
import type { Home, Inbox } from '@portal/contract';
import i18next from 'i18next';
import { storageKey } from './config/storage-keys';
import { type LanguageChoice, startI18n } from './i18n/i18n';
import { background } from './platform/background';
import { forgetDeviceData } from './platform/files/forget';
import { createPollingChannel } from './platform/push';
import { syncReminders } from './platform/push/reminders';
import { tray } from './platform/push/tray';
import { readStored, writeStored } from './platform/storage';
import { type ApiRequest, isApiError, send } from './services/http';
import { endOf, type Session } from './store/session';

const SESSION_KEY = storageKey('session');

async function isCurrent({ token }: Session): Promise<boolean> {
  return (await readStored<Session>(SESSION_KEY))?.token === token;
}

async function catchUp(session: Session): Promise<void> {
  async function call<Reply>(request: ApiRequest): Promise<Reply> {
    const { data, error } = await send(request, session.token);
    if (!(await isCurrent(session))) throw new Error('The account changed meanwhile.');
    if (error) throw error;
    return data as Reply;
  }
  const channel = createPollingChannel({
    registerDevice: data => call({ url: '/devices', method: 'POST', data }),
    fetchInbox: () => call<Inbox>({ url: '/notifications', params: { limit: 20 } }),
  });
  const home = await call<Home>({ url: '/home' });
  await syncReminders(home);
  if (home.unreadCount > 0) await channel.poll();
}

/** The reminders go with the sign-in, so the customer is told that they have stopped. */
async function endSignIn(session: Session): Promise<void> {
  // The app then clears the rest as it opens, even offline.
  await writeStored(SESSION_KEY, { ...session, endsAt: 0 } satisfies Session);
  await forgetDeviceData();
  await background.stop();
  await i18next.loadNamespaces('device');
  const t = i18next.getFixedT(null, 'device');
  await tray.show({ id: 'sign-in', title: t('ended.title'), body: t('ended.body'), route: '/' });
}

background.define(async () => {
  const session = await readStored<Session>(SESSION_KEY);
  if (session?.account.role !== 'customer') return background.stop();
  if (!i18next.isInitialized) {
    const preferences = await readStored<{ language: LanguageChoice }>(storageKey('preferences'));
    await startI18n(preferences?.language ?? 'system');
  }
  if (endOf(session) <= Date.now()) return endSignIn(session);
  await catchUp(session).catch((error: unknown) => {
    if (isApiError(error) && error.status === 401) return endSignIn(session);
    throw error;
  });
});
