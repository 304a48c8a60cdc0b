import { useEffect, useReducer, useRef, useState } from 'react';
import { Image } from 'react-native';
import { fileCache } from '../files/cache';
import type { LoadBytes } from '../files/types';
import type { Original } from './types';

/** A reviewer may go through hundreds of photos, so only the most recently used are kept. */
const KEPT = 20;

interface Entry {
  arrival: Promise<Original | null>;
  /** Set on arrival, so that a photo loaded ahead shows on the first render. */
  uri?: string;
}

const photos = new Map<string, Entry>();

function download(key: string, load: LoadBytes): Entry {
  const entry: Entry = {
    arrival: load()
      .then(bytes => {
        const file = fileCache.put({ name: 'photo.jpg', mimeType: 'image/jpeg', bytes });
        entry.uri = file.uri;
        // Decoding ahead only saves time, so its failure is none of the photo's.
        Promise.resolve(Image.prefetch(file.uri)).catch(() => undefined);
        return file;
      })
      .catch(() => {
        photos.delete(key);
        return null;
      }),
  };
  return entry;
}

function fetchOnce(key: string, load: LoadBytes): Entry {
  const entry = photos.get(key) ?? download(key, load);
  photos.delete(key);
  photos.set(key, entry);
  for (const [oldKey, old] of [...photos].slice(0, -KEPT)) {
    photos.delete(oldKey);
    void old.arrival.then(file => file?.release());
  }
  return entry;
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
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [loaded, setLoaded] = useState<{ key: string; attempt: number; uri?: string }>();
  const latestLoad = useRef(load);
  latestLoad.current = load;
  useEffect(() => {
    if (!key) return;
    let wanted = true;
    void fetchOnce(key, latestLoad.current).arrival.then(
      file => wanted && setLoaded({ key, attempt, uri: file?.uri }),
    );
    return () => {
      wanted = false;
    };
  }, [key, attempt]);
  const current = loaded?.key === key && loaded?.attempt === attempt ? loaded : undefined;
  return {
    uri: (current ?? photos.get(key ?? ''))?.uri,
    failed: current !== undefined && !current.uri,
    retry: () => retry(),
  };
}
