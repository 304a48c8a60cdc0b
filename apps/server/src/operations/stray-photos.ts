import type { FileStore } from '../adapters/file-store';
import type { Db } from '../db/types';
import { photoPages } from './photos';

const OUR_KEY = /^[0-9a-f]{2}\/[0-9a-f-]{36}\.jpg$/;

/** A younger photo may belong to a payment that is still being saved. */
const MIN_AGE_MS = 24 * 60 * 60 * 1000;

/** Keys of the photos that no payment refers to, as a crash between photo and payment leaves. */
export async function findStrayPhotos(db: Db, store: FileStore): Promise<string[]> {
  const cutoff = new Date(Date.now() - MIN_AGE_MS);
  const used = new Set<string>();
  for await (const page of photoPages(db, 1000)) for (const { key } of page) used.add(key);
  const strays: string[] = [];
  for await (const { key, modifiedAt } of store.list())
    if (OUR_KEY.test(key) && modifiedAt < cutoff && !used.has(key)) strays.push(key);
  return strays;
}
