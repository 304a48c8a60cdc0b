import { useEffect } from 'react';
import type { PagedRead } from '../../../components/read';

/** Loads a short list to its end, for a picker that must offer all of it. */
export function useEveryPage<Item>(read: PagedRead<Item>): PagedRead<Item> {
  const { hasMore, loadingMore, error, loadMore } = read;
  useEffect(() => {
    if (hasMore && !loadingMore && !error) loadMore();
  });
  return read;
}
