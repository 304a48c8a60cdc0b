import { addDays, type Home } from '@portal/contract';
import { useEffect, useLayoutEffect } from 'react';
import type { Read } from '../components/read';
import { savedView } from '../platform/saved-view';
import { useScreenFocused } from './use-screen-focused';
import { useAppSelector } from './use-store';

/** Takes over from the Home that the web page painted at its start, and saves the next one. */
export function useSavedView({ data: home, fresh, updatedAt, refreshing }: Read<Home>): void {
  const focused = useScreenFocused();
  const session = useAppSelector(state => state.session);
  const preferences = useAppSelector(state => state.preferences);
  useLayoutEffect(() => savedView.handOver(), []);

  useEffect(() => {
    if (!home || !fresh || !focused || refreshing || !updatedAt || !session) return;
    const onDeviceClock = (time: number): number => updatedAt + time - Date.parse(home.serverTime);
    const midnight = Date.parse(addDays(home.today, 1)) - home.utcOffsetMinutes * 60_000;
    return savedView.saveSoon(session.token, {
      expiresAt: onDeviceClock(Date.parse(session.expiresAt)),
      dayEndsAt: onDeviceClock(midnight),
    });
  }, [home, fresh, focused, refreshing, updatedAt, session, preferences]);
}
