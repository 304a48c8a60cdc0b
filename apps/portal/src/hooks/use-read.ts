import type { Page } from '@portal/contract';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { PagedRead, Read } from '../components/read';
import type { ApiError } from '../services/http';
import type { SavedRead } from '../store/saved-reads';
import type { RootState } from '../store/store';
import { useBackOnline } from './use-back-online';
import { useInView, useSelectorInView } from './use-in-view';
import { useAppSelector } from './use-store';

/** Twice within the 30 seconds in which a change must reach an open screen. */
export const POLL_MS = 15_000;

export interface ReadOptions {
  skip?: boolean;
  /** Reads again this often while the screen is in view. */
  pollMs?: number;
  /** Keeps the last result on screen while another argument loads, as a search box needs. */
  keepPrevious?: boolean;
  /** A reply younger than this is not asked for again when the screen opens. */
  freshSeconds?: number;
  /** For a read that goes through a whole branch: a change does not repeat it until it is in view. */
  costly?: boolean;
}

interface Endpoint {
  name: string;
  Types: { QueryArg: unknown; ResultType: unknown };
}

/** The part of RTK Query's two hook results that is used here. */
interface QueryState {
  data?: unknown;
  currentData?: unknown;
  error?: ApiError;
  fulfilledTimeStamp?: number;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
}

interface QueryResult extends QueryState {
  refetch: () => Promise<unknown>;
  fetchNextPage?: () => unknown;
}

type QueryHook = (arg: unknown, options: object) => QueryResult;

export interface LiveRead<Data> extends Read<Data> {
  /** Reads this alone, quietly. `refresh` is the user's, and reads all that the screen shows. */
  readAgain: () => void;
}

/** How to read again each thing that is in view, so that one refresh leaves none of them behind. */
const inView = new Set<() => Promise<unknown>>();

const keyOf = (endpointName: string, queryArgs: unknown): string =>
  defaultSerializeQueryArgs({ endpointName, queryArgs } as never);

function useSaved(focused: boolean, key: string): SavedRead | undefined {
  const select = (state: RootState): SavedRead | undefined =>
    state.savedReads?.entries.find(entry => entry.key === key);
  return useAppSelector(useSelectorInView(focused, key, select));
}

/** Leaves out whether a call is under way, which no screen shows and each would be drawn again for. */
function shownOf(state: QueryState): QueryState {
  const { data, currentData, error, fulfilledTimeStamp, hasNextPage, isFetchingNextPage } = state;
  return { data, currentData, error, fulfilledTimeStamp, hasNextPage, isFetchingNextPage };
}

/** The reply that the device has saved for an endpoint. It asks the server for nothing. */
export function useSavedRead<Query extends Endpoint>(
  endpoint: Query,
  arg: Query['Types']['QueryArg'],
): { data: Query['Types']['ResultType']; fetchedAt: number } | undefined {
  return useSaved(useInView(), keyOf(endpoint.name, arg));
}

function useSavedQuery(
  endpointName: string,
  useQuery: QueryHook,
  queryArgs: unknown,
  { skip = false, pollMs = 0, keepPrevious = false, freshSeconds, costly = false }: ReadOptions,
): [LiveRead<unknown>, QueryResult] {
  const focused = useInView();
  const key = skip ? '' : keyOf(endpointName, queryArgs);
  const resting = skip || (costly && !focused);
  const result = useQuery(queryArgs, {
    skip: resting,
    selectFromResult: useSelectorInView(focused, key, shownOf),
    refetchOnMountOrArgChange: freshSeconds ?? true,
    refetchOnFocus: focused,
    refetchOnReconnect: focused,
    pollingInterval: focused ? pollMs : 0,
    skipPollingIfUnfocused: true,
  });
  const { refetch, error } = result;

  const wasFocused = useRef(focused);
  useEffect(() => {
    if (focused && !wasFocused.current && !skip) void refetch();
    wasFocused.current = focused;
  }, [focused, skip, refetch]);

  const active = focused && !skip;
  useEffect(() => {
    if (!active) return;
    inView.add(refetch);
    return () => void inView.delete(refetch);
  }, [active, refetch]);

  // Nothing tells a phone, or a browser behind a captive portal, that the network has returned.
  const cutOff = active && error?.status === 0;
  useEffect(() => {
    if (!cutOff || pollMs) return;
    const timer = setInterval(refetch, POLL_MS);
    return () => clearInterval(timer);
  }, [cutOff, pollMs, refetch]);
  useBackOnline(() => void (cutOff && refetch()));

  const saved = useSaved(focused, key);
  const withdrawn = error?.status === 403 || error?.status === 404;
  const previous = keepPrevious && !error ? result.data : undefined;
  // A change drops the reply of a resting read, which the screen shows until the next one has come.
  const last = useRef<{ key: string; data: unknown }>(undefined);
  if (result.currentData !== undefined) last.current = { key, data: result.currentData };
  const kept = costly && last.current?.key === key ? last.current.data : undefined;
  const data = withdrawn ? undefined : (result.currentData ?? kept ?? saved?.data ?? previous);

  const [refreshing, setRefreshing] = useState(false);
  const read: LiveRead<unknown> = {
    data,
    error,
    fresh: result.currentData !== undefined && !error,
    updatedAt: result.fulfilledTimeStamp ?? saved?.fetchedAt,
    refreshing,
    refresh: () => {
      if (resting) return;
      setRefreshing(true);
      const reads = [...new Set([refetch, ...inView])].map(again => again());
      void Promise.all(reads).finally(() => setRefreshing(false));
    },
    readAgain: () => void (resting || refetch()),
  };
  return [read, result];
}

/**
 * Reads an endpoint for a screen: the saved reply at once, then the server's. It reads again when
 * the screen regains focus, the app returns to the foreground or the network comes back.
 */
export function useRead<Query extends Endpoint & { useQuery: unknown }>(
  endpoint: Query,
  arg: Query['Types']['QueryArg'],
  options: ReadOptions = {},
): LiveRead<Query['Types']['ResultType']> {
  return useSavedQuery(endpoint.name, endpoint.useQuery as QueryHook, arg, options)[0];
}

type ItemOf<Reply> = Reply extends Page<infer Item> ? Item : never;

/** `useRead` for an endpoint built with `pagedQuery`. Its data is the items of every page so far. */
export function usePagedRead<Query extends Endpoint & { useInfiniteQuery: unknown }>(
  endpoint: Query,
  arg: Query['Types']['QueryArg'],
  options: ReadOptions = {},
): PagedRead<ItemOf<Query['Types']['ResultType']>> {
  const useQuery = endpoint.useInfiniteQuery as QueryHook;
  const [read, result] = useSavedQuery(endpoint.name, useQuery, arg, options);
  const pages = (read.data as { pages: Page<ItemOf<Query['Types']['ResultType']>>[] } | undefined)
    ?.pages;
  return {
    ...read,
    data: useMemo(() => pages?.flatMap(page => page.items), [pages]),
    hasMore: result.hasNextPage ?? false,
    loadingMore: result.isFetchingNextPage ?? false,
    loadMore: () => void result.fetchNextPage?.(),
  };
}
