import { useCallback } from 'react';
import { filesApi } from '../store/files-api';
import { useAppDispatch } from './use-store';

/** Fetches a photo or a document by its API path. A failure rejects with an `ApiError`. */
export function useLoadBytes(): (path: string) => Promise<ArrayBuffer> {
  const dispatch = useAppDispatch();
  return useCallback(
    path => dispatch(filesApi.endpoints.loadBytes.initiate(path, { track: false })).unwrap(),
    [dispatch],
  );
}
