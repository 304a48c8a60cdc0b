import { useRef, useState } from 'react';
import type { ApiError } from '../../../services/http';

export interface Action {
  /** Runs one piece of work at a time. `name` tells which button shows the spinner. */
  run: (name: string, work: () => Promise<unknown>) => void;
  busy: string | undefined;
  error: string | undefined;
}

export function useAction(): Action {
  const [busy, setBusy] = useState<string>();
  const [error, setError] = useState<string>();
  const working = useRef(false);
  const run: Action['run'] = (name, work) => {
    if (working.current) return;
    working.current = true;
    setBusy(name);
    setError(undefined);
    work()
      .catch(({ message }: ApiError) => setError(message))
      .finally(() => {
        working.current = false;
        setBusy(undefined);
      });
  };
  return { run, busy, error };
}
