import type { TabStorage } from './types';

export const tabStorage: TabStorage = {
  read<Value>(key: string) {
    try {
      return (JSON.parse(sessionStorage.getItem(key) ?? 'null') ?? undefined) as Value | undefined;
    } catch {
      return undefined;
    }
  },
  write(key, value) {
    try {
      if (value === null) sessionStorage.removeItem(key);
      else sessionStorage.setItem(key, JSON.stringify(value));
    } catch {
      // A full or blocked store costs only what a reload would have kept.
    }
  },
};
