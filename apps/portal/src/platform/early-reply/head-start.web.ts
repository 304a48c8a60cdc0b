import type { SignIn } from '@portal/contract';
import { storageKey } from '../../config/storage-keys';
import type { Session } from '../../store/session-time';
import type { EarlyReply } from './types';

// What the page's inline scripts and the app's bundle share. Each holds its own copy of this file.

export interface EarlyCall {
  /** Whose reply it is. A public one has none. */
  token?: string;
  /** Rejects when the server was not reached. */
  reply: Promise<EarlyReply>;
  /** Set once it has succeeded. */
  arrived?: boolean;
}

export interface HeadStart {
  /** The calls that the page made before the app ran, by their path under `/api`. */
  calls: Record<string, EarlyCall | undefined>;
  /** What was typed or opened in the early view, by the name that its screen gave it. */
  input: Record<string, unknown>;
  /** A sign-in that the early view completed, for the app to store. */
  signIn?: SignIn;
  /** Set once the app runs: starts its screens again at the page's address. */
  reopen?: () => void;
  /** Removes the early view, after `deliver` has put its input into the app's screen. */
  handOver?: (deliver: () => void) => void;
}

export function headStart(): HeadStart {
  return ((window as { headStart?: HeadStart }).headStart ??= { calls: {}, input: {} });
}

export function readNow<Value>(key: string): Value | null {
  try {
    return JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export function storedSession(): Session | null {
  return readNow(storageKey('session'));
}
