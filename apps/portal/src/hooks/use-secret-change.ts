import { useRef } from 'react';
import type { ApiError } from '../services/http';
import { mayHaveArrived } from '../services/idempotency';

type Change = (current: string, next: string) => Promise<unknown>;

/**
 * Changes a PIN or a password. After a lost reply the user can't know which one is current, so if
 * they now choose another, the first change is settled and the second goes on from it.
 */
export function useSecretChange(send: Change): Change {
  const unanswered = useRef<{ current: string; next: string }>(undefined);

  async function attempt(current: string, next: string): Promise<void> {
    unanswered.current = { current, next };
    try {
      await send(current, next);
      unanswered.current = undefined;
    } catch (error) {
      if (!mayHaveArrived(error as ApiError)) unanswered.current = undefined;
      throw error;
    }
  }

  return async (current, next) => {
    const first = unanswered.current;
    if (!first) return attempt(current, next);
    try {
      await attempt(first.current, first.next);
    } catch (error) {
      const unchanged = first.current === current && first.next === next;
      if (unanswered.current || unchanged) throw error;
      return attempt(current, next);
    }
    if (next !== first.next) await attempt(first.next, next);
  };
}
