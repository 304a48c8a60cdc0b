import { blobAddress } from '../files/cache.web';
import type { PhotoStore } from './types';

// IndexedDB keeps the photo out of localStorage, which is rewritten as the customer types.
const STORE = 'draft-photos';

function inStore<T>(act: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(STORE);
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore(STORE, { autoIncrement: true });
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, 'readwrite');
      const request = act(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

async function read(id: string): Promise<File | null> {
  const jpeg = await inStore<ArrayBuffer | undefined>(store => store.get(Number(id)));
  return jpeg ? new File([jpeg], 'receipt.jpg', { type: 'image/jpeg' }) : null;
}

export const photoStore: PhotoStore = {
  // Bytes and not a Blob, which Safari refuses to store in a private window.
  save: async jpeg => String(await inStore(store => store.add(jpeg))),
  async open(id) {
    const file = await read(id);
    return file && blobAddress(file);
  },
  formPart: read,
  discard: id => inStore(store => store.delete(Number(id))),
  clear: () => inStore(store => store.clear()),
};
