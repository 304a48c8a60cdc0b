import type { Home, SignIn } from '@portal/contract';
import type { Read } from '../../../src/components/read';
import { currentLocale } from '../../../src/i18n/i18n';
import { headStart } from '../../../src/platform/early-reply/head-start.web';
import type { ApiError } from '../../../src/services/http';
import { fetchApi } from '../../boot/call';
import { readHome, readOf } from '../reads';
import { go, state } from '../state';

// The store and its hooks. Every change redraws the whole view, so nothing subscribes.

export function useAppSelector<Value>(select: (from: typeof state) => Value): Value {
  return select(state);
}

export const useAppDispatch =
  () =>
  (action: unknown): unknown =>
    action;

export const usePortal = (): typeof state.portal => state.portal;

export const homeApi = {
  endpoints: {
    home: { read: readHome, select: (): typeof readHome => readHome },
    branchPhones: { read: (): Read<unknown> => readOf('/branch-phones') },
  },
};

export const POLL_MS = 0;

export const useRead = (endpoint: { read: () => Read<unknown> }): Read<unknown> => endpoint.read();

export const useUnreadCount = (): number => (readHome().data as Home | undefined)?.unreadCount ?? 0;

export const isApiError = (error: unknown): error is ApiError => 'status' in Object(error);

export const useLoadBytes =
  () =>
  async (url: string): Promise<ArrayBuffer> => {
    const response = await fetchApi(url, { token: state.session?.token, locale: currentLocale() });
    if (!response.ok) throw new Error(((await response.json()) as ApiError).message);
    return response.arrayBuffer();
  };

/** Opens Home at once. A one-time PIN, or an app that already runs, is left to the app's form. */
export function signedIn(session: SignIn): void {
  if (session.mustChangePin || headStart().reopen) return;
  state.session = headStart().signIn = session;
  go('/home', 'replaceState');
}
