import { storageKey } from '../../src/config/storage-keys';
import { tabStorage } from '../../src/platform/tab-storage';
import { endOf, type Session } from '../../src/store/session-time';
import { HOME_PAGE } from './home-ahead';

/** Whether the page's address has an early view for this visitor. Any other waits for the app. */
export function opensEarly(session: Session | null): boolean {
  if (!session) return /^\/(home|sign-in)?$/.test(location.pathname);
  return (
    session.account?.role === 'customer' &&
    !session.mustChangePin &&
    Date.now() < endOf(session) &&
    !tabStorage.read(storageKey('wantedPath')) &&
    HOME_PAGE.test(location.pathname)
  );
}
