import type { TabStorage } from './types';

const values = new Map<string, unknown>();

/** A phone has no reload, so its memory serves. */
export const tabStorage: TabStorage = {
  read: <Value>(key: string) => (values.get(key) ?? undefined) as Value | undefined,
  write: (key, value) => void values.set(key, value),
};
