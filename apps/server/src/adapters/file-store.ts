/** Where receipt photos are kept. Keys are made by the server and look like `3f/3f….jpg`. */
export interface FileStore {
  /** Resolves only when the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
}
