import { useEffect, useRef, useState } from 'react';
import { fileCache } from './files-cache';
import type { LoadBytes } from './files-types';
import type { Original } from './photo-types';

/** A reviewer may go through hundreds of photos, so only the most recently used are kept. */
const KEPT = 20;

const photos = new Map<string, Promise<Original | null>>();

function fetchOnce(key: string, load: LoadBytes): Promise<Original | null> {
  const photo =
    photos.get(key) ??
    load()
      .then(bytes => fileCache.put({ name: 'photo.jpg', mimeType: 'image/jpeg', bytes }))
      .catch(() => {
        photos.delete(key);
        return null;
      });
  photos.delete(key);
  photos.set(key, photo);
  for (const [oldKey, old] of [...photos].slice(0, -KEPT)) {
    photos.delete(oldKey);
    void old.then(file => file?.release());
  }
  return photo;
}

export function prefetchPhoto(key: string, load: LoadBytes): void {
  void fetchOnce(key, load);
}

export function forgetRemotePhotos(): void {
  photos.clear();
}

export interface RemotePhoto {
  uri?: string;
  failed: boolean;
  retry(): void;
}

/** A photo that the server gives only with the token, which an image's address can't carry. */
export function useRemotePhoto(key: string | undefined, load: LoadBytes): RemotePhoto {
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<{ key: string; attempt: number; uri?: string }>();
  const latestLoad = useRef(load);
  latestLoad.current = load;
  useEffect(() => {
    if (!key) return;
    let wanted = true;
    void fetchOnce(key, latestLoad.current).then(
      file => wanted && setLoaded({ key, attempt, uri: file?.uri }),
    );
    return () => {
      wanted = false;
    };
  }, [key, attempt]);
  const current = loaded?.key === key && loaded?.attempt === attempt ? loaded : undefined;
  return {
    uri: current?.uri,
    failed: current !== undefined && !current.uri,
    retry: () => setAttempt(attempt + 1),
  };
}
