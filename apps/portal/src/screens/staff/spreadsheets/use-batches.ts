import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../../hooks/use-store';
import type { ApiError } from '../../../services/http';
import { api } from '../../../store/api';
import { LEDGER_TAGS } from '../../../store/staff-requests';

export interface Progress {
  done: number;
  total: number;
}

export interface Batches {
  /** Sends the items from `from` on, a batch at a time. Gives whether all of them went. */
  run: <Item>(
    items: Item[],
    size: number,
    send: (batch: Item[]) => Promise<unknown>,
    from?: number,
  ) => Promise<boolean>;
  running: boolean;
  progress: Progress;
  error: string | undefined;
}

/** A long job as many short calls, so that it shows progress and no server has to remember it. */
export function useBatches(): Batches {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<Progress>({ done: 0, total: 0 });
  const [running, setRunning] = useState(false);
  const [error, setError] = useState<string>();
  const active = useRef(false);
  useEffect(() => () => void (active.current = false), []);

  const run: Batches['run'] = async (items, size, send, from = 0) => {
    if (active.current) return false;
    active.current = true;
    setRunning(true);
    setError(undefined);
    let done = from;
    try {
      setProgress({ done, total: items.length });
      while (active.current && done < items.length) {
        const batch = items.slice(done, done + size);
        await send(batch);
        done += batch.length;
        setProgress({ done, total: items.length });
      }
    } catch (failure) {
      setError((failure as ApiError).message);
    }
    active.current = false;
    setRunning(false);
    dispatch(api.util.invalidateTags([...LEDGER_TAGS]));
    return done === items.length;
  };
  return { run, running, progress, error };
}
