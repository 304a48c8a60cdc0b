export interface StoredFile {
  key: string;
  modifiedAt: Date;
}

/** Where receipt photos are kept. Keys are made by the server and look like `3f/3f….jpg`. */
export interface FileStore {
  /** Resolves only when the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
  list(): AsyncIterable<StoredFile>;
}

/** How every method of a store fails. */
export class StoreError extends Error {}

/** The store works, but has nothing under the key. */
export class MissingFile extends StoreError {
  constructor(key: string) {
    super(`The photo store has no ${key}`);
  }
}
