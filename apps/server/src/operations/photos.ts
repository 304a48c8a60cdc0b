import { type FileStore, MissingFile } from '../adapters/file-store';
import { sha256 } from '../adapters/secrets';
import type { Db } from '../db/types';

/** Also the number of photos that are in memory at once. */
const PAGE = 16;

interface Photo {
  paymentId: string;
  key: string;
  hash: string | null;
}

export interface PhotoReport {
  photos: number;
  problems: string[];
}

/** Photos never change and are stored before their payment, so reading them needs no snapshot. */
export async function* photoPages(db: Db, size: number): AsyncGenerator<Photo[]> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const page: Photo[] = await db
      .selectFrom('payments')
      .select(['id as paymentId', 'receiptPhotoKey as key', 'photoHash as hash'])
      .where('receiptPhotoKey', 'is not', null)
      .where('id', '>', after)
      .orderBy('id')
      .limit(size)
      .$narrowType<{ key: string }>()
      .execute();
    yield page;
    after = page.at(-1)?.paymentId;
  }
}

/** The photo's bytes, or a line that says what is wrong with it. */
async function readPhoto(
  store: FileStore,
  { paymentId, key, hash }: Photo,
): Promise<Buffer | string> {
  try {
    const bytes = await store.get(key);
    return sha256(bytes) === hash ? bytes : `Payment ${paymentId}: its photo ${key} is damaged`;
  } catch (error) {
    if (error instanceof MissingFile) return `Payment ${paymentId}: its photo ${key} is missing`;
    throw error;
  }
}

async function eachPhoto(
  db: Db,
  visit: (photo: Photo) => Promise<Buffer | string | null>,
): Promise<PhotoReport> {
  const report: PhotoReport = { photos: 0, problems: [] };
  for await (const page of photoPages(db, PAGE)) {
    for (const result of await Promise.all(page.map(visit))) {
      if (typeof result === 'string') report.problems.push(result);
      else report.photos++;
    }
  }
  return report;
}

/** Reads every payment's photo and compares it with the hash that was taken when it arrived. */
export function checkPhotos(db: Db, store: FileStore): Promise<PhotoReport> {
  return eachPhoto(db, photo => readPhoto(store, photo));
}

/** Gives `to` each photo that it lacks intact. A damaged copy never replaces anything. */
export function copyPhotos(
  db: Db,
  from: FileStore,
  to: FileStore,
  isCopied?: (key: string) => Promise<boolean>,
): Promise<PhotoReport> {
  return eachPhoto(db, async photo => {
    if (await isCopied?.(photo.key)) return null;
    const present = await readPhoto(to, photo);
    if (typeof present !== 'string') return present;
    const bytes = await readPhoto(from, photo);
    if (typeof bytes !== 'string') await to.put(photo.key, bytes);
    return bytes;
  });
}
