import type { Page, SignIn } from '@portal/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type ApiError, type ApiRequest, offlineError } from '../services/http';
import { sendOnce } from '../services/idempotency';
import { pinChangeRequired, signedOut } from './session';

/** `save: false` keeps a read's reply off the device's disk. Files are never saved. */
export type QueryRequest = ApiRequest & { save?: boolean };

export interface ReplyMeta {
  save: boolean;
}

const baseQuery: BaseQueryFn<string | QueryRequest, unknown, ApiError, object, ReplyMeta> = async (
  query,
  { getState, dispatch },
) => {
  const { save = true, ...request }: QueryRequest =
    typeof query === 'string' ? { url: query } : query;
  const currentToken = (): string | undefined =>
    (getState() as { session: SignIn | null }).session?.token;
  const token = currentToken();
  const outcome = await sendOnce(request, token);

  // A reply that outlived its sign-in must reach neither the cache nor the next account.
  if (token && token !== currentToken()) return { error: offlineError() };
  if (token && outcome.error?.status === 401) dispatch(signedOut('expired'));
  if (outcome.error?.code === 'pin_change_required') dispatch(pinChangeRequired(true));
  return { ...outcome, meta: { save: save && Boolean(token) && !request.responseType } };
};

/** Each area adds its own calls with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Portal',
    'Home',
    'Inbox',
    'Payment',
    'Invoice',
    'Customer',
    'Dashboard',
    'Branch',
    'Plan',
    'Staff',
    'CardAlert',
    'Audit',
    'Statement',
    'Import',
  ],
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});

interface PagedQuery<Filter> {
  infiniteQueryOptions: {
    initialPageParam: string;
    getNextPageParam: (last: Page<unknown>) => string | null;
  };
  query: (call: { queryArg: Filter; pageParam: string }) => QueryRequest;
}

/** The body of a `build.infiniteQuery<Page<Item>, Filter, string>` over a list with a cursor. */
export function pagedQuery<Filter extends object | void>(url: string): PagedQuery<Filter> {
  return {
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: last => last.nextCursor },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, cursor: pageParam || undefined },
    }),
  };
}

interface Writing {
  dispatch: (action: UnknownAction) => unknown;
  queryFulfilled: Promise<{ data: { id: string } }>;
}

/** Files a write's reply as the read of that record, so that the next screen opens without a wait. */
export function showsAs(endpointName: string): (arg: unknown, writing: Writing) => void {
  return (_arg, { dispatch, queryFulfilled }) =>
    void queryFulfilled.then(
      ({ data }) =>
        dispatch(
          api.util.upsertQueryEntries([{ endpointName, arg: data.id, value: data } as never], {
            // The read that the write sets off must still land: the reply to a retry can be an old one.
            keepRequestState: true,
          }),
        ),
      // Whoever wrote reports the failure.
      () => undefined,
    );
}
