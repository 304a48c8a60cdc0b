import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { background } from '../platform/background';
import { createPollingChannel, deviceToken, onNoticeOpened } from '../platform/push';
import { syncReminders } from '../platform/push/reminders';
import { accountApi } from '../store/account-api';
import { api } from '../store/api';
import { homeApi } from '../store/home-api';
import { useNoticePermission } from './use-notice-permission';
import { POLL_MS } from './use-read';
import { useAppDispatch } from './use-store';

const HIDDEN_POLL_MS = 60_000;

/** Each of these runs again at the next poll, so a failure needs no handling of its own. */
const untilNextPoll = (): undefined => undefined;

/** While a customer is signed in: delivers notices, opens tapped ones and keeps reminders current. */
export function useNoticeSync(openPath: (path: string) => void): void {
  const dispatch = useAppDispatch();
  const [permission] = useNoticePermission();
  const { language } = useTranslation().i18n;
  const { data: home, fulfilledTimeStamp: readAt } = homeApi.useHomeQuery(undefined, {
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
  });

  const channel = useMemo(() => {
    const { registerDevice, inboxLatest } = accountApi.endpoints;
    return createPollingChannel({
      registerDevice: device =>
        dispatch(registerDevice.initiate(device, { track: false })).unwrap(),
      fetchInbox: () =>
        dispatch(
          inboxLatest.initiate(undefined, { subscribe: false, forceRefetch: true }),
        ).unwrap(),
    });
  }, [dispatch]);

  const reached = home !== undefined;
  useEffect(() => {
    if (reached) deviceToken().then(channel.register).catch(untilNextPoll);
  }, [channel, reached]);

  // Home carries the unread count, so the inbox is asked only when it holds something to show.
  const unread = Boolean(home?.unreadCount);
  useEffect(() => {
    if (unread) channel.poll().catch(untilNextPoll);
  }, [channel, unread, readAt]);

  useEffect(() => {
    if (home) syncReminders(home).catch(untilNextPoll);
  }, [home, language, permission]);

  // The task stops itself once it finds no customer signed in.
  useEffect(() => {
    if (permission === 'granted') background.start().catch(untilNextPoll);
  }, [permission]);

  useEffect(() => {
    // A hidden browser tab stops polling Home, and is where a notice is most wanted.
    const timer = setInterval(async () => {
      const hidden = AppState.currentState !== 'active';
      if (hidden && (await channel.permission()) === 'granted') channel.poll().catch(untilNextPoll);
    }, HIDDEN_POLL_MS);
    const stop = channel.onMessage(() =>
      dispatch(api.util.invalidateTags(['Inbox', 'Payment', 'Invoice'])),
    );
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [channel, dispatch]);

  useEffect(
    () =>
      onNoticeOpened(({ route, noticeId }) => {
        openPath(route);
        if (noticeId) void dispatch(accountApi.endpoints.markRead.initiate({ ids: [noticeId] }));
      }),
    [dispatch, openPath],
  );
}
