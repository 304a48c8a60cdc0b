import { useEffect, useReducer } from 'react';
import { onForegroundChange } from '../platform/foreground';
import { endOf, type Session, signedOut } from '../store/session';
import { useAppDispatch, useAppSelector } from './use-store';

/** A timer for the whole wait would overflow, and would stand still while the device sleeps. */
const CHECK_MS = 30_000;

/** The sign-in, which ends at its time with or without a network. It is undefined as it ends. */
export function useLiveSession(): Session | null | undefined {
  const dispatch = useAppDispatch();
  const session = useAppSelector(state => state.session);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const endsAt = session ? endOf(session) : Infinity;
  const ended = Date.now() >= endsAt;
  useEffect(() => {
    if (ended) return void dispatch(signedOut('expired'));
    const check = (): void => {
      if (Date.now() >= endsAt) redraw();
    };
    const timer = setInterval(check, CHECK_MS);
    const stop = onForegroundChange(check);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [ended, endsAt, dispatch]);
  return ended ? undefined : session;
}
