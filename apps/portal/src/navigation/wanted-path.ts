import { storageKey } from '../config/storage-keys';
import { tabStorage } from '../platform/tab-storage';

const KEY = storageKey('wantedPath');

interface Wanted {
  path: string;
  /** Set when the address is where an account's sign-in ended. Nobody else is taken there. */
  ownerId: string | undefined;
}

/** Keeps the address that a signed-out visitor asked for, to open it after their sign-in. */
export function rememberWantedPath(wanted: Wanted | null): void {
  tabStorage.write(KEY, wanted);
}

export function wantedPath(accountId: string | undefined): string | undefined {
  const { path, ownerId = accountId } = tabStorage.read<Wanted>(KEY) ?? {};
  return ownerId === accountId ? path : undefined;
}
