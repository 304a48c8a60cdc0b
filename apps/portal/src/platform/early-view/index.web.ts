import { flushSync } from 'react-dom';
import { headStart } from '../early-reply/head-start.web';
import type { EarlyView } from './types';

const receivers = new Map<string, (input: never) => void>();

function deliver(): void {
  const { input } = headStart();
  headStart().input = {};
  // At once, or a key pressed just now would land in a field that is about to be overwritten.
  flushSync(() => {
    for (const [name, value] of Object.entries(input)) receivers.get(name)?.(value as never);
  });
}

export const earlyView: EarlyView = {
  // After the commit that asked for it, and before the browser paints or reads a key.
  takeOver: () => queueMicrotask(() => headStart().handOver?.(deliver)),
  receive(name, receiver) {
    receivers.set(name, receiver);
    return () => void (receivers.get(name) === receiver && receivers.delete(name));
  },
};
