import { useEffect, useState } from 'react';
import { onForegroundChange } from '../platform/foreground';

/** The device's time, drawn again every `everyMs` and on return to the foreground. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const stop = onForegroundChange(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [everyMs]);
  return now;
}
