/** What `useRead` gives a screen, and what Page, Loaded and PagedList draw. */
export interface Read<Data> {
  /** The server's reply, or the one saved on the device until that arrives. */
  data: Data | undefined;
  /** Why the last attempt failed. `status` is 0 when the server was not reached. */
  error: { status: number; code: string; message: string } | undefined;
  /** False while `data` is only the saved copy, and after a failed attempt. */
  fresh: boolean;
  updatedAt: number | undefined;
  /** True during a refresh that the user asked for. */
  refreshing: boolean;
  refresh: () => void;
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}
