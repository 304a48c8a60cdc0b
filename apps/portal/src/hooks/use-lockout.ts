import { useEffect, useState } from 'react';
import { isApiError } from '../services/http';

export interface Lockout {
  /** Null unless the last attempt was refused with a wait; 0 once that wait is over. */
  secondsLeft: number | null;
  /** Passes an attempt through, noting the wait of a 423 or 429. */
  watch: <Reply>(attempt: Promise<Reply>) => Promise<Reply>;
}

/** Counts from the server's `retryAfterSeconds`, since the device's clock may be wrong. */
export function useLockout(): Lockout {
  const [endsAt, setEndsAt] = useState<number | null>(null);
  const [now, setNow] = useState(Date.now);
  const secondsLeft = endsAt === null ? null : Math.max(0, Math.ceil((endsAt - now) / 1000));
  const counting = Boolean(secondsLeft);

  useEffect(() => {
    if (!counting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [counting]);

  async function watch<Reply>(attempt: Promise<Reply>): Promise<Reply> {
    setEndsAt(null);
    try {
      return await attempt;
    } catch (error) {
      if (isApiError(error) && error.retryAfterSeconds) {
        const refusedAt = Date.now();
        setNow(refusedAt);
        setEndsAt(refusedAt + error.retryAfterSeconds * 1000);
      }
      throw error;
    }
  }

  return { secondsLeft, watch };
}
