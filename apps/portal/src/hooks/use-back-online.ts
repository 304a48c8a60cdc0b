import { useEffect, useEffectEvent } from 'react';
import { onBackOnline } from '../services/network';

/** Runs when the server can be reached again: the time to take an offline error down. */
export function useBackOnline(handler: () => void): void {
  const run = useEffectEvent(handler);
  useEffect(() => onBackOnline(() => run()), []);
}
